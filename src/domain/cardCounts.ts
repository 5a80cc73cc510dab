import type { RuleSet } from './ruleSet';

const CARD_KINDS = ['jokers', 'twos', 'aces', 'highCards', 'lowCards', 'threes'] as const;

export type CardKind = (typeof CARD_KINDS)[number];

export type CardCounts = Record<CardKind, number>;

/** The fields that hold a sum of card values. */
export type CardPointsField = 'meldedPoints' | 'inHandPoints' | 'partnerHandPoints';

export const EMPTY_CARD_COUNTS: CardCounts = {
  jokers: 0,
  twos: 0,
  aces: 0,
  highCards: 0,
  lowCards: 0,
  threes: 0,
};

/** Returns the cards in two decks with four jokers. In Classic only black threes have a card value. */
export function getDeckCardCounts(rules: RuleSet): CardCounts {
  const threes = rules.variant === 'classic' ? 4 : 8;
  return { jokers: 4, twos: 8, aces: 8, highCards: 48, lowCards: 32, threes };
}

/** Returns the card kinds that can be in `field`. Modern American threes are never melded. */
export function getCardKinds(field: CardPointsField, rules: RuleSet): readonly CardKind[] {
  const excludesThrees = rules.variant === 'modernAmerican' && field === 'meldedPoints';
  return excludesThrees ? CARD_KINDS.filter((kind) => kind !== 'threes') : CARD_KINDS;
}

export function getCardValue(kind: CardKind, field: CardPointsField, rules: RuleSet): number {
  switch (kind) {
    case 'jokers':
      return rules.joker;
    case 'twos':
    case 'aces':
      return rules.twoAce;
    case 'highCards':
      return rules.highCard;
    case 'lowCards':
      return rules.lowCard;
    case 'threes':
      if (rules.variant === 'modernAmerican') return rules.threeInHandPoints;
      return field === 'meldedPoints' ? rules.lowCard : rules.blackThreeInHandPoints;
  }
}

export function calculateCardPoints(counts: CardCounts, field: CardPointsField, rules: RuleSet): number {
  return CARD_KINDS.reduce((points, kind) => points + counts[kind] * getCardValue(kind, field, rules), 0);
}

export function countCards(counts: CardCounts): number {
  return CARD_KINDS.reduce((cardCount, kind) => cardCount + counts[kind], 0);
}
