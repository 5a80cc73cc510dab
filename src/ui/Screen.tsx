import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenFrame } from './ScreenFrame';
import { CONTENT_COLUMN } from './theme/metrics';
import { useBottomPadding } from './useBottomPadding';

type ScreenProps = PropsWithChildren<{
  /** A `ScreenHeader` or `TabHeader`. */
  header: ReactNode;
  /** Full-width content that scrolls with `children`, such as a `HeroPanel`. */
  hero?: ReactNode;
  /** A `ScreenFooter` or `Keypad`. */
  footer?: ReactNode;
  /** Drawn above the whole screen, such as a `Menu`. */
  overlay?: ReactNode;
  scrollViewProps?: ComponentProps<typeof ScrollView>;
}>;

/** A fixed header and footer around a scrolling column of content. */
export function Screen({ header, hero, footer, overlay, scrollViewProps, children }: ScreenProps) {
  const bottomPadding = useBottomPadding();
  return (
    <ScreenFrame>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        {...scrollViewProps}
      >
        {hero}
        <View style={[styles.column, { paddingBottom: footer ? 8 : bottomPadding + 4 }]}>{children}</View>
      </ScrollView>
      {footer}
      {overlay}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  column: { ...CONTENT_COLUMN, flexGrow: 1, gap: 12, paddingTop: 4 },
});
