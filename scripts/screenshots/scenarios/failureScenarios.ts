import type { Scenario } from '../Scenario';
import { createTeamSteps, openLeaderboard, openNewestGame, openSetting } from './steps';

export const FAILURE_SCENARIOS: Scenario[] = [
  {
    name: 'launch-read-failed',
    options: { fault: 'readFails' },
    run: (app, t) => app.captureScreen('launch-read-failed', t('launch.readFailedTitle')),
  },
  {
    name: 'launch-newer-format',
    options: { fault: 'newerFormat' },
    run: (app, t) => app.captureScreen('launch-newer-format', t('launch.newerFormatTitle')),
  },
  {
    name: 'launch-unreadable-profile',
    options: { fault: 'unreadableProfile' },
    coverage: 'narrow',
    async run(app, t) {
      await app.captureScreen('launch-unreadable-profile', t('launch.profileUnreadableTitle'));
      await app.tapControl(t('launch.startOver'));
      await app.captureScreen('start-over-dialog', t('launch.startOverMessage'));
    },
  },
  {
    name: 'failure-crash',
    options: { data: 'tie', fault: 'crash' },
    expectedError: /Injected fault/,
    run: (app, t) => app.captureScreen('crash', t('crash.title')),
  },
  {
    name: 'failure-unreadable-game',
    options: { data: 'history', fault: 'unreadableGame' },
    async run(app, t) {
      await app.tapControl(t('tabs.history'), 'tab');
      await app.captureScreen('history-unreadable-game', t('launch.unreadableGames', { count: 1 }));
      await openSetting(app, t, t('backup.create'));
      await app.captureScreen('backup-incomplete-dialog', t('backup.gamesLeftOut', { count: 1 }));
    },
  },
  {
    name: 'failure-save',
    options: { data: 'tie', fault: 'writeFails' },
    async run(app, t) {
      await app.tapControl(t('tabs.players'), 'tab');
      await app.fillText(t('players.nameLabel'), 'Ann');
      await app.tapControl(t('players.add'));
      await app.captureScreen('players-save-failed', t('errors.writeFailed'));
      await app.tapControl(t('tabs.play'), 'tab');
      await app.tapControl(t('scoreboard.addHand'));
      await createTeamSteps(app, t, 'Aces').enterPoints('meldedPoints', 95);
      await app.captureScreen('hand-entry-draft-failed', t('handEntry.draftNotStored'));
      await app.tapControl(t('handEntry.save'));
      await app.captureScreen('hand-entry-save-failed', t('errors.writeFailed'));
    },
  },
  ...(
    [
      ['loading', 'historyHangs', 'common.loadingGames'],
      ['failed', 'historyFails', 'errors.gamesNotLoaded'],
    ] as const
  ).map(([state, fault, expectedTextKey]): Scenario => ({
    name: `failure-history-${state}`,
    options: { data: 'history', pro: '1', fault },
    async run(app, t) {
      await app.tapControl(t('tabs.history'), 'tab');
      await app.captureScreen(`history-${state}`, t(expectedTextKey));
      await openLeaderboard(app, t);
      await app.captureScreen(`leaderboard-${state}`, t(expectedTextKey));
    },
  })),
  ...(
    [
      ['drawing', 'fontReadHangs', 'sharePreview.drawing'],
      ['draw-failed', 'fontReadFails', 'sharePreview.drawFailed'],
    ] as const
  ).map(([state, fault, expectedTextKey]): Scenario => ({
    name: `failure-share-${state}`,
    options: { data: 'history', fault },
    async run(app, t) {
      await openNewestGame(app, t);
      await app.tapControl(t('common.share'));
      await app.captureScreen(`share-preview-${state}`, t(expectedTextKey));
    },
  })),
  {
    name: 'failure-share-sheet',
    options: { data: 'history', fault: 'shareFails' },
    async run(app, t) {
      await openSetting(app, t, t('backup.create'));
      await app.captureScreen('backup-failed-dialog', t('backup.failed'));
      await app.tapDialogButton(t('common.ok'));
      await openNewestGame(app, t);
      await app.tapControl(t('common.share'));
      await app.waitForText(t('sharePreview.removeWatermark'));
      await app.tapControl(t('common.share'));
      await app.captureScreen('share-preview-share-failed', t('sharePreview.shareFailed'));
    },
  },
];
