import { StyleSheet, View } from 'react-native';
import { calculateScoreLines } from '../../domain/calculateHandScore';
import { getHandWarnings } from '../../domain/getHandWarnings';
import type { TeamIndex } from '../../domain/pair';
import type { NumericField } from '../../domain/teamHand';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { useHandForm, useHandFormState } from './HandFormContext';

/** An explanation or a warning under a control. It never blocks saving. */
export function Note({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="textMuted" align="center" style={styles.note}>
      {children}
    </AppText>
  );
}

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

export function DeckTotalWarning() {
  const { t } = useI18n();
  const rules = useHandForm().game.rulesSnapshot;
  const points = useHandFormState(
    ({ draft }) =>
      getHandWarnings(draft.entries, rules).find((warning) => warning.code === 'aboveDeckTotal')?.deckPoints,
  );
  if (points === undefined) return null;
  return (
    <View style={styles.warning}>
      <Notice tone="info" message={t('handWarnings.aboveDeckTotal', { points })} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 2 },
  warning: { marginTop: 4 },
});
