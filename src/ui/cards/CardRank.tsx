import { AppText } from '../AppText';
import { getSuitColor, type SuitName } from './suits';

/** A rank as printed on a card. It is part of a drawing, so it ignores the system text size. */
export function CardRank({ rank, suit, size }: { rank: string; suit: SuitName; size: number }) {
  return (
    <AppText
      variant="score"
      allowFontScaling={false}
      style={{ color: getSuitColor(suit), fontSize: size, lineHeight: size * 1.25, flexShrink: 0 }}
    >
      {rank}
    </AppText>
  );
}
