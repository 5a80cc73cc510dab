import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { selectGroup } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import { NameSheet } from '../common/NameSheet';

export function GroupNameSheet({ route }: ScreenProps<'GroupName'>) {
  const { t } = useI18n();
  const { createGroup, renameGroup } = useActions();
  const groupId = route.params?.groupId;
  const groupName = useAppState((state) => groupId && selectGroup(state, groupId)?.name);

  if (groupId === undefined) {
    return (
      <NameSheet
        title={t('groups.create')}
        fieldLabel={t('groups.nameLabel')}
        submitLabel={t('groups.createAction')}
        saveName={createGroup}
      />
    );
  }
  return (
    <NameSheet
      title={t('groups.renameTitle')}
      fieldLabel={t('groups.nameLabel')}
      submitLabel={t('common.save')}
      initialName={groupName}
      saveName={(name) => renameGroup(groupId, name)}
    />
  );
}
