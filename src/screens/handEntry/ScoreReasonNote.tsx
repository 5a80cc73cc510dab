import { calculateScoreLines } from '../../domain/calculateHandScore';
import type { TeamIndex } from '../../domain/pair';
import type { NumericField } from '../../domain/teamHand';
import { useI18n } from '../../i18n/I18nContext';
import { useHandForm, useHandFormState } from './HandFormContext';
import { Note } from './Note';

/** Says why the score line of `field` is negative or not counted. */
export function ScoreReasonNote({ teamIndex, field }: { teamIndex: TeamIndex; field: NumericField }) {
  const { t } = useI18n();
  const rules = useHandForm().game.rulesSnapshot;
  const reason = useHandFormState(
    ({ draft }) =>
      calculateScoreLines(draft.entries[teamIndex], rules).find((line) => line.kind === field)?.reason,
  );
  return reason ? <Note>{t(`scoreReasons.${reason}`)}</Note> : null;
}
