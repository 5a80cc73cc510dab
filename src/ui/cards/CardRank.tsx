import { AppText } from '../AppText';
import { createDisplayStyle } from '../theme/typography';
import { getSuitColor, type SuitName } from './suits';

/** A rank as printed on a card. It is part of a drawing, so it ignores the system text size. */
export function CardRank({ rank, suit, size }: { rank: string; suit: SuitName; size: number }) {
  return (
    <AppText
      allowFontScaling={false}
      style={[createDisplayStyle(size, size * 1.25), { color: getSuitColor(suit), flexShrink: 0 }]}
    >
      {rank}
    </AppText>
  );
}
