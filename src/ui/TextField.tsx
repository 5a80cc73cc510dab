import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ControlFrame } from './ControlFrame';
import { FieldError } from './FieldError';
import { BUTTON_HEIGHT } from './theme/metrics';
import { useColors } from './theme/ThemeContext';
import { MAX_FONT_SCALE, TYPOGRAPHY } from './theme/typography';

type InputProps = ComponentProps<typeof TextInput>;

interface TextFieldProps extends Omit<InputProps, 'aria-label' | 'onFocus' | 'onBlur' | 'style'> {
  /** The accessible name. */
  label: string;
  errorMessage?: string | null;
  trailing?: ReactNode;
}

/** A `TextInput` in the app's font and colours, without an outline. */
export function BareTextInput({ style, ...inputProps }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      style={[styles.bareInput, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

export function TextField({ label, errorMessage, trailing, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <ControlFrame hasError={Boolean(errorMessage)} focusColor={isFocused ? colors.primary : undefined}>
        <BareTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </ControlFrame>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  bareInput: {
    flex: 1,
    minWidth: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  input: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 16 },
});
