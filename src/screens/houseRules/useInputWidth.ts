import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../ui/theme/typography';

/** Fits "50,000" at the default text size. */
const INPUT_WIDTH = 92;

/** Returns the width of a rule's control, which grows with the text size. */
export function useInputWidth(): number {
  const { fontScale } = useWindowDimensions();
  return INPUT_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}
