import { screen } from '@testing-library/react-native';
import { MODERN_AMERICAN_RULES } from '../../src/domain/modernAmerican/modernAmericanRules';
import { getLiveScores, openModernAmericanHandEntry, openScoreboard, saveHand } from '../handActions';
import { getHandRows, getAccessibleNames } from '../screenQueries';
import { increaseStepper, pressButton } from '../userActions';

test('the form offers neither a concealed going-out nor the Melded switch', async () => {
  await openModernAmericanHandEntry();

  expect(getAccessibleNames(/^Team A, Going out: /)).toEqual([
    'Team A, Going out: No',
    'Team A, Going out: Out',
  ]);
  expect(screen.queryByLabelText('Team A, Melded')).toBeNull();
});

test.each([
  [0, '−450', ['Threes count against a team with no canasta', 'Melds count against a team with no canasta']],
  [1, '+450', ["Threes don't count with one canasta"]],
  [2, '+1,050', []],
])(
  'two threes and 150 melded with %d canastas score %s',
  async (mixedCanastas, expectedScore, expectedReasons) => {
    await openModernAmericanHandEntry({ teamA: { mixedCanastas, redThrees: 2, meldedPoints: 150 } });

    expect(getLiveScores()).toEqual([expectedScore, '0']);
    expect(screen.queryAllByText(/^(Threes|Melds) /).map((note) => note.children[0])).toEqual(
      expectedReasons,
    );
  },
);

test('the team that went out may have cards left in hand', async () => {
  await openModernAmericanHandEntry({ teamA: { wentOut: 'out', mixedCanastas: 2, inHandPoints: 40 } });

  await saveHand();

  expect(getHandRows()).toEqual(['Hand 1: Team A +660, Team B 0']);
});

test('the Card Counter values a three in hand at 5', async () => {
  await openModernAmericanHandEntry();
  await pressButton('Count cards: Team A, Left in hand');

  await increaseStepper('Team A, 3s');
  await pressButton('Use 5');

  expect(getLiveScores()).toEqual(['−5', '0']);
});

test('the scoreboard shows the minimums of Modern American', async () => {
  await openScoreboard({ rulesSnapshot: MODERN_AMERICAN_RULES, startingTotals: [2995, 3000] });

  expect(getAccessibleNames(/opens with/)).toEqual(['Team A opens with 125', 'Team B opens with 155']);
});
