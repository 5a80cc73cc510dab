import { StyleSheet, View } from 'react-native';
import { CARD_COLORS } from '../theme/colors';
import { CardRank } from './CardRank';
import { Suit } from './Suit';
import type { SuitName } from './suits';

export interface CardFace {
  suit: SuitName;
  /** Shown instead of the suit symbol, in the suit's colour. */
  rank?: string;
}

/** As canastas are stacked on the table: a natural one shows a red card and a mixed one a black card. */
export const CANASTA_FACES = {
  natural: { suit: 'heart' },
  mixed: { suit: 'club' },
  wild: { suit: 'star' },
} satisfies Record<string, CardFace>;

/** A small decorative playing card. */
export function MiniCard({ suit, rank, width = 14 }: CardFace & { width?: number }) {
  return (
    <View
      aria-hidden
      style={[styles.card, { width, height: Math.round(width * 1.32), borderRadius: width / 5 }]}
    >
      {rank === undefined ? (
        <Suit suit={suit} size={width * 0.62} />
      ) : (
        <CardRank rank={rank} suit={suit} size={width * 0.62} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: CARD_COLORS.edge,
    backgroundColor: CARD_COLORS.face,
  },
});
