import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';
import { useContentWidth } from '../../../ui/useContentWidth';

export const HAND_NUMBER_WIDTH = 42;

const CARD_BORDER_WIDTH = 1;

/** Returns the width of one team's cell, between the hand number and the trailing icon. */
export function useHandCellWidth(): number {
  return (useContentWidth() - 2 * CARD_BORDER_WIDTH - HAND_NUMBER_WIDTH - MIN_TOUCH_SIZE) / 2;
}
