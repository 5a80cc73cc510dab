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

const bonusSchema = createRangeSchema(RULE_RANGES.bonus);
const cardValueSchema = createRangeSchema(RULE_RANGES.cardValue);
const minimumSchema = createRangeSchema(RULE_RANGES.minimum);

const sharedSchema = Joi.object({
  target: createRangeSchema(RULE_RANGES.target),
  naturalCanasta: bonusSchema,
  mixedCanasta: bonusSchema,
  goOut: bonusSchema,
  canastasToGoOut: createRangeSchema(RULE_RANGES.canastasToGoOut),
  joker: cardValueSchema,
  twoAce: cardValueSchema,
  highCard: cardValueSchema,
  lowCard: cardValueSchema,
});

export const RULE_SET_SCHEMAS: Record<Variant, Joi.ObjectSchema> = {
  classic: sharedSchema.keys({
    variant: Joi.valid('classic'),
    redThree: bonusSchema,
    allFourRedThrees: bonusSchema,
    goOutConcealed: bonusSchema,
    minimums: {
      belowZero: minimumSchema,
      below1500: minimumSchema,
      below3000: minimumSchema,
      atOrAbove: minimumSchema,
    },
    redThreesRequireCanasta: Joi.boolean(),
    wildCanastaBonus: bonusSchema,
    blackThreeInHandPoints: cardValueSchema,
  }),
  modernAmerican: sharedSchema.keys({
    variant: Joi.valid('modernAmerican'),
    sevensCanasta: bonusSchema,
    acesCanasta: bonusSchema,
    wildCanastas: { mixed: bonusSchema, allJokers: bonusSchema, allTwos: bonusSchema },
    incompleteSevensPenalty: bonusSchema,
    incompleteAcesPenalty: bonusSchema,
    incompleteWildsPenalty: bonusSchema,
    heldSetPenalty: bonusSchema,
    threes: { one: bonusSchema, two: bonusSchema, three: bonusSchema, four: bonusSchema },
    threeInHandPoints: cardValueSchema,
    minimums: { below3000: minimumSchema, below5000: minimumSchema, atOrAbove: minimumSchema },
    specialHands: Object.fromEntries(SPECIAL_HANDS.map((specialHand) => [specialHand, bonusSchema])),
  }),
};

/** Returns the dotted path of each invalid value, such as `minimums.below1500`; empty when `rules` is valid. */
export function validateRules(rules: RuleSet): string[] {
  const details = RULE_SET_SCHEMAS[rules.variant].validate(rules, STRICT_PREFERENCES).error?.details ?? [];
  return [...new Set(details.map((detail) => detail.path.join('.')))];
}
