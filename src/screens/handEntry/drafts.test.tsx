import { act, screen } from '@testing-library/react-native';
import { buildEntries } from '../../../test/builders';
import { getLiveScores, openScoreboard, saveHand } from '../../../test/handActions';
import { relaunchApp } from '../../../test/renderApp';
import { getErrorMessages, getHandRows } from '../../../test/screenQueries';
import { moveAppToBackground } from '../../../test/systemEvents';
import { enterNumber, pressButton } from '../../../test/userActions';
import { isDraftKey } from '../../storage/keys';
import { DRAFT_DEBOUNCE_MS } from '../../store/createDraftWriter';

// A draft reaches the storage only when a test advances the timers or moves the app to the background.

async function typeNewHand() {
  const services = await openScoreboard();
  await pressButton('Add hand');
  await enterNumber('Team A, Melded points', '285');
  return services;
}

async function typeCorrection() {
  const services = await openScoreboard({ hands: [buildEntries(100)] });
  await pressButton(/^Hand 1:/);
  await enterNumber('Team A, Melded points', '285');
  return services;
}

function advancePastDebounce() {
  return act(() => jest.advanceTimersByTimeAsync(DRAFT_DEBOUNCE_MS));
}

describe('leaving', () => {
  test('asks nothing without changes', async () => {
    const { dialogs } = await openScoreboard({ hands: [buildEntries(100)] });
    await pressButton(/^Hand 1:/);

    await pressButton('Cancel');

    expect(getHandRows()).toHaveLength(1);
    expect(dialogs.confirmations).toEqual([]);
  });

  test('keeps the form when the user declines to discard it', async () => {
    const { dialogs } = await typeNewHand();
    dialogs.answerNextConfirmation(false);

    await pressButton('Cancel');

    expect(dialogs.confirmations).toMatchObject([{ title: 'Discard this hand?' }]);
    expect(getLiveScores()).toEqual(['+285', '0']);
  });

  test('discards a new hand after a confirmation', async () => {
    await typeNewHand();

    await pressButton('Cancel');
    await pressButton('Add hand');

    expect(getLiveScores()).toEqual(['0', '0']);
  });

  test('discards a correction after a confirmation', async () => {
    const { dialogs } = await typeCorrection();

    await pressButton('Cancel');

    expect(dialogs.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(getHandRows()).toEqual(['Hand 1: Team A +100, Team B 0']);
  });
});

describe('after a relaunch', () => {
  test('a half-entered hand is open again', async () => {
    const services = await typeNewHand();
    await advancePastDebounce();

    await relaunchApp(services);

    expect(getLiveScores()).toEqual(['+285', '0']);
  });

  test('the keys typed just before the app went to the background are there', async () => {
    const services = await typeNewHand();
    await moveAppToBackground();

    await relaunchApp(services);

    expect(getLiveScores()).toEqual(['+285', '0']);
  });

  test('a half-entered correction replaces its hand', async () => {
    const services = await typeCorrection();
    await advancePastDebounce();
    await relaunchApp(services);

    await saveHand();

    expect(getHandRows()).toEqual(['Hand 1: Team A +285, Team B 0']);
  });

  test('a discarded hand stays discarded', async () => {
    const services = await typeNewHand();
    await advancePastDebounce();
    await pressButton('Cancel');

    await relaunchApp(services);

    expect(screen.getByText('No hands yet')).toBeOnTheScreen();
  });

  test('a draft that outlived its save is not open again', async () => {
    const services = await typeNewHand();
    await advancePastDebounce();
    services.storage.failWrites(isDraftKey);
    await saveHand();

    await relaunchApp(services);

    expect(getHandRows()).toEqual(['Hand 1: Team A +285, Team B 0']);
  });
});

test('a draft that cannot be stored is reported in the form', async () => {
  const { storage } = await typeNewHand();
  storage.failWrites(isDraftKey);

  await advancePastDebounce();

  expect(getErrorMessages()).toEqual([
    "Couldn't keep a safety copy of this hand. Save it before you leave the app.",
  ]);
});
