import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { TFunction } from 'i18next';
import { UNKNOWN_PLAYER_NAME } from '../../domain/restore/mergeProfile';
import type { RestorePlan } from '../../domain/restore/planRestore';
import { useI18n } from '../../i18n/I18nContext';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';

function listNotices(plan: RestorePlan, t: TFunction): string[] {
  const { updatedGames, updatedRecordCount, replacedGroup, unknownPlayerCount } = plan;
  const [firstGroup] = plan.profile.groups;
  const notices: string[] = [];
  if (updatedGames.length > 0) notices.push(t('restore.updatedGames', { count: updatedGames.length }));
  if (updatedRecordCount > 0) notices.push(t('restore.updatedRecords', { count: updatedRecordCount }));
  if (replacedGroup) notices.push(t('restore.replacedGroup', { name: replacedGroup.name }));
  if (unknownPlayerCount > 0) {
    notices.push(t('restore.unknownPlayers', { count: unknownPlayerCount, name: UNKNOWN_PLAYER_NAME }));
  }
  if (plan.exceedsFreeTier && firstGroup) notices.push(t('restore.freeTier', { group: firstGroup.name }));
  return notices;
}

/** Lists what `plan` does besides adding records. */
export function RestoreConsequences({ plan }: { plan: RestorePlan }) {
  const { t } = useI18n();
  return (
    <>
      {plan.nameChanges.length > 0 && (
        <Section title={t('restore.duplicateNamesTitle')} footnote={t('restore.duplicateNamesFootnote')}>
          <ListCard>
            {plan.nameChanges.map(({ kind, previousName, name }, index) => (
              <ListRow
                key={index}
                icon={kind === 'group' ? UsersRound : UserRound}
                title={t(`restore.renamed.${kind}`, { previousName, name })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {listNotices(plan, t).map((message) => (
        <Notice key={message} tone="info" message={message} />
      ))}
    </>
  );
}
