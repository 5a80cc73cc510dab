import { StyleSheet, View } from 'react-native';
import type { SpecialHand } from '../../../domain/modernAmerican/modernAmericanRules';
import { useI18n } from '../../../i18n/I18nContext';
import { MiniCard, type CardFace } from '../../../ui/cards/MiniCard';
import { useContentWidth } from '../../../ui/useContentWidth';

const CARD_COUNT = 14;
const MAX_CARD_WIDTH = 26;
const SET_GAP = 4;
/** The row's padding and border, and the gaps between seven sets. */
const RESERVED_WIDTH = 34 + 6 * SET_GAP;
const JOKER = '*';

/** One character per card, with a space between sets. `T` is the ten. */
const EXAMPLES: Record<SpecialHand, string> = {
  wildPairs: 'AA 77 KK QQ 99 55 22',
  pairs: 'KK QQ JJ 99 88 66 44',
  miamiPairs: 'AA 77 KK 99 55 22 **',
  zipCode: 'KK 99 QQQ 888 5555',
  straight: 'A23456789TJQK *',
  garbage: 'KKKK 9999 JJJ 555',
  blastOff: 'KKKKK 9999 666 44',
  triples: 'KKK JJJ 888 555 22',
  quads: 'KKKK 9999 5555 22',
  dreamHand: 'KKKKK 99999 22**',
};

/** Fourteen cards that form `specialHand`, sized for a row of a `ListCard`. */
export function SpecialHandExample({ specialHand }: { specialHand: SpecialHand }) {
  const { t } = useI18n();
  const cardWidth = Math.min(MAX_CARD_WIDTH, Math.floor((useContentWidth() - RESERVED_WIDTH) / CARD_COUNT));
  const ranksBySymbol: Record<string, string> = {
    A: t('cards.ace'),
    K: t('cards.king'),
    Q: t('cards.queen'),
    J: t('cards.jack'),
    T: '10',
  };

  function getFace(symbol: string, index: number): CardFace {
    if (symbol === JOKER) return { suit: 'star' };
    return { rank: ranksBySymbol[symbol] ?? symbol, suit: index % 2 === 0 ? 'spade' : 'heart' };
  }

  return (
    <View style={styles.hand}>
      {EXAMPLES[specialHand].split(' ').map((set) => (
        <View key={set} style={styles.set}>
          {Array.from(set, (symbol, index) => (
            <MiniCard key={index} {...getFace(symbol, index)} width={cardWidth} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hand: { flexDirection: 'row', gap: SET_GAP, paddingBottom: 4 },
  set: { flexDirection: 'row' },
});
