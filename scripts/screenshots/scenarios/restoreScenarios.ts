import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { TFunction } from 'i18next';
import type { Game } from '../../../src/domain/game';
import type { AppDriver } from '../AppDriver';
import { ANY } from '../createNamePattern';
import type { Scenario } from '../Scenario';
import { openSetting } from './steps';

const FIXTURE_PATH = path.resolve(__dirname, '../../../test/fixtures/format1/backup.json');

// The fixture and the preview's datasets number their IDs alike, so the fixture's get another prefix.
const BACKUP_TEXT = readFileSync(FIXTURE_PATH, 'utf8').replaceAll('00000000-0000-', '22222222-0000-');

const REJECTED_FILES = [
  { name: 'empty', code: 'emptyFile', text: '' },
  { name: 'truncated', code: 'truncatedFile', text: BACKUP_TEXT.slice(0, 500) },
  { name: 'other-app', code: 'notABackup', text: '{}' },
  {
    name: 'newer-format',
    code: 'newerFormat',
    text: BACKUP_TEXT.replace('"formatVersion":1', '"formatVersion":2'),
  },
  { name: 'damaged', code: 'invalidContent', text: BACKUP_TEXT.replace('"target":5000', '"target":3') },
] as const;

async function pickBackup(app: AppDriver, t: TFunction, text = BACKUP_TEXT): Promise<void> {
  await openSetting(app, t, t('restore.title'));
  await app.pickFile(t('restore.chooseFile'), text);
}

/** Gives the active game and the first player new IDs, so that both collide with the stored ones. */
function createConflictingBackup(backupText: string): string {
  const { games, players } = JSON.parse(backupText) as { games: Game[]; players: { id: string }[] };
  const records = [...games.filter((game) => game.status === 'active'), ...players.slice(0, 1)];
  return records.reduce((text, { id }) => text.replaceAll(id, `1${id.slice(1)}`), backupText);
}

export const RESTORE_SCENARIOS: Scenario[] = [
  {
    name: 'restore-flow',
    options: { data: 'empty' },
    coverage: 'narrow',
    async run(app, t) {
      await openSetting(app, t, t('restore.title'));
      await app.captureScreen('restore-intro', t('restore.introTitle'));
      let buttonName: string = t('restore.chooseFile');
      for (const { name, code, text } of REJECTED_FILES) {
        await app.pickFile(buttonName, text);
        await app.captureScreen(`restore-rejected-${name}`, t(`restore.rejections.${code}.title`));
        buttonName = t('restore.chooseAnotherFile');
      }
      await app.pickFile(buttonName, BACKUP_TEXT);
      await app.captureScreen('restore-preview', t('restore.previewMessage'));
      await app.tapControl(t('restore.confirm'));
      await app.captureScreen('restore-done', t('restore.restoredTitle'));
      await app.tapControl(t('common.done'));
      await pickBackup(app, t);
      await app.captureScreen('restore-up-to-date', t('restore.upToDateTitle'));
    },
  },
  {
    name: 'restore-conflict',
    options: { data: 'tie' },
    coverage: 'narrow',
    async run(app, t) {
      await app.tapControl(t('tabs.settings'), 'tab');
      const download = await app.shareFile(t('backup.create') + ANY);
      await pickBackup(app, t, createConflictingBackup(readFileSync(await download.path(), 'utf8')));
      await app.captureScreen('restore-conflict', t('restore.chooseGame'));
      await app.captureScreenEnd('restore-conflict-end');
    },
  },
  ...(
    [
      ['restore-checking', 'historyHangs', 'restore.checking'],
      ['restore-rejected-unreadable', 'fileReadFails', 'restore.rejections.fileUnreadable.title'],
      ['restore-rejected-too-large', 'fileTooLarge', 'restore.rejections.fileTooLarge.title'],
    ] as const
  ).map(([name, fault, expectedTextKey]): Scenario => ({
    name,
    options: { data: 'history', fault },
    async run(app, t) {
      await pickBackup(app, t);
      await app.captureScreen(name, t(expectedTextKey));
    },
  })),
  ...(
    [
      ['restore-restoring', 'writeHangs', 'restore.restoring'],
      ['restore-interrupted', 'writeFails', 'restore.interruptedTitle'],
    ] as const
  ).map(([name, fault, expectedTextKey]): Scenario => ({
    name,
    options: { fault },
    async run(app, t) {
      await pickBackup(app, t);
      await app.tapControl(t('restore.confirm'));
      await app.captureScreen(name, t(expectedTextKey));
    },
  })),
];
