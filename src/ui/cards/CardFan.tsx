import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { CARD_COLORS, SHADOWS } from '../theme/colors';
import { CardRank } from './CardRank';
import type { CardFace } from './MiniCard';
import { Suit } from './Suit';

const DEGREES_PER_CARD = 10;

/** A mixed canasta of kings, fanned out. All dimensions are proportional to `width`. */
export function CardFan({ width }: { width: number }) {
  const king = useI18n().t('cards.king');
  const faces: CardFace[] = [
    { rank: king, suit: 'spade' },
    { rank: king, suit: 'heart' },
    { rank: '2', suit: 'club' },
    { rank: king, suit: 'diamond' },
    { rank: king, suit: 'club' },
    { suit: 'star' },
    { rank: king, suit: 'heart' },
  ];
  const cardWidth = width * 0.28;
  const pivotDistance = width * 0.52;
  const cardShape = { width: cardWidth, height: cardWidth * 1.45, borderRadius: cardWidth * 0.11 };

  return (
    <View aria-hidden style={[styles.fan, { width, height: width * 0.53 }]}>
      {faces.map(({ rank, suit }, index) => {
        const angle = (index - (faces.length - 1) / 2) * DEGREES_PER_CARD;
        const transform = [
          { translateY: pivotDistance },
          { rotate: `${angle}deg` },
          { translateY: -pivotDistance },
        ];
        return (
          <View key={index} style={[styles.card, cardShape, { transform }]}>
            <View style={[styles.corner, { width: cardWidth * 0.36, top: cardWidth * 0.06 }]}>
              {rank !== undefined && <CardRank rank={rank} suit={suit} size={cardWidth * 0.25} />}
              <View style={rank === undefined && { marginTop: cardWidth * 0.05 }}>
                <Suit suit={suit} size={cardWidth * (rank === undefined ? 0.22 : 0.16)} />
              </View>
            </View>
            {index === faces.length - 1 && <Suit suit={suit} size={cardWidth * 0.38} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center', alignSelf: 'center' },
  card: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: CARD_COLORS.edge,
    backgroundColor: CARD_COLORS.face,
    boxShadow: SHADOWS.card,
  },
  corner: { position: 'absolute', left: 0, alignItems: 'center' },
});
