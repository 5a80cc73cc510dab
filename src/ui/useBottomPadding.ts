import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

/** Returns the padding under a screen's last element. The tab bar already covers the bottom inset. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  return isAboveTabBar ? MIN_BOTTOM_PADDING : Math.max(insets.bottom, MIN_BOTTOM_PADDING);
}
