import Joi from 'joi';
import { SPECIAL_HANDS } from './modernAmerican/modernAmericanRules';
import type { RuleSet, Variant } from './ruleSet';
import { POINT_STEP } from './sharedTeamHand';
import { STRICT_PREFERENCES } from './strictPreferences';

export interface RuleRange {
  min: number;
  max: number;
  step: number;
}

export const RULE_RANGES = {
  target: { min: 500, max: 50000, step: POINT_STEP },
  bonus: { min: 0, max: 10000, step: POINT_STEP },
  cardValue: { min: 5, max: 100, step: POINT_STEP },
  minimum: { min: 0, max: 500, step: POINT_STEP },
  canastasToGoOut: { min: 1, max: 2, step: 1 },
} satisfies Record<string, RuleRange>;

function createRangeSchema({ min, max, step }: RuleRange): Joi.NumberSchema {
  return Joi.number().min(min).max(max).multiple(step);
}

const bonus = createRangeSchema(RULE_RANGES.bonus);
const cardValue = createRangeSchema(RULE_RANGES.cardValue);
const minimum = createRangeSchema(RULE_RANGES.minimum);

const sharedSchema = Joi.object({
  target: createRangeSchema(RULE_RANGES.target),
  naturalCanasta: bonus,
  mixedCanasta: bonus,
  goOut: bonus,
  canastasToGoOut: createRangeSchema(RULE_RANGES.canastasToGoOut),
  joker: cardValue,
  twoAce: cardValue,
  highCard: cardValue,
  lowCard: cardValue,
});

export const RULE_SET_SCHEMAS: Record<Variant, Joi.ObjectSchema> = {
  classic: sharedSchema.keys({
    variant: Joi.valid('classic'),
    redThree: bonus,
    allFourRedThrees: bonus,
    goOutConcealed: bonus,
    minimums: { belowZero: minimum, below1500: minimum, below3000: minimum, atOrAbove: minimum },
    redThreesRequireCanasta: Joi.boolean(),
    wildCanastaBonus: bonus,
    blackThreeInHandPoints: cardValue,
  }),
  modernAmerican: sharedSchema.keys({
    variant: Joi.valid('modernAmerican'),
    sevensCanasta: bonus,
    acesCanasta: bonus,
    wildCanastas: { mixed: bonus, allJokers: bonus, allTwos: bonus },
    incompleteSevensPenalty: bonus,
    incompleteAcesPenalty: bonus,
    incompleteWildsPenalty: bonus,
    heldSetPenalty: bonus,
    threes: { one: bonus, two: bonus, three: bonus, four: bonus },
    threeInHandPoints: cardValue,
    minimums: { below3000: minimum, below5000: minimum, atOrAbove: minimum },
    specialHands: Object.fromEntries(SPECIAL_HANDS.map((specialHand) => [specialHand, bonus])),
  }),
};

/** Returns the dotted path of each invalid value, such as `minimums.below1500`; empty when `rules` is valid. */
export function validateRules(rules: RuleSet): string[] {
  const details = RULE_SET_SCHEMAS[rules.variant].validate(rules, STRICT_PREFERENCES).error?.details ?? [];
  return [...new Set(details.map((detail) => detail.path.join('.')))];
}
