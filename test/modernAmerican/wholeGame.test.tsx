import { screen } from '@testing-library/react-native';
import { MODERN_AMERICAN_RULES } from '../../src/domain/modernAmerican/modernAmericanRules';
import { buildGroup, buildProfile } from '../builders';
import { saveHand } from '../handActions';
import { relaunchApp } from '../renderApp';
import { getAccessibleNames, getTotals } from '../screenQueries';
import { openNewGame, startGame } from '../newGameActions';
import { enterNumber, increaseStepper, openTab, pressButton, pressRadio } from '../userActions';

async function enterOrdinaryHand() {
  await pressRadio('Team A, Going out: Out');
  await increaseStepper('Team A, Natural canastas', 2);
  await pressRadio('Team A, Red threes: 2');
  await pressRadio('Team B, Black threes: 1');
  await enterNumber('Team A, Melded points', '300');
  await enterNumber('Next', '130');
  await enterNumber('Next', '20');
}

async function enterSpecialMelds() {
  await pressButton('Special canastas');
  await pressRadio('Team A, Canasta of sevens: Yes');
  await pressButton('Done');
  await pressButton('Penalties');
  await pressRadio('Team B, Incomplete aces: Yes');
  await pressButton('Done');
  await increaseStepper('Team A, Mixed canastas');
  await enterNumber('Team A, Melded points', '700');
}

async function enterSpecialHand() {
  await pressButton('Special hand');
  await pressRadio(/^Triples/);
}

async function playHand(enterHand) {
  await pressButton('Add hand');
  await enterHand();
  await saveHand();
}

test('a game runs from New Game, across a relaunch, to a win at 8,500 and into History', async () => {
  const groups = [buildGroup({ rules: MODERN_AMERICAN_RULES })];
  const services = await openNewGame({ profile: buildProfile({ groups, settings: { proUnlocked: true } }) });
  expect(screen.getByRole('button', { name: 'Target, Modern American, 8,500' })).toBeOnTheScreen();
  await startGame();

  await playHand(enterOrdinaryHand);
  expect(getTotals()).toEqual(['Team A: 1,680', 'Team B: −230']);

  await playHand(enterSpecialMelds);
  await relaunchApp(services);
  expect(getTotals()).toEqual(['Team A: 5,180', 'Team B: −2,730']);
  expect(getAccessibleNames(/opens with/)).toEqual(['Team A opens with 180', 'Team B opens with 125']);

  await playHand(enterSpecialHand);
  expect(screen.getByRole('heading', { name: 'Winner: Team A' })).toBeOnTheScreen();

  await openTab('History');
  expect(getAccessibleNames(/Winner: /)).toEqual([
    'Mar 14, 2026, Team A: 8,680, Team B: −2,730, Winner: Team A, Modern American',
  ]);
});
