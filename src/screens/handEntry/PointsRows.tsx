import { getHandWarnings } from '../../domain/getHandWarnings';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { FormLabel } from '../../ui/FormRow';
import { TeamColumns } from '../../ui/TeamColumns';
import { FieldIssues } from './FieldIssues';
import { FieldRow } from './FieldRow';
import { ScrollTarget } from './FormScrollView';
import { useHandForm, useHandFormState } from './HandFormContext';
import { PointsField } from './PointsField';
import { ScoreReasonNote } from './ScoreReasonNote';

/** Returns the lowest value of the team's canasta cards while `meldedPoints` is below it. */
function useUnmetMinimum(teamIndex: TeamIndex): number | undefined {
  const rules = useHandForm().game.rulesSnapshot;
  return useHandFormState(
    ({ draft }) =>
      getHandWarnings(draft.entries, rules)
        .filter((warning) => warning.code === 'meldedBelowCanastas')
        .find((warning) => warning.teamIndex === teamIndex)?.minimumPoints,
  );
}

function MeldedPointsLabel() {
  const { t } = useI18n();
  const hasWarning = [useUnmetMinimum(0), useUnmetMinimum(1)].some((minimum) => minimum !== undefined);
  return <FormLabel label={hasWarning ? t('handWarnings.meldedLabel') : t('scoreLines.meldedPoints')} />;
}

function MeldedPointsField({ teamIndex }: { teamIndex: TeamIndex }) {
  const { t } = useI18n();
  const points = useUnmetMinimum(teamIndex);
  const warning = points === undefined ? undefined : t('handWarnings.meldedBelowCanastas', { points });
  return (
    <>
      <PointsField teamIndex={teamIndex} field="meldedPoints" warning={warning} />
      <ScoreReasonNote teamIndex={teamIndex} field="meldedPoints" />
    </>
  );
}

/** The melded and held card points, which both variants have. */
export function PointsRows() {
  const { t } = useI18n();
  return (
    <>
      <ScrollTarget fields={['meldedPoints']}>
        <MeldedPointsLabel />
        <TeamColumns>{(teamIndex) => <MeldedPointsField teamIndex={teamIndex} />}</TeamColumns>
        <FieldIssues fields={['meldedPoints']} />
      </ScrollTarget>
      <FieldRow field="inHandPoints" label={t('scoreLines.inHandPoints')}>
        {(teamIndex) => <PointsField teamIndex={teamIndex} field="inHandPoints" />}
      </FieldRow>
    </>
  );
}
