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
      await app.longPressButton(getHandRowName(t, 3));
      await app.captureScreen('delete-hand-dialog', t('scoreboard.deleteHandMessage'));
      await app.tapDialogButton(t('common.delete'));
      await app.captureScreen('undo-after-delete', t('undo.deleted', { number: 3 }));
      await app.tapControl(t('common.menu'));
      await app.captureScreen('scoreboard-menu', t('undo.menuItem'));
      await app.tapControl(t('scoreboard.abandon'));
      await app.captureScreen('abandon-dialog', t('scoreboard.abandonMessage'));
      await app.tapDialogButton(t('common.cancel'));
      await app.tapButtons(t('scoreboard.tableView'), t('scoreboard.turnHalf'));
      await app.captureScreen('table-view-turned', t('scoreboard.turnHalf'));
      await app.tapButtons(t('common.close'), t('common.menu'), t('guide.title'));
      await app.captureScreen('scoring-guide', t('guide.targetCaption'));
      await app.captureScreenEnd('scoring-guide-end');
    },
  },
  {
    name: 'game-tie',
    options: { data: 'tie' },
    coverage: 'narrow',
    run: (app, t) => app.captureScreen('scoreboard-tie', t('scoreboard.tied')),
  },
  {
    name: 'game-setup',
    options: { data: 'players' },
    coverage: 'narrow',
    async run(app, t) {
      await app.captureScreen('play-home-no-games', t('play.readyTitle'));
      await app.tapControl(t('tabs.history'), 'tab');
      await app.captureScreen('history-empty', t('history.emptyTitle'));
      await app.tapButtons(t('history.goToPlay'), t('play.newGame'));
      await app.captureScreen('new-game-empty', t('newGame.pickMore', { count: 4 }));
      await app.tapControl(t('players.addPlayer'));
      await app.captureScreen('add-player-sheet', t('players.nameLabel'));
      await app.tapControl(t('common.close'));
      for (const name of ['Ruth', 'Sam', 'Inge', 'Luis']) await app.tapControl(name, 'checkbox');
      await app.tapControl(t('newGame.firstDealer') + ANY);
      await app.captureScreenEnd('new-game-first-dealer');
      await app.tapButtons(
        t('newGame.fromPaper') + ANY,
        t('controls.teamField', { team: ANY, field: t('newGame.startingTotal') }),
      );
      await typeDigits(app, 7000);
      await app.captureScreen('new-game-starting-totals', t('keypad.sign'));
      await app.tapControl(t('common.done'));
      await app.fillText(t('newGame.teamNameField', { team: ANY }), t('newGame.defaultTeamNameB'));
      await app.tapControl(t('newGame.start'));
      await app.captureScreen('new-game-errors', t('newGame.sameTeamNames'));
      await app.captureScreenEnd('new-game-errors-end');
    },
  },
  {
    name: 'game-history',
    options: { data: 'sample' },
    async run(app, t) {
      await openNewestGame(app, t);
      await app.captureScreen('history-game', t('common.share'));
      await app.captureScreenEnd('history-game-end');
      await app.tapControl(t('play.rematch'));
      await app.captureScreen('replace-game-dialog', t('newGame.replaceMessage'));
      await app.tapDialogButton(t('common.cancel'));
      await app.tapButtons(t('common.menu'), t('history.deleteGame'));
      await app.captureScreen('delete-game-dialog', t('history.deleteGameMessage'));
      await app.tapDialogButton(t('common.cancel'));
      await app.tapControl(t('common.share'));
      await app.captureScreen('share-preview-watermark', getScorecardName(t, true));
      await app.captureSharedImage('share-image-watermark', t('common.share'));
    },
  },
];
