import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import type { UndoEntry } from '../../store/AppState';
import { AppText } from '../../ui/AppText';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { Touchable } from '../../ui/Touchable';

export function UndoBar({ undoEntry, onUndo }: { undoEntry: UndoEntry; onUndo: () => void }) {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.text }]}>
      <AppText variant="secondary" color="background" style={styles.message}>
        {t(`undo.${undoEntry.kind}`, { number: undoEntry.handIndex + 1 })}
      </AppText>
      <Touchable label={t('undo.action')} onPress={onUndo} style={styles.action}>
        <AppText variant="label" color="background">
          {t('undo.action')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, borderRadius: RADII.control },
  message: { flex: 1, paddingVertical: 6 },
  action: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 16 },
});
