import { MAX_HELD_SET_COUNT } from '../../domain/modernAmerican/modernAmericanTeamHand';
import { mapPair } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { FormRow } from '../../ui/FormRow';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { TeamColumns } from '../../ui/TeamColumns';
import { DoneFooter } from '../common/DoneFooter';
import { TeamHeadings } from '../common/TeamHeadings';
import { TeamToggleRow } from '../common/TeamToggleRow';
import { useModernAmericanDraft } from '../common/useModernAmericanDraft';

export function SpecialPenaltiesSheet({ route }: ScreenProps<'SpecialPenalties'>) {
  const { t } = useI18n();
  const { game, rules, entries, changeEntry } = useModernAmericanDraft(route.params.gameId);
  const heldSetsLabel = t('scoreLines.heldSets');
  const incompleteMelds = [
    {
      field: 'hasIncompleteSevens',
      label: t('scoreLines.incompleteSevens'),
      penalty: rules.incompleteSevensPenalty,
    },
    {
      field: 'hasIncompleteAces',
      label: t('scoreLines.incompleteAces'),
      penalty: rules.incompleteAcesPenalty,
    },
    {
      field: 'hasIncompleteWilds',
      label: t('scoreLines.incompleteWilds'),
      penalty: rules.incompleteWildsPenalty,
    },
  ] as const;

  return (
    <Sheet title={t('specials.penalties')} footer={<DoneFooter />}>
      <TeamHeadings game={game} />
      {incompleteMelds.map(({ field, label, penalty }) => (
        <TeamToggleRow
          key={field}
          game={game}
          label={label}
          points={-penalty}
          values={mapPair(entries, (entry) => entry[field])}
          onChange={(teamIndex, isIncomplete) => changeEntry(teamIndex, { [field]: isIncomplete })}
        />
      ))}
      <FormRow label={t('handEntry.valuedLabel', { label: heldSetsLabel, points: -rules.heldSetPenalty })}>
        <TeamColumns>
          {(teamIndex) => (
            <Stepper
              label={t('controls.teamField', { team: game.teams[teamIndex].name, field: heldSetsLabel })}
              value={entries[teamIndex].heldSetCount}
              maxValue={MAX_HELD_SET_COUNT}
              onChange={(heldSetCount) => changeEntry(teamIndex, { heldSetCount })}
              teamIndex={teamIndex}
            />
          )}
        </TeamColumns>
      </FormRow>
      <AppText variant="caption" color="textMuted" align="center">
        {t('specials.heldSetsHint')}
      </AppText>
    </Sheet>
  );
}
