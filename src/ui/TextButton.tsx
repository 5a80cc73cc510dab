import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { MAX_CONTROL_FONT_SCALE } from './theme/typography';
import { Touchable } from './Touchable';

/** A compact action for a header. */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
});
