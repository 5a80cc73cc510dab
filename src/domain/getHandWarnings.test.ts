import { buildModernAmericanTeamHand, buildTeamHand } from '../../test/builders';
import { CLASSIC_RULES } from './classic/classicRules';
import { MODERN_AMERICAN_RULES } from './modernAmerican/modernAmericanRules';
import { getHandWarnings } from './getHandWarnings';

function getSecondTeamWarnings(values, houseRules = {}) {
  return getHandWarnings([buildTeamHand(), buildTeamHand(values)], { ...CLASSIC_RULES, ...houseRules });
}

describe.each([
  [{ naturalCanastas: 1 }, {}, 35],
  [{ mixedCanastas: 1 }, {}, 50],
  [{ naturalCanastas: 2, mixedCanastas: 3 }, {}, 220],
  [{ wildCanastas: 1 }, { wildCanastaBonus: 1000 }, 140],
  [{ naturalCanastas: 1 }, { lowCard: 10 }, 70],
])('%j with the house rules %j', (canastas, houseRules, minimumPoints) => {
  test(`warns below ${minimumPoints} melded points`, () => {
    expect(getSecondTeamWarnings({ ...canastas, meldedPoints: minimumPoints - 5 }, houseRules)).toEqual([
      { code: 'meldedBelowCanastas', teamIndex: 1, minimumPoints },
    ]);
  });

  test(`does not warn at ${minimumPoints} melded points`, () => {
    expect(getSecondTeamWarnings({ ...canastas, meldedPoints: minimumPoints }, houseRules)).toEqual([]);
  });
});

test.each([
  [80, []],
  [85, [{ code: 'aboveDeckTotal', deckPoints: 1180 }]],
])(
  "compares 1,100 card points and the partner's %i with the deck's total",
  (partnerHandPoints, expectedWarnings) => {
    const entries = [
      buildTeamHand({ meldedPoints: 600, partnerHandPoints }),
      buildTeamHand({ meldedPoints: 400, inHandPoints: 100 }),
    ];

    expect(getHandWarnings(entries, CLASSIC_RULES)).toEqual(expectedWarnings);
  },
);

test("derives the deck's total from the card values", () => {
  expect(getSecondTeamWarnings({ meldedPoints: 2000 }, { joker: 100 })).toEqual([
    { code: 'aboveDeckTotal', deckPoints: 1380 },
  ]);
});

test.each([
  [{ sevensCanastas: 1 }, [{ minimumPoints: 35 }]],
  [{ acesCanastas: 1 }, [{ minimumPoints: 140 }]],
  [{ wildCanastaType: 'allTwos' }, [{ minimumPoints: 140 }]],
  [{ naturalCanastas: 1, specialHand: 'pairs' }, []],
])('in Modern American, %j without melded points gives the warnings %j', (values, expectedWarnings) => {
  const entries = [buildModernAmericanTeamHand(values), buildModernAmericanTeamHand()];

  expect(getHandWarnings(entries, MODERN_AMERICAN_RULES)).toMatchObject(expectedWarnings);
});
