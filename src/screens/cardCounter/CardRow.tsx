import type { ComponentProps } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  getCardValue,
  getDeckCardCounts,
  type CardKind,
  type CardPointsField,
} from '../../domain/cardCounts';
import type { RuleSet } from '../../domain/ruleSet';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { MiniCard, type CardFace } from '../../ui/cards/MiniCard';
import { Stepper } from '../../ui/Stepper';

const MAX_CARD_COUNT = 99;

type CardRowProps = Pick<
  ComponentProps<typeof Stepper>,
  'value' | 'onChange' | 'teamIndex' | 'onPressValue' | 'isFocused'
> & {
  kind: CardKind;
  field: CardPointsField;
  rules: RuleSet;
  teamName: string;
  onLayout: (event: LayoutChangeEvent) => void;
};

export function CardRow({ kind, field, rules, teamName, onLayout, ...stepperProps }: CardRowProps) {
  const { t } = useI18n();
  const faces: Record<CardKind, CardFace> = {
    jokers: { suit: 'star' },
    twos: { suit: 'club', rank: '2' },
    aces: { suit: 'heart', rank: t('cards.ace') },
    highCards: { suit: 'spade', rank: t('cards.king') },
    lowCards: { suit: 'diamond', rank: '7' },
    threes: { suit: 'club', rank: '3' },
  };
  const name = t(`cardKinds.${kind === 'threes' && rules.variant === 'classic' ? 'blackThrees' : kind}`);
  const deckCardCount = getDeckCardCounts(rules)[kind];
  const isAboveDeckCount = stepperProps.value > deckCardCount;

  return (
    <View onLayout={onLayout} style={styles.row}>
      <MiniCard {...faces[kind]} width={30} />
      <View style={styles.texts}>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" color={isAboveDeckCount ? 'danger' : 'textMuted'}>
          {isAboveDeckCount
            ? t('cardCounter.aboveDeckCount', { cardCount: deckCardCount })
            : t('cardCounter.valueEach', { points: getCardValue(kind, field, rules) })}
        </AppText>
      </View>
      <View style={styles.stepper}>
        <Stepper
          label={t('controls.teamField', { team: teamName, field: name })}
          maxValue={MAX_CARD_COUNT}
          {...stepperProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12, paddingVertical: 6 },
  texts: { flex: 1 },
  stepper: { width: '44%', minWidth: 136, maxWidth: 180 },
});
