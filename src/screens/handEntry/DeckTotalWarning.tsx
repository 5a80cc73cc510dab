import { StyleSheet, View } from 'react-native';
import { getHandWarnings } from '../../domain/getHandWarnings';
import { useI18n } from '../../i18n/I18nContext';
import { Notice } from '../../ui/Notice';
import { useHandForm, useHandFormState } from './HandFormContext';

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
  warning: { marginTop: 4 },
});
