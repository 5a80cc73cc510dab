import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { calculateTotals } from '../../src/domain/gameTotals';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { backUpStore, restoreBackupText, selectRecords } from './backupHelpers';
import { launchStoreAndLoadGames, launchEmptyStore } from './launchStore';

// The fixtures stand for data on users' phones. They never change: a new format gets new fixtures.
function readFixture(name) {
  return readFileSync(join(__dirname, '../fixtures/format1', name), 'utf8');
}

function launchStoredFixture() {
  const entries = Object.entries(JSON.parse(readFixture('storage.json')));
  return launchStoreAndLoadGames(
    createFakeStorage(new Map(entries.map(([key, value]) => [key, JSON.stringify(value)]))),
  );
}

test('opens the stored games of both variants', async () => {
  const { games } = selectRecords(await launchStoredFixture());

  expect(games.map((game) => [game.rulesSnapshot.variant, game.status, calculateTotals(game)])).toEqual([
    ['classic', 'abandoned', [60, 90]],
    ['classic', 'finished', [5255, 35]],
    ['modernAmerican', 'active', [6010, -1650]],
  ]);
});

test('opens the stored profile', async () => {
  const { profile } = (await launchStoredFixture()).getState();

  expect(profile).toMatchObject({
    settings: { language: 'de', proUnlocked: true },
    groups: [{ name: 'Friday Club' }, { name: 'Family' }],
  });
});

test('opens the stored draft', async () => {
  const { draftsByGameId } = (await launchStoredFixture()).getState();

  expect(Object.values(draftsByGameId)).toMatchObject([
    { entries: [{ meldedPoints: 120 }, { meldedPoints: 0 }] },
  ]);
});

test('restores the backup to the records of the stored data', async () => {
  const store = await launchEmptyStore();

  await restoreBackupText(store, readFixture('backup.json'));

  expect(selectRecords(store)).toEqual(selectRecords(await launchStoredFixture()));
});

test('still writes backups in format 1', async () => {
  const text = await backUpStore(await launchStoredFixture());

  expect(JSON.parse(text)).toEqual({
    ...JSON.parse(readFixture('backup.json')),
    createdAt: expect.any(String),
  });
});
