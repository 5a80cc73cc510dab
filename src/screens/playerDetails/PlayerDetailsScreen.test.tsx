import { screen, waitFor } from '@testing-library/react-native';
import { buildFinishedGame, buildGame, buildPlayer, buildProfile } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';
import { MODERN_AMERICAN_RULES } from '../../domain/modernAmerican/modernAmericanRules';
import { getGameKey } from '../../storage/keys';

const PRO_PROFILE = buildProfile({ settings: { proUnlocked: true } });
const PROFILE_WITH_HIDDEN_ANN = buildProfile({ players: [buildPlayer({ hidden: true })] });
const WIN_THEN_LOSS = [
  buildFinishedGame(),
  buildFinishedGame({ id: 'game-2', startedAt: '2026-03-08T12:00:00.000Z', winnerTeamIndex: 1 }),
];

async function openAnnDetails(storedData = {}, services = createFakeServices()) {
  await renderApp(storedData, services);
  await openTab('Players');
  await pressButton('Ann');
  return services;
}

describe('statistics', () => {
  test.each([
    'Games: 2',
    'Wins: 1',
    'Win rate: 50%',
    'Canastas: 10',
    'Best streak: 1',
    'Best hand: 3,000',
    'Ben, Won 1 of 2 games',
    'Cara, Won 1 of 2 games',
  ])('include "%s"', async (expectedLabel) => {
    await openAnnDetails({ profile: PRO_PROFILE, games: WIN_THEN_LOSS });

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('list the recent results, newest first', async () => {
    await openAnnDetails({ profile: PRO_PROFILE, games: WIN_THEN_LOSS });

    const titles = await screen.findAllByText(/^(Won|Lost) .+ to /);

    expect(titles.map((title) => title.props.children)).toEqual(['Lost 0 to 6,000', 'Won 6,000 to 0']);
  });

  test('name the variant of each best hand when both were played', async () => {
    const game = buildFinishedGame({
      id: 'game-2',
      rulesSnapshot: MODERN_AMERICAN_RULES,
      winnerTeamIndex: 1,
    });
    await openAnnDetails({ profile: PRO_PROFILE, games: [buildFinishedGame(), game] });

    expect(await screen.findByLabelText('Best hand, Classic: 3,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best hand, Modern American: 0')).toBeOnTheScreen();
  });

  test('show a dash for a player without games', async () => {
    await openAnnDetails({ profile: PRO_PROFILE });

    expect(await screen.findByLabelText('Win rate: none yet')).toHaveTextContent(/^–/);
  });

  test('show no number without Pro', async () => {
    await openAnnDetails({ games: WIN_THEN_LOSS });

    expect(await screen.findByLabelText('Wins: shown with Pro')).toHaveTextContent('Wins');
  });

  test('appear after a purchase', async () => {
    await openAnnDetails({ games: WIN_THEN_LOSS });

    await pressButton('Unlock with Pro');
    await pressButton('Buy Pro · $4.99');

    expect(await screen.findByLabelText('Wins: 1')).toBeOnTheScreen();
  });
});

describe('hiding', () => {
  test('moves the player to the hidden section', async () => {
    await openAnnDetails();

    await pressButton('Hide');
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Hidden players' })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openAnnDetails({ profile: PROFILE_WITH_HIDDEN_ANN });

    await pressButton('Unhide');

    expect(await screen.findByRole('button', { name: 'Hide' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes a player without games and returns to the list', async () => {
    await openAnnDetails();

    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: '3 players' })).toBeOnTheScreen();
  });

  test('keeps the player when it is cancelled', async () => {
    const { dialogs } = await openAnnDetails();
    dialogs.answerNextConfirmation(false);

    await pressButton('Delete');

    await waitFor(() => expect(dialogs.confirmations).toMatchObject([{ title: 'Delete Ann?' }]));
    expect(screen.getByRole('heading', { name: 'Ann' })).toBeOnTheScreen();
  });

  test('offers to hide a player who has games', async () => {
    const { dialogs } = await openAnnDetails({ games: [buildFinishedGame()] });

    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Unhide' })).toBeOnTheScreen();
    expect(dialogs.confirmations).toMatchObject([{ title: "Ann can't be deleted", confirmLabel: 'Hide' }]);
  });

  test('offers to hide a player when a game of the group is unreadable', async () => {
    const services = createFakeServices();
    services.storage.values.set(getGameKey(buildGame()), '{');
    await openAnnDetails({}, services);

    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Unhide' })).toBeOnTheScreen();
  });

  test('explains why a hidden player with games stays', async () => {
    const { dialogs } = await openAnnDetails({
      profile: PROFILE_WITH_HIDDEN_ANN,
      games: [buildFinishedGame()],
    });

    await pressButton('Delete');

    await waitFor(() => expect(dialogs.messages).toMatchObject([{ title: "Ann can't be deleted" }]));
  });
});

test.each(['Hide', 'Delete'])('%s reports a failed write', async (buttonName) => {
  const { dialogs, storage } = await openAnnDetails();
  storage.failNextWrite();

  await pressButton(buttonName);

  await waitFor(() => expect(dialogs.messages).toMatchObject([{ title: "Couldn't save, try again" }]));
  expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
});
