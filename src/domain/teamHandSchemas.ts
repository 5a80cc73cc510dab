import Joi from 'joi';
import { SPECIAL_HANDS } from './modernAmerican/modernAmericanRules';
import { MAX_HELD_SET_COUNT, WILD_CANASTA_TYPES } from './modernAmerican/modernAmericanTeamHand';
import type { Variant } from './ruleSet';
import {
  MAX_ADJUSTMENT_POINTS,
  MAX_CANASTA_COUNT,
  MAX_CARD_POINTS,
  POINT_STEP,
  THREES_PER_COLOR,
} from './sharedTeamHand';
import { WENT_OUT_OPTIONS } from './teamHand';

function createCountSchema(maxCount: number): Joi.NumberSchema {
  return Joi.number().integer().min(0).max(maxCount);
}

const cardPointsSchema = createCountSchema(MAX_CARD_POINTS).multiple(POINT_STEP);

const sharedSchema = Joi.object({
  naturalCanastas: createCountSchema(MAX_CANASTA_COUNT),
  mixedCanastas: createCountSchema(MAX_CANASTA_COUNT),
  redThrees: createCountSchema(THREES_PER_COLOR),
  meldedPoints: cardPointsSchema,
  inHandPoints: cardPointsSchema,
  adjustmentPoints: Joi.number()
    .integer()
    .min(-MAX_ADJUSTMENT_POINTS)
    .max(MAX_ADJUSTMENT_POINTS)
    .multiple(POINT_STEP),
}).unknown();

/** The type and range of each field. Rules that relate fields are in the variants' validation modules. */
export const TEAM_HAND_SCHEMAS: Record<Variant, Joi.ObjectSchema> = {
  classic: sharedSchema.keys({
    wentOut: Joi.valid(...WENT_OUT_OPTIONS.classic),
    melded: Joi.boolean(),
    wildCanastas: createCountSchema(MAX_CANASTA_COUNT),
    partnerHandPoints: cardPointsSchema,
  }),
  modernAmerican: sharedSchema.keys({
    wentOut: Joi.valid(...WENT_OUT_OPTIONS.modernAmerican),
    melded: Joi.forbidden(),
    sevensCanastas: createCountSchema(1),
    acesCanastas: createCountSchema(1),
    wildCanastaType: Joi.valid(...WILD_CANASTA_TYPES),
    hasIncompleteSevens: Joi.boolean(),
    hasIncompleteAces: Joi.boolean(),
    hasIncompleteWilds: Joi.boolean(),
    heldSetCount: createCountSchema(MAX_HELD_SET_COUNT),
    blackThrees: createCountSchema(THREES_PER_COLOR),
    specialHand: Joi.valid(null, ...SPECIAL_HANDS),
  }),
};
