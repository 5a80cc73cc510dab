import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { CONTENT_COLUMN } from './theme/metrics';
import { useColors } from './theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from './theme/typography';
import { useBottomPadding } from './useBottomPadding';

/** The part of the underlying screen that stays visible above the tallest sheet. */
const TOP_CLEARANCE = 24;

/** An iPad centres a form sheet at a size of its own, which is smaller than the screen. */
const MAX_IPAD_HEIGHT = 600;

type SheetProps = PropsWithChildren<{
  title: string;
  subtitle?: ReactNode;
  /** A `TextButton` or `CloseButton` beside the title. */
  action?: ReactNode;
  /** A `ScreenFooter` or `Keypad`. */
  footer?: ReactNode;
  scrollViewProps?: ComponentProps<typeof ScrollView>;
}>;

function SheetContent({
  title,
  subtitle,
  action,
  footer,
  scrollViewProps,
  children,
  maxHeight,
}: SheetProps & { maxHeight: number }) {
  const colors = useColors();
  const bottomPadding = useBottomPadding();

  return (
    <View
      role="dialog"
      aria-label={title}
      collapsable={false}
      style={{ maxHeight, backgroundColor: colors.sheetBackground }}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle}
        </View>
        {action}
      </View>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? 4 : bottomPadding }]}
        {...scrollViewProps}
      >
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

/** The content of a form sheet route. The sheet fits its content, so nothing here may use `flex: 1`. */
export function Sheet(props: SheetProps) {
  const insets = useSafeAreaInsets();
  const availableHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE;
  if (Platform.OS !== 'ios') return <SheetContent {...props} maxHeight={availableHeight} />;

  // iOS adds the bottom inset under the content by itself.
  const maxHeight = Math.min(availableHeight - insets.bottom, Platform.isPad ? MAX_IPAD_HEIGHT : Infinity);
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <SheetContent {...props} maxHeight={maxHeight} />
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 24,
    paddingBottom: 12,
    paddingRight: 6,
  },
  titles: { flex: 1, paddingRight: 10 },
  scrollView: { flexGrow: 0 },
  content: { ...CONTENT_COLUMN, gap: 12 },
});
