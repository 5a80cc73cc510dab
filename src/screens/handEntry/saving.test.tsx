import { screen } from '@testing-library/react-native';
import { buildEntries } from '../../../test/builders';
import { getLiveScores, openHandEntry, openScoreboard, saveHand } from '../../../test/handActions';
import { relaunchApp } from '../../../test/renderApp';
import { getErrorMessages, getHandRows, getTotals, getValueText } from '../../../test/screenQueries';
import { readStoredGames, suspendWrites } from '../../../test/storageHelpers';
import { doubleTapButton, increaseStepper, pressButton } from '../../../test/userActions';

const HAND = { teamA: { meldedPoints: 285 } };

test('a saved hand is on the scoreboard after a relaunch', async () => {
  const services = await openHandEntry(HAND);
  await saveHand();

  await relaunchApp(services);

  expect(getHandRows()).toEqual(['Hand 1: Team A +285, Team B 0']);
});

test('the next hand starts empty', async () => {
  await openHandEntry(HAND);
  await saveHand();

  await pressButton('Add hand');

  expect(screen.getByRole('heading', { name: 'Hand 2' })).toBeOnTheScreen();
  expect(getLiveScores()).toEqual(['0', '0']);
});

test('a double tap on Save stores one hand', async () => {
  const { storage } = await openHandEntry(HAND);
  const resumeWrites = suspendWrites(storage);

  await doubleTapButton('Save hand');
  await resumeWrites();

  expect(getHandRows()).toEqual(['Hand 1: Team A +285, Team B 0']);
});

describe('a failed write', () => {
  async function failSave() {
    const services = await openHandEntry(HAND);
    services.storage.failNextWrite();
    await pressButton('Save hand');
    return services;
  }

  test('is shown in the form, which keeps its values', async () => {
    await failSave();

    expect(getErrorMessages()).toEqual(["Couldn't save, try again"]);
    expect(getValueText('Team A, Melded points')).toBe('285');
  });

  test('leaves the scoreboard unchanged', async () => {
    await failSave();

    await pressButton('Cancel');

    expect(getTotals()).toEqual(['Team A: 0', 'Team B: 0']);
  });

  test('is followed by a retry that stores one hand', async () => {
    const { storage } = await failSave();

    await saveHand();

    expect(readStoredGames(storage)[0].hands).toHaveLength(1);
  });
});

describe('Delete', () => {
  test('removes the open hand and returns to the scoreboard', async () => {
    await openScoreboard({ hands: [buildEntries(100), buildEntries(200)] });
    await pressButton(/^Hand 2:/);

    await pressButton('Delete hand');

    expect(getHandRows()).toEqual(['Hand 1: Team A +100, Team B 0']);
  });

  test('asks one question for a hand with changes', async () => {
    const { dialogs } = await openScoreboard({ hands: [buildEntries(100)] });
    await pressButton(/^Hand 1:/);
    await increaseStepper('Team A, Mixed canastas');

    await pressButton('Delete hand');

    expect(dialogs.confirmations).toMatchObject([{ title: 'Delete hand 1?' }]);
  });

  test('is not offered for a new hand', async () => {
    await openHandEntry();

    expect(screen.queryByRole('button', { name: 'Delete hand' })).toBeNull();
  });
});

describe('a new hand with nothing entered', () => {
  test('is not saved when the question is declined', async () => {
    const { dialogs, storage } = await openHandEntry();
    dialogs.answerNextConfirmation(false);

    await pressButton('Save hand');

    expect(readStoredGames(storage)[0].hands).toEqual([]);
  });

  test('is saved when the question is confirmed', async () => {
    await openHandEntry();

    await saveHand();

    expect(getHandRows()).toEqual(['Hand 1: Team A 0, Team B 0']);
  });
});
