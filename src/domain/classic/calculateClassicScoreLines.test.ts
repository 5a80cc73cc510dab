import { buildTeamHand } from '../../../test/builders';
import { calculateHandScore, calculateScoreLines } from '../calculateHandScore';
import { CLASSIC_RULES } from './classicRules';

test.each([
  [{}, 0],
  [{ naturalCanastas: 1 }, 500],
  [{ naturalCanastas: 8 }, 4000],
  [{ mixedCanastas: 1 }, 300],
  [{ mixedCanastas: 8 }, 2400],
  [{ redThrees: 1 }, 100],
  [{ redThrees: 3 }, 300],
  [{ redThrees: 4 }, 800],
  [{ wentOut: 'out' }, 100],
  [{ wentOut: 'concealed' }, 200],
  [{ meldedPoints: 285 }, 285],
  [{ inHandPoints: 65 }, -65],
  [{ partnerHandPoints: 35 }, -35],
  [{ adjustmentPoints: 250 }, 250],
  [{ adjustmentPoints: -500 }, -500],
  [{ naturalCanastas: 1, mixedCanastas: 1, redThrees: 4, wentOut: 'concealed' }, 1800],
  [{ wentOut: 'out', naturalCanastas: 2, mixedCanastas: 1, redThrees: 2, meldedPoints: 285 }, 1885],
  [{ mixedCanastas: 1, redThrees: 1, meldedPoints: 140, inHandPoints: 65 }, 475],
])('scores %j as %i', (values, expectedScore) => {
  expect(calculateHandScore(buildTeamHand(values), CLASSIC_RULES)).toBe(expectedScore);
});

test.each([
  [0, 0],
  [1, -100],
  [3, -300],
  [4, -800],
])('scores %i red threes as %i when the team has not melded', (redThrees, expectedScore) => {
  expect(calculateHandScore(buildTeamHand({ redThrees, melded: false }), CLASSIC_RULES)).toBe(expectedScore);
});

test.each([
  [{ naturalCanasta: 600 }, { naturalCanastas: 2 }, 1200],
  [{ mixedCanasta: 250 }, { mixedCanastas: 2 }, 500],
  [{ redThree: 50 }, { redThrees: 3 }, 150],
  [{ allFourRedThrees: 1000 }, { redThrees: 4 }, 1000],
  [{ goOut: 150 }, { wentOut: 'out' }, 150],
  [{ goOutConcealed: 500 }, { wentOut: 'concealed' }, 500],
  [{ wildCanastaBonus: 1000 }, { wildCanastas: 2 }, 2000],
  [{ redThreesRequireCanasta: true }, { redThrees: 2 }, -200],
  [{ redThreesRequireCanasta: true }, { redThrees: 2, mixedCanastas: 1 }, 500],
  [{ redThreesRequireCanasta: true, wildCanastaBonus: 2000 }, { redThrees: 2, wildCanastas: 1 }, 2200],
])('with the house rule %j scores %j as %i', (houseRules, values, expectedScore) => {
  expect(calculateHandScore(buildTeamHand(values), { ...CLASSIC_RULES, ...houseRules })).toBe(expectedScore);
});

test('itemizes only the lines that score', () => {
  const teamHand = buildTeamHand({ naturalCanastas: 2, inHandPoints: 65 });

  expect(calculateScoreLines(teamHand, CLASSIC_RULES)).toEqual([
    { kind: 'naturalCanastas', count: 2, points: 1000, reason: null },
    { kind: 'inHandPoints', count: 1, points: -65, reason: null },
  ]);
});

test.each([
  [false, 'threesWithoutMeld'],
  [true, 'threesWithoutCanasta'],
])('explains negative red threes for melded=%s with %s', (melded, reason) => {
  const rules = { ...CLASSIC_RULES, redThreesRequireCanasta: true };

  expect(calculateScoreLines(buildTeamHand({ redThrees: 1, melded }), rules)).toMatchObject([{ reason }]);
});
