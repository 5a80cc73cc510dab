import type { ClassicTeamHand } from '../../src/domain/classic/classicTeamHand';
import type { ModernAmericanTeamHand } from '../../src/domain/modernAmerican/modernAmericanTeamHand';
import type { Pair } from '../../src/domain/pair';
import type { RuleSet } from '../../src/domain/ruleSet';
import { POINT_STEP, THREES_PER_COLOR } from '../../src/domain/sharedTeamHand';
import type { RandomInteger } from './createRandomInteger';

/** The fields of a team's hand that differ from the empty hand. */
export type TeamHandValues = Partial<ClassicTeamHand> | Partial<ModernAmericanTeamHand>;

export function generatePoints(getRandomInteger: RandomInteger, minimum: number, maximum: number): number {
  return POINT_STEP * getRandomInteger(minimum / POINT_STEP, maximum / POINT_STEP);
}

function generateMelds(getRandomInteger: RandomInteger, naturalCanastas: number, mixedCanastas: number) {
  const canastaPoints = naturalCanastas * 70 + mixedCanastas * 90;
  const meldedPoints = canastaPoints + generatePoints(getRandomInteger, 55, 150);
  return { naturalCanastas, mixedCanastas, meldedPoints };
}

/** Returns a hand that one team went out of, with card points that the deck can produce. */
export function generateHand(getRandomInteger: RandomInteger, rules: RuleSet): Pair<TeamHandValues> {
  const redThrees = getRandomInteger(0, 3);
  const partnerPoints = generatePoints(getRandomInteger, 5, 60);
  const outTeamHand: TeamHandValues = {
    ...generateMelds(
      getRandomInteger,
      getRandomInteger(rules.canastasToGoOut - 1, 2),
      getRandomInteger(1, 2),
    ),
    wentOut: 'out',
    redThrees,
    ...(rules.variant === 'classic' ? { partnerHandPoints: partnerPoints } : { inHandPoints: partnerPoints }),
  };
  const otherTeamHand: TeamHandValues = {
    ...generateMelds(getRandomInteger, getRandomInteger(0, 1), getRandomInteger(0, 2)),
    redThrees: getRandomInteger(0, THREES_PER_COLOR - 1 - redThrees),
    inHandPoints: generatePoints(getRandomInteger, 30, 140),
  };
  return getRandomInteger(0, 1) === 0 ? [outTeamHand, otherTeamHand] : [otherTeamHand, outTeamHand];
}
