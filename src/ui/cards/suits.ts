import type { Pair } from '../../domain/pair';
import { CARD_COLORS } from '../theme/colors';

/** The side of the square that `SUIT_PATHS` are drawn in. */
export const SUIT_VIEWBOX_SIZE = 24;

/** SVG path data. Phones would render the suit characters as emoji. */
export const SUIT_PATHS = {
  spade:
    'M12 1C9.5 5.5 2.5 9 2.5 14.2c0 2.7 2 4.5 4.4 4.5 1.7 0 3.1-.8 4-2.1-.2 2.5-1 4.4-2.9 6.4h8c-1.9-2-2.7-3.9-2.9-6.4.9 1.3 2.3 2.1 4 2.1 2.4 0 4.4-1.8 4.4-4.5C21.5 9 14.5 5.5 12 1z',
  heart:
    'M12 22.5C9.5 17.5 1.8 13.3 1.8 7.6 1.8 4.4 4.1 2.2 6.9 2.2c2.3 0 4.2 1.4 5.1 3.7.9-2.3 2.8-3.7 5.1-3.7 2.8 0 5.1 2.2 5.1 5.4 0 5.7-7.7 9.9-10.2 14.9z',
  diamond:
    'M12 .8c2.4 4.1 5.2 7.8 8.5 11.2-3.3 3.4-6.1 7.1-8.5 11.2C9.6 19.1 6.8 15.4 3.5 12 6.8 8.6 9.6 4.9 12 .8z',
  club: 'M12 1.2a4.9 4.9 0 0 0-3.9 7.9A4.9 4.9 0 1 0 10.9 16c-.1 2.8-.9 4.9-2.9 7h8c-2-2.1-2.8-4.2-2.9-7a4.9 4.9 0 1 0 2.8-6.9A4.9 4.9 0 0 0 12 1.2z',
  star: 'M12 1.5l2.7 7.7 8.1.2-6.5 4.9 2.4 7.8L12 17.5l-6.7 4.6 2.4-7.8-6.5-4.9 8.1-.2z',
};

/** The star marks a joker. */
export type SuitName = keyof typeof SUIT_PATHS;

export const TEAM_SUITS: Pair<SuitName> = ['spade', 'diamond'];

export function getSuitColor(suit: SuitName): string {
  return suit === 'spade' || suit === 'club' ? CARD_COLORS.black : CARD_COLORS.red;
}
