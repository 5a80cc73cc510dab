import { useWindowDimensions } from 'react-native';
import { COLUMN_GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from './theme/metrics';

/** Returns the width between the screen margins. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
}

/** Returns the width of one team's column. */
export function useColumnWidth(): number {
  return (useContentWidth() - COLUMN_GAP) / 2;
}
