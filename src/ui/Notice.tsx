import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { RADII } from './theme/metrics';
import { useColors } from './theme/ThemeContext';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  /** An error is also announced by the screen reader. */
  tone: 'error' | 'info';
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, message, action }: NoticeProps) {
  const colors = useColors();
  const isError = tone === 'error';
  const Icon = isError ? CircleAlert : Info;
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: isError ? colors.dangerTint : colors.surfaceMuted }]}>
      <Icon size={20} color={isError ? colors.danger : colors.primary} />
      <View style={styles.content}>
        <AppText
          role={isError ? 'alert' : undefined}
          variant="secondaryStrong"
          color={isError ? 'danger' : 'text'}
        >
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 8, padding: 12, borderRadius: RADII.control },
  content: { flex: 1 },
  action: { paddingVertical: 12, marginTop: -4, marginBottom: -12 },
  actionLabel: { textDecorationLine: 'underline' },
});
