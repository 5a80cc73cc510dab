import { screen } from '@testing-library/react-native';
import { getLiveScores, openHandEntry, saveHand } from '../../../test/handActions';
import { getFieldErrors, getHandRows, getAccessibleNames } from '../../../test/screenQueries';
import { increaseStepper, pressButton } from '../../../test/userActions';
import { CLASSIC_RULES } from '../../domain/classic/classicRules';

function buildHouseRulesGame(ruleChanges) {
  return { rulesSnapshot: { ...CLASSIC_RULES, ...ruleChanges } };
}

test('minimums.belowZero applies to a negative total', async () => {
  const game = buildHouseRulesGame({ minimums: { ...CLASSIC_RULES.minimums, belowZero: 15 } });
  await openHandEntry({ game, teamA: { inHandPoints: 5 } });

  await saveHand();

  expect(getAccessibleNames(/opens with/)).toEqual(['Team A opens with 15', 'Team B opens with 50']);
});

test('canastasToGoOut = 2 rejects going out with one canasta', async () => {
  const game = buildHouseRulesGame({ canastasToGoOut: 2 });
  await openHandEntry({ game, teamA: { wentOut: 'out', mixedCanastas: 1 } });

  await pressButton('Save hand');

  expect(getFieldErrors()).toEqual([['Going out', 'Going out needs 2 canastas']]);
});

test('redThreesRequireCanasta subtracts the red threes of a team without a canasta and says why', async () => {
  await openHandEntry({
    game: buildHouseRulesGame({ redThreesRequireCanasta: true }),
    teamA: { redThrees: 2 },
    teamB: { redThrees: 1, mixedCanastas: 1 },
  });

  expect(getLiveScores()).toEqual(['−200', '+400']);
  expect(screen.getByText('Threes count against a team with no canasta')).toBeOnTheScreen();
});

test('wildCanastaBonus = 0 hides the wild canasta stepper', async () => {
  await openHandEntry();

  expect(getAccessibleNames(/^Team A, \w+ canastas$/)).toEqual([
    'Team A, Natural canastas',
    'Team A, Mixed canastas',
  ]);
});

test('a wild canasta scores wildCanastaBonus and allows going out', async () => {
  await openHandEntry({ game: buildHouseRulesGame({ wildCanastaBonus: 1000 }), teamA: { wentOut: 'out' } });

  await increaseStepper('Team A, Wild canastas');
  await saveHand();

  expect(getHandRows()).toEqual(['Hand 1: Team A +1,100, Team B 0']);
});

test.each([
  ['Left in hand', 'Use 100'],
  ['Partner’s cards', 'Use 100'],
  ['Melded points', 'Use 5'],
])('with blackThreeInHandPoints = 100, a black three in "%s" offers "%s"', async (field, expectedName) => {
  const game = buildHouseRulesGame({ blackThreeInHandPoints: 100 });
  await openHandEntry({ game, teamA: { wentOut: 'out' } });
  await pressButton(`Count cards: Team A, ${field}`);

  await increaseStepper('Team A, Black 3s');

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});
