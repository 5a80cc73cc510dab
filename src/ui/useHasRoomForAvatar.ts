import { useWindowDimensions } from 'react-native';
import { useContentWidth } from './useContentWidth';

/** At a font scale of 1. */
const MIN_CONTENT_WIDTH = 320;

/** Returns whether a row with a name and a number is also wide enough for a decorative `Avatar`. */
export function useHasRoomForAvatar(): boolean {
  const { fontScale } = useWindowDimensions();
  return useContentWidth() >= MIN_CONTENT_WIDTH * fontScale;
}
