import { screen } from '@testing-library/react-native';
import { buildEntries, buildModernAmericanTeamHand, buildTeamHand } from '../../../test/builders';
import { openScoreboard } from '../../../test/handActions';
import { getAccessibleNames } from '../../../test/screenQueries';
import { pressButton } from '../../../test/userActions';
import { MODERN_AMERICAN_RULES } from '../../domain/modernAmerican/modernAmericanRules';

const REFERENCE_HAND = [
  buildTeamHand({ wentOut: 'out', naturalCanastas: 2, mixedCanastas: 1, redThrees: 2, meldedPoints: 285 }),
  buildTeamHand({ mixedCanastas: 1, redThrees: 1, meldedPoints: 140, inHandPoints: 65 }),
];

async function openDetails(handNumber, game) {
  await openScoreboard(game);
  await pressButton(`Details of hand ${handNumber}`);
}

function getRows() {
  return getAccessibleNames(/: Team A .*, Team B /);
}

test('every score line of both teams is itemized, with the totals after that hand', async () => {
  await openDetails(2, { hands: [buildEntries(100, 50), REFERENCE_HAND, buildEntries(5, 5)] });

  expect(getRows()).toEqual([
    'Natural canastas: Team A 1,000, Team B 0',
    'Mixed canastas: Team A 300, Team B 300',
    'Red threes: Team A 200, Team B 100',
    'Going out: Team A 100, Team B 0',
    'Melded points: Team A 285, Team B 140',
    'Left in hand: Team A 0, Team B −65',
    'Hand score: Team A +1,885, Team B +475',
    'Total after this hand: Team A 1,985, Team B 525',
  ]);
});

test("the partner's cards and a penalty have their own lines", async () => {
  const teamHand = buildTeamHand({ wentOut: 'out', mixedCanastas: 1, partnerHandPoints: 35 });
  await openDetails(1, { hands: [[teamHand, buildTeamHand({ adjustmentPoints: -500 })]] });

  expect(getAccessibleNames(/^(Partner|Penalties)/)).toEqual([
    'Partner’s cards: Team A −35, Team B 0',
    'Penalties and bonuses: Team A 0, Team B −500',
  ]);
});

test.each([
  [1, 'Ann dealt · both teams needed 50 to open'],
  [2, 'Cara dealt · Team A needed 90 to open, Team B 50'],
])('hand %d shows the dealer and the minimums that applied', async (handNumber, expectedText) => {
  await openDetails(handNumber, { hands: [REFERENCE_HAND, REFERENCE_HAND] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('negative red threes are explained', async () => {
  await openDetails(1, { hands: [[buildTeamHand({ redThrees: 4, melded: false }), buildTeamHand()]] });

  expect(getRows()[0]).toBe(
    'Red threes: Team A −800, Team B 0. Threes count against a team that has not melded',
  );
});

test('Modern American lines that are negative or not counted are explained', async () => {
  const entries = [
    buildModernAmericanTeamHand({ mixedCanastas: 1, blackThrees: 2 }),
    buildModernAmericanTeamHand({ meldedPoints: 130 }),
  ];
  await openDetails(1, { rulesSnapshot: MODERN_AMERICAN_RULES, hands: [entries] });

  expect(getAccessibleNames(/^(Black threes|Melded points)/)).toEqual([
    "Black threes: Team A 0, Team B 0. Threes don't count with one canasta",
    'Melded points: Team A 0, Team B −130. Melds count against a team with no canasta',
  ]);
});

test('a special hand is itemized by its name', async () => {
  const entries = [buildModernAmericanTeamHand(), buildModernAmericanTeamHand({ specialHand: 'zipCode' })];
  await openDetails(1, { rulesSnapshot: MODERN_AMERICAN_RULES, hands: [entries] });

  expect(getRows()[0]).toBe('Zip code: Team A 0, Team B 2,500');
});

test('Done returns to the scoreboard', async () => {
  await openDetails(1, { hands: [REFERENCE_HAND] });

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Add hand' })).toBeOnTheScreen();
});
