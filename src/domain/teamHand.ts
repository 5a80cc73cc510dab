import type { CardPointsField } from './cardCounts';
import {
  countClassicCanastas,
  EMPTY_CLASSIC_TEAM_HAND,
  setClassicWentOut,
  type ClassicTeamHand,
} from './classic/classicTeamHand';
import type { SpecialHand } from './modernAmerican/modernAmericanRules';
import {
  countModernAmericanCanastas,
  EMPTY_MODERN_AMERICAN_TEAM_HAND,
  type ModernAmericanTeamHand,
} from './modernAmerican/modernAmericanTeamHand';
import type { RuleSet, Variant } from './ruleSet';
import type { WentOut } from './sharedTeamHand';

/** What one team did in one hand. */
export type TeamHand = ClassicTeamHand | ModernAmericanTeamHand;

export type TeamHandField = keyof ClassicTeamHand | keyof ModernAmericanTeamHand;

export type NumericField =
  | CardPointsField
  | 'adjustmentPoints'
  | 'naturalCanastas'
  | 'mixedCanastas'
  | 'wildCanastas'
  | 'redThrees'
  | 'blackThrees';

export const WENT_OUT_OPTIONS: Record<Variant, readonly WentOut[]> = {
  classic: ['no', 'out', 'concealed'],
  modernAmerican: ['no', 'out'],
};

export function createEmptyTeamHand(rules: RuleSet): TeamHand {
  return { ...(rules.variant === 'classic' ? EMPTY_CLASSIC_TEAM_HAND : EMPTY_MODERN_AMERICAN_TEAM_HAND) };
}

export function isClassicTeamHand(teamHand: TeamHand): teamHand is ClassicTeamHand {
  return 'melded' in teamHand;
}

export function requireClassicTeamHand(teamHand: TeamHand): ClassicTeamHand {
  if (isClassicTeamHand(teamHand)) return teamHand;
  throw new Error('teamHand variant mismatch: expected=classic, actual=modernAmerican');
}

export function requireModernAmericanTeamHand(teamHand: TeamHand): ModernAmericanTeamHand {
  if (!isClassicTeamHand(teamHand)) return teamHand;
  throw new Error('teamHand variant mismatch: expected=modernAmerican, actual=classic');
}

export function getSpecialHand(teamHand: TeamHand): SpecialHand | null {
  return isClassicTeamHand(teamHand) ? null : teamHand.specialHand;
}

/** Counts the canastas of any kind that score, which is none under a special hand. */
export function countCanastas(teamHand: TeamHand): number {
  if (isClassicTeamHand(teamHand)) return countClassicCanastas(teamHand);
  return teamHand.specialHand === null ? countModernAmericanCanastas(teamHand) : 0;
}

export function setWentOut(teamHand: TeamHand, wentOut: WentOut): TeamHand {
  return isClassicTeamHand(teamHand) ? setClassicWentOut(teamHand, wentOut) : { ...teamHand, wentOut };
}

/** Returns 0 for a `field` that the variant of `teamHand` does not have. */
export function getNumericField(
  teamHand: Partial<Record<NumericField, number>>,
  field: NumericField,
): number {
  return teamHand[field] ?? 0;
}
