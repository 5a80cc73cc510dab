import { screen } from '@testing-library/react-native';
import {
  buildFinishedGame,
  buildGame,
  buildGroup,
  buildProfile,
  type StoredData,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';
import { CLASSIC_RULES } from '../../domain/classic/classicRules';
import { MODERN_AMERICAN_RULES } from '../../domain/modernAmerican/modernAmericanRules';
import type { RuleSet } from '../../domain/ruleSet';

async function openGuide(storedData: StoredData) {
  await renderApp(storedData);
  await openTab('Settings');
  await pressButton('Scoring guide');
}

function openGuideOfGame(rulesSnapshot: RuleSet) {
  return openGuide({ games: [buildGame({ rulesSnapshot })] });
}

function buildModernAmericanProfile(proUnlocked: boolean) {
  return buildProfile({ groups: [buildGroup({ rules: MODERN_AMERICAN_RULES })], settings: { proUnlocked } });
}

describe('source of the rules', () => {
  test("prefers the active game's rules to the group's", async () => {
    const game = buildGame({ rulesSnapshot: { ...CLASSIC_RULES, target: 3500 } });

    await openGuide({ profile: buildModernAmericanProfile(true), games: [game] });

    expect(screen.getByText('Classic with house rules')).toBeOnTheScreen();
    expect(screen.getByText('3,500')).toBeOnTheScreen();
  });

  test('describes the finished game that it is opened from', async () => {
    const finishedGame = buildFinishedGame({ rulesSnapshot: { ...CLASSIC_RULES, goOut: 250 } });
    await renderApp({ games: [finishedGame] });
    await openTab('History');
    await pressButton(/Team A/);
    await pressButton('Menu');

    await pressButton('Scoring guide');

    expect(screen.getByLabelText('Going out, 250')).toBeOnTheScreen();
  });

  test("uses the group's rules without an active game", async () => {
    await openGuide({ profile: buildModernAmericanProfile(true) });

    expect(screen.getByLabelText('Total below 3,000, 125')).toBeOnTheScreen();
  });

  test('uses the default rules without Pro', async () => {
    await openGuide({ profile: buildModernAmericanProfile(false) });

    expect(screen.getByLabelText('0 to 1,495, 50')).toBeOnTheScreen();
  });
});

describe('Classic', () => {
  test.each([
    '1,500 to 2,995, 90',
    '3,000 or more, 120',
    'Natural canasta, 500, No wild cards',
    'All four red threes, 800',
    'Canastas needed to go out, 1',
    'Kings to 8s, 10',
    'Red three kept in hand, −500',
  ])('lists "%s"', async (row) => {
    await openGuideOfGame(CLASSIC_RULES);

    expect(screen.getByLabelText(row)).toBeOnTheScreen();
  });

  test.each([
    [0, 0],
    [1000, 1],
  ])('with a wild canasta bonus of %d has %d rows for it', async (wildCanastaBonus, rowCount) => {
    await openGuideOfGame({ ...CLASSIC_RULES, wildCanastaBonus });

    expect(screen.queryAllByLabelText(/^Wild canasta/)).toHaveLength(rowCount);
  });

  test('says when red threes need a canasta', async () => {
    await openGuideOfGame({ ...CLASSIC_RULES, redThreesRequireCanasta: true });

    expect(screen.getByText('Red threes count against a team with no canasta.')).toBeOnTheScreen();
  });
});

describe('Modern American', () => {
  test.each([
    'Wild canasta, 3,000, Only 2s',
    'Three of a color, 500',
    'Canastas: 1. Threes: Not counted. Melds: Plus.',
    'Incomplete sevens, −2,500',
    'Straight, 3,000, One of every rank and a joker',
  ])('lists "%s"', async (row) => {
    await openGuideOfGame(MODERN_AMERICAN_RULES);

    expect(screen.getByLabelText(row)).toBeOnTheScreen();
  });
});
