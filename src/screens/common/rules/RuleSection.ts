import type { SpecialHand } from '../../../domain/modernAmerican/modernAmericanRules';
import type { RuleRange } from '../../../domain/validateRules';
import type { CardFace } from '../../../ui/cards/MiniCard';

/** The description of one number in a `RuleSet`. */
export interface RuleField {
  /** The dotted path, as in `validateRules`. */
  path: string;
  range: RuleRange;
  label: string;
  hint?: string;
  faces?: readonly CardFace[];
  specialHand?: SpecialHand;
}

export type RuleSectionId =
  | 'minimums'
  | 'canastas'
  | 'specialCanastas'
  | 'threes'
  | 'goingOut'
  | 'cardValues'
  | 'penalties'
  | 'specialHands';

export interface RuleSection {
  id: RuleSectionId;
  fields: readonly RuleField[];
}
