import { DEFAULT_CARD_VALUES, type SharedRules } from '../sharedRules';

export const SPECIAL_HANDS = [
  'wildPairs',
  'pairs',
  'miamiPairs',
  'zipCode',
  'straight',
  'garbage',
  'blastOff',
  'triples',
  'quads',
  'dreamHand',
] as const;

export type SpecialHand = (typeof SPECIAL_HANDS)[number];

/** Penalties are stored as positive numbers and subtracted. */
export interface ModernAmericanRuleSet extends SharedRules {
  variant: 'modernAmerican';
  sevensCanasta: number;
  acesCanasta: number;
  wildCanastas: { mixed: number; allJokers: number; allTwos: number };
  incompleteSevensPenalty: number;
  incompleteAcesPenalty: number;
  incompleteWildsPenalty: number;
  heldSetPenalty: number;
  /** The value of that many threes of one colour. */
  threes: { one: number; two: number; three: number; four: number };
  threeInHandPoints: number;
  minimums: { below3000: number; below5000: number; atOrAbove: number };
  specialHands: Record<SpecialHand, number>;
}

export const MODERN_AMERICAN_RULES: ModernAmericanRuleSet = {
  variant: 'modernAmerican',
  target: 8500,
  naturalCanasta: 500,
  mixedCanasta: 300,
  sevensCanasta: 2500,
  acesCanasta: 2500,
  wildCanastas: { mixed: 2000, allJokers: 2500, allTwos: 3000 },
  incompleteSevensPenalty: 2500,
  incompleteAcesPenalty: 2500,
  incompleteWildsPenalty: 2000,
  heldSetPenalty: 1500,
  threes: { one: 100, two: 300, three: 500, four: 1000 },
  goOut: 100,
  canastasToGoOut: 2,
  ...DEFAULT_CARD_VALUES,
  threeInHandPoints: 5,
  minimums: { below3000: 125, below5000: 155, atOrAbove: 180 },
  specialHands: {
    wildPairs: 2000,
    pairs: 2500,
    miamiPairs: 2500,
    zipCode: 2500,
    straight: 3000,
    garbage: 3000,
    blastOff: 3000,
    triples: 3500,
    quads: 3500,
    dreamHand: 8500,
  },
};
