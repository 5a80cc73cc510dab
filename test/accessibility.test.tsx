import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { MODERN_AMERICAN_RULES } from '../src/domain/modernAmerican/modernAmericanRules';
import { buildEntries, buildFinishedGame, buildGame, buildProfile } from './builders';
import { openHandEntry } from './handActions';
import { renderApp } from './renderApp';
import { getAccessibleName, getValueText } from './screenQueries';
import { openTab, pressButton } from './userActions';

const FINISHED = { games: [buildFinishedGame()] };
const PRO = { ...FINISHED, profile: buildProfile({ settings: { proUnlocked: true } }) };
const ACTIVE = { games: [buildGame({ hands: [buildEntries(285)] })] };
const MODERN_AMERICAN = { games: [buildGame({ rulesSnapshot: MODERN_AMERICAN_RULES })] };

/** Each screen's stored data, its tab, and the buttons that lead to it. */
const SCREENS = [
  ['Play without players', undefined, 'Play', []],
  ['Play without a game', FINISHED, 'Play', []],
  ['New Game', FINISHED, 'Play', ['New game', /^First dealer/, 'Continue from paper']],
  ['the scoreboard', ACTIVE, 'Play', []],
  ["the scoreboard's menu", ACTIVE, 'Play', ['Menu']],
  ['the table view', ACTIVE, 'Play', ['Table view']],
  ['the hand details', ACTIVE, 'Play', ['Details of hand 1']],
  ['the scoring guide', ACTIVE, 'Play', ['Menu', 'Scoring guide']],
  ['Hand Entry', ACTIVE, 'Play', [/^Hand 1:/, 'Team A, Melded points']],
  ['the Card Counter', ACTIVE, 'Play', ['Add hand', 'Count cards: Team A, Melded points']],
  ['penalties and bonuses', ACTIVE, 'Play', ['Add hand', 'Menu', 'Penalties and bonuses']],
  ['Modern American Hand Entry', MODERN_AMERICAN, 'Play', ['Add hand']],
  ['special canastas', MODERN_AMERICAN, 'Play', ['Add hand', 'Special canastas']],
  ['special penalties', MODERN_AMERICAN, 'Play', ['Add hand', 'Penalties']],
  ['special hands', MODERN_AMERICAN, 'Play', ['Add hand', 'Special hand']],
  ['the winner screen', FINISHED, 'Play', [/Winner: /]],
  ['the share preview', FINISHED, 'Play', [/Winner: /, 'Share']],
  ['History', FINISHED, 'History', []],
  ['a game in History', FINISHED, 'History', [/Winner: /]],
  ['Players', PRO, 'Players', []],
  ["a player's details", PRO, 'Players', [/^Ann/]],
  ["a player's name", PRO, 'Players', [/^Ann/, /^Rename/]],
  ['the groups', PRO, 'Players', [/^Switch group/]],
  ["a group's name", PRO, 'Players', [/^Switch group/, 'New group']],
  ['Settings', FINISHED, 'Settings', []],
  ['the languages', FINISHED, 'Settings', [/^Language/]],
  ['the house rules', PRO, 'Settings', [/^House rules/]],
  ['Restore', FINISHED, 'Settings', [/^Restore a backup/]],
  ['the Pro screen', FINISHED, 'Players', [/^Switch group/, 'New group with Pro']],
];

/** Finds controls by their handlers, because a query by role would miss one that lacks a role. */
function listControls() {
  return screen.root
    .queryAll(({ props }) => Boolean(props.onClick ?? props.onChange ?? props.onChangeText))
    .filter((control) => !isHiddenFromAccessibility(control));
}

function describeControl(control) {
  const implicitRole = control.type === 'TextInput' ? 'textbox' : undefined;
  return {
    role: control.props.role ?? control.props.accessibilityRole ?? implicitRole,
    name: getAccessibleName(control),
  };
}

function performAction(element, actionName) {
  expect(element.props.accessibilityActions).toContainEqual(expect.objectContaining({ name: actionName }));
  return fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

test.each(SCREENS)(
  'every control of %s has a role and a name',
  async (_screenName, storedData, tab, buttonNames) => {
    await renderApp(storedData);
    await openTab(tab);
    for (const name of buttonNames) await pressButton(name);

    const controls = listControls().map(describeControl);

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
  },
);

describe('a stepper', () => {
  test.each([
    ['increment', 1, '2'],
    ['decrement', 1, '0'],
    ['increment', 8, '8'],
    ['decrement', 0, '0'],
  ])('answers the action %s at %d with %s', async (actionName, mixedCanastas, expectedText) => {
    await openHandEntry({ teamB: { mixedCanastas } });

    await performAction(screen.getByRole('adjustable', { name: 'Team B, Mixed canastas' }), actionName);

    expect(getValueText('Team B, Mixed canastas')).toBe(expectedText);
  });

  test('of the Card Counter is adjustable', async () => {
    await openHandEntry();
    await pressButton('Count cards: Team A, Melded points');

    await performAction(screen.getByRole('adjustable', { name: 'Team A, Jokers' }), 'increment');

    expect(getValueText('Team A, Jokers')).toBe('1');
  });
});

test("a hand row's long press is available as an action", async () => {
  await renderApp(ACTIVE);

  await performAction(screen.getByRole('button', { name: /^Hand 1:/ }), 'delete');

  expect(await screen.findByText('No hands yet')).toBeOnTheScreen();
});
