import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { MiniCard, type CardFace } from './cards/MiniCard';

interface FormLabelProps {
  label: string;
  cardFace?: CardFace;
}

export function FormLabel({ label, cardFace }: FormLabelProps) {
  return (
    <View aria-hidden style={styles.label}>
      {cardFace && <MiniCard {...cardFace} />}
      <AppText variant="secondary" color="textMuted" align="center">
        {label}
      </AppText>
    </View>
  );
}

/** A label above both teams' controls. It is hidden from screen readers: each control's name repeats it. */
export function FormRow({ children, ...labelProps }: PropsWithChildren<FormLabelProps>) {
  return (
    <View>
      <FormLabel {...labelProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingBottom: 3 },
});
