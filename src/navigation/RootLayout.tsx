import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsSheetOpenContext } from '../ui/IsSheetOpenContext';
import { TapShield } from '../ui/TapShield';

/** The height of the tab bar or of a screen's main button, with the bottom inset. */
const BOTTOM_BAR_HEIGHT = 100;

type RootLayoutProps = PropsWithChildren<{ focusedRouteKey: string | undefined; isSheetOpen: boolean }>;

/** Surrounds the root stack. Each change of screen briefly shields the controls that it uncovers at the bottom. */
export function RootLayout({ focusedRouteKey, isSheetOpen, children }: RootLayoutProps) {
  return (
    <IsSheetOpenContext value={isSheetOpen}>
      {children}
      <View style={styles.bottomBar}>
        <TapShield key={focusedRouteKey} />
      </View>
    </IsSheetOpenContext>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: BOTTOM_BAR_HEIGHT,
    pointerEvents: 'box-none',
  },
});
