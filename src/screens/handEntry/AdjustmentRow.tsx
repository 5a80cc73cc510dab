import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { NumberField } from '../../ui/keypad/NumberField';
import { FieldRow } from './FieldRow';
import { useControlName, useHandFormState, useHasIssue, useNumericField } from './HandFormContext';
import { useOpenAdjustments } from './useOpenAdjustments';

function AdjustmentField({ teamIndex }: { teamIndex: TeamIndex }) {
  const { t } = useI18n();
  const openAdjustments = useOpenAdjustments();
  return (
    <NumberField
      label={useControlName(teamIndex, t('scoreLines.adjustmentPoints'))}
      teamIndex={teamIndex}
      value={useNumericField(teamIndex, 'adjustmentPoints')}
      input={null}
      hasPlusSign
      hasError={useHasIssue(teamIndex, ['adjustmentPoints'])}
      onPress={() => openAdjustments(teamIndex)}
    />
  );
}

/** Appears once a team has a penalty or bonus. */
export function AdjustmentRow() {
  const { t } = useI18n();
  const isVisible = useHandFormState(({ draft }) =>
    draft.entries.some((entry) => entry.adjustmentPoints !== 0),
  );
  if (!isVisible) return null;
  return (
    <FieldRow field="adjustmentPoints" label={t('scoreLines.adjustmentPoints')}>
      {(teamIndex) => <AdjustmentField teamIndex={teamIndex} />}
    </FieldRow>
  );
}
