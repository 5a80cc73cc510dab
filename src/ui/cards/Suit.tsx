import Svg, { Path } from 'react-native-svg';
import { getSuitColor, SUIT_PATHS, SUIT_VIEWBOX_SIZE, type SuitName } from './suits';

interface SuitProps {
  suit: SuitName;
  size: number;
  color?: string;
}

export function Suit({ suit, size, color = getSuitColor(suit) }: SuitProps) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SUIT_VIEWBOX_SIZE} ${SUIT_VIEWBOX_SIZE}`}>
      <Path d={SUIT_PATHS[suit]} fill={color} />
    </Svg>
  );
}
