import { ANY } from '../createNamePattern';
import type { Scenario } from '../Scenario';
import { getHandRowName, getScorecardName } from './names';
import { openNewestGame, typeDigits } from './steps';

export const GAME_SCENARIOS: Scenario[] = [
  {
    name: 'game-scoreboard',
    options: { data: 'sample' },
    coverage: 'narrow',
    async run(app, t) {
      await app.longPress(getHandRowName(t, 3));
      await app.capture('delete-hand-dialog', t('scoreboard.deleteHandMessage'));
      await app.tapDialogButton(t('common.delete'));
      await app.capture('undo-after-delete', t('undo.deleted', { number: 3 }));
      await app.tap(t('common.menu'));
      await app.capture('scoreboard-menu', t('undo.menuItem'));
      await app.tap(t('scoreboard.abandon'));
      await app.capture('abandon-dialog', t('scoreboard.abandonMessage'));
      await app.tapDialogButton(t('common.cancel'));
      await app.tapEach(t('scoreboard.tableView'), t('scoreboard.turnHalf'));
      await app.capture('table-view-turned', t('scoreboard.turnHalf'));
      await app.tapEach(t('common.close'), t('common.menu'), t('guide.title'));
      await app.capture('scoring-guide', t('guide.targetCaption'));
      await app.captureEnd('scoring-guide-end');
    },
  },
  {
    name: 'game-tie',
    options: { data: 'tie' },
    coverage: 'narrow',
    run: (app, t) => app.capture('scoreboard-tie', t('scoreboard.tied')),
  },
  {
    name: 'game-setup',
    options: { data: 'players' },
    coverage: 'narrow',
    async run(app, t) {
      await app.capture('play-home-no-games', t('play.readyTitle'));
      await app.tap(t('tabs.history'), 'tab');
      await app.capture('history-empty', t('history.emptyTitle'));
      await app.tapEach(t('history.goToPlay'), t('play.newGame'));
      await app.capture('new-game-empty', t('newGame.pickMore', { count: 4 }));
      await app.tap(t('players.addPlayer'));
      await app.capture('add-player-sheet', t('players.nameLabel'));
      await app.tap(t('common.close'));
      for (const name of ['Ruth', 'Sam', 'Inge', 'Luis']) await app.tap(name, 'checkbox');
      await app.tap(t('newGame.firstDealer') + ANY);
      await app.captureEnd('new-game-first-dealer');
      await app.tapEach(
        t('newGame.fromPaper') + ANY,
        t('controls.teamField', { team: ANY, field: t('newGame.startingTotal') }),
      );
      await typeDigits(app, 7000);
      await app.capture('new-game-starting-totals', t('keypad.sign'));
      await app.tap(t('common.done'));
      await app.fillText(t('newGame.teamNameField', { team: ANY }), t('newGame.defaultTeamNameB'));
      await app.tap(t('newGame.start'));
      await app.capture('new-game-errors', t('newGame.sameTeamNames'));
      await app.captureEnd('new-game-errors-end');
    },
  },
  {
    name: 'game-history',
    options: { data: 'sample' },
    async run(app, t) {
      await openNewestGame(app, t);
      await app.capture('history-game', t('common.share'));
      await app.captureEnd('history-game-end');
      await app.tap(t('play.rematch'));
      await app.capture('replace-game-dialog', t('newGame.replaceMessage'));
      await app.tapDialogButton(t('common.cancel'));
      await app.tapEach(t('common.menu'), t('history.deleteGame'));
      await app.capture('delete-game-dialog', t('history.deleteGameMessage'));
      await app.tapDialogButton(t('common.cancel'));
      await app.tap(t('common.share'));
      await app.capture('share-preview-watermark', getScorecardName(t, true));
      await app.captureSharedImage('share-image-watermark', t('common.share'));
    },
  },
];
