import { useI18n } from '../../i18n/I18nContext';
import { selectProfile } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import { ListCard } from '../../ui/Card';
import { useAppNavigation } from '../common/useAppNavigation';
import { useAsyncAction } from '../common/useAsyncAction';
import { useGoBack } from '../../ui/useGoBack';
import { useDialogs } from '../common/useDialogs';
import { GroupRow } from './GroupRow';
import { useGroupDeletion } from './useGroupDeletion';

/** Requires every game to be loaded. */
export function GroupList() {
  const { compareNames } = useI18n();
  const navigation = useAppNavigation();
  const closeScreen = useGoBack();
  const { reportFailure } = useDialogs();
  const { switchGroup } = useActions();
  const requestDeletion = useGroupDeletion();
  const { groups, settings } = useAppState(selectProfile);
  const sortedGroups = [...groups].sort((first, second) => compareNames(first.name, second.name));

  const selection = useAsyncAction(async (groupId: string) => {
    if (groupId === settings.currentGroupId) {
      closeScreen();
      return;
    }
    const result = await switchGroup(groupId);
    if (result.ok) closeScreen();
    else reportFailure(result);
  });

  return (
    <ListCard>
      {sortedGroups.map((group) => (
        <GroupRow
          key={group.id}
          group={group}
          isCurrent={group.id === settings.currentGroupId}
          onSelect={() => selection.run(group.id)}
          onRename={() => navigation.navigate('GroupName', { groupId: group.id })}
          onDelete={groups.length > 1 ? () => requestDeletion(group) : undefined}
        />
      ))}
    </ListCard>
  );
}
