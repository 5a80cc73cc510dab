import { createHandDraft } from '../../src/domain/handDraft';
import { isDraftKey } from '../../src/storage/keys';
import { DRAFT_DEBOUNCE_MS } from '../../src/store/createDraftWriter';
import { buildEntries, buildGame, buildModernAmericanTeamHand } from '../builders';
import {
  buildNewestGames,
  createSeededStorage,
  launchStoreOnStorage,
  launchStore,
  relaunchStore,
} from './launchStore';

const GAME = buildGame({ hands: [buildEntries(100)] });
const DRAFT = { ...createHandDraft(GAME, 'new'), entries: buildEntries(95) };

const getDraft = (store) => store.getState().draftsByGameId['game-1'];
const hasStoredDraft = (store) => store.storage.values.has('v1/draft/game-1');

function typePoints(store, points) {
  store.actions.updateDraft('game-1', (draft) => ({ ...draft, entries: buildEntries(points) }));
}

async function launchWithOpenDraft() {
  const store = await launchStore({ games: [GAME] });
  store.actions.openDraft('game-1', null);
  return store;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts the draft of an existing hand from its entries', async () => {
  const store = await launchStore({ games: [GAME] });

  store.actions.openDraft('game-1', 'hand-1');

  expect(getDraft(store).entries[0].meldedPoints).toBe(100);
});

test('keeps the draft of a new hand when a new hand is opened again', async () => {
  const store = await launchStore({ games: [GAME], drafts: [DRAFT] });

  store.actions.openDraft('game-1', null);

  expect(getDraft(store)).toEqual(DRAFT);
});

test('replaces the draft when another hand is opened', async () => {
  const store = await launchStore({ games: [GAME], drafts: [DRAFT] });

  store.actions.openDraft('game-1', 'hand-1');

  expect(getDraft(store).handId).toBe('hand-1');
});

test('ignores an update without a draft', async () => {
  const store = await launchStore({ games: [GAME] });

  typePoints(store, 5);

  expect(store.getState().draftsByGameId).toEqual({});
});

test('does not write an unchanged draft', async () => {
  const store = await launchWithOpenDraft();

  await store.actions.flushDrafts();

  expect(store.storage.counters.writeCount).toBe(0);
});

test('writes once after a series of key presses', async () => {
  const store = await launchWithOpenDraft();

  for (const points of [2, 28, 285]) {
    await jest.advanceTimersByTimeAsync(DRAFT_DEBOUNCE_MS - 1);
    typePoints(store, points);
  }
  await jest.advanceTimersByTimeAsync(DRAFT_DEBOUNCE_MS);

  expect(store.storage.counters.writeCount).toBe(1);
});

test('brings back a half-entered hand after a relaunch', async () => {
  const store = await launchWithOpenDraft();
  typePoints(store, 28);

  await store.actions.flushDrafts();

  expect(getDraft(await relaunchStore(store)).entries[0].meldedPoints).toBe(28);
});

test('has the draft of an old game at the first render', async () => {
  const storage = createSeededStorage({ games: [GAME, ...buildNewestGames()], drafts: [DRAFT] });

  expect(getDraft(await launchStoreOnStorage(storage))).toEqual(DRAFT);
});

test.each([
  ['discarding it', (actions) => actions.discardDraft('game-1')],
  ['saving it', (actions) => actions.saveHand(DRAFT)],
  ['reverting its changes', (actions) => actions.updateDraft('game-1', () => createHandDraft(GAME, 'new'))],
  ['deleting a hand', (actions) => actions.deleteHand('game-1', 'hand-1')],
  ['abandoning the game', (actions) => actions.abandonGame('game-1')],
  ['deleting the game', (actions) => actions.deleteGame('game-1')],
])('removes the stored draft after %s', async (_, runAction) => {
  const store = await launchStore({ games: [GAME], drafts: [DRAFT] });

  await runAction(store.actions);
  await jest.advanceTimersByTimeAsync(DRAFT_DEBOUNCE_MS);

  expect(hasStoredDraft(store)).toBe(false);
});

test('keeps the draft when saving fails', async () => {
  const store = await launchStore({ games: [GAME], drafts: [DRAFT] });
  store.storage.failNextWrite();

  await store.actions.saveHand(DRAFT);

  expect(getDraft(store)).toEqual(DRAFT);
});

test('drops a draft that outlived its save', async () => {
  const store = await launchStore({ games: [GAME], drafts: [DRAFT] });
  store.storage.failWrites(isDraftKey);
  await store.actions.saveHand(DRAFT);

  const relaunched = await relaunchStore(store);

  expect(getDraft(relaunched)).toBeUndefined();
  expect(hasStoredDraft(relaunched)).toBe(false);
});

test.each([
  ['missing entries', { entries: undefined }],
  [
    'entries of the other variant',
    { entries: [buildModernAmericanTeamHand(), buildModernAmericanTeamHand()] },
  ],
  ['malformed card counts', { cardCounts: [{ meldedPoints: 3 }, {}] }],
])('ignores a stored draft with %s', async (_, changes) => {
  const store = await launchStore({ games: [GAME], drafts: [{ ...DRAFT, ...changes }] });

  expect(store.getState()).toMatchObject({ launchStatus: 'ready' });
  expect(getDraft(store)).toBeUndefined();
});

test('records a failed debounced write', async () => {
  const store = await launchWithOpenDraft();
  store.storage.failWrites();

  typePoints(store, 28);
  await jest.advanceTimersByTimeAsync(DRAFT_DEBOUNCE_MS);

  expect(store.getState().hasDraftWriteFailed).toBe(true);
});

test('repeats a failed write at the next flush', async () => {
  const store = await launchWithOpenDraft();
  typePoints(store, 28);
  store.storage.failNextWrite(isDraftKey);
  await store.actions.flushDrafts();

  await store.actions.flushDrafts();

  expect(hasStoredDraft(store)).toBe(true);
  expect(store.getState().hasDraftWriteFailed).toBe(false);
});
