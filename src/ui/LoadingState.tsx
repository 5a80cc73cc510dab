import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { useColors } from './theme/ThemeContext';

export function LoadingState({ message }: { message: string }) {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={message} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, paddingVertical: 48 },
});
