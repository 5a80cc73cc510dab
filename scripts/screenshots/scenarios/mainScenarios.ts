import { ANY } from '../createNamePattern';
import type { Scenario } from '../Scenario';
import { getFieldName, getGameRowName, getScorecardName } from './names';
import { createTeamSteps, openLeaderboard, openSetting } from './steps';

export const MAIN_SCENARIOS: Scenario[] = [
  {
    name: 'main-screens',
    options: { data: 'sample', pro: '1' },
    coverage: 'full',
    async run(app, t) {
      await app.captureScreen('scoreboard', t('scoreboard.addHand'));
      await app.tapControl(t('scoreboard.showDetails', { number: 3 }));
      await app.captureScreen('hand-details', t('handDetails.handScore'));
      await app.tapButtons(t('common.done'), t('scoreboard.tableView'));
      await app.captureScreen('table-view', t('scoreboard.turnHalf'));

      await app.tapButtons(t('common.close'), t('scoreboard.addHand'));
      const aces = createTeamSteps(app, t, 'Aces');
      await aces.goOut();
      await aces.increaseCount('naturalCanastas', 2);
      await aces.selectOption('redThrees', '2');
      await app.captureScreen('hand-entry', getFieldName(t, 'Aces', 'partnerHandPoints'));
      await aces.openCardCounter('meldedPoints');
      await app.tapControl(
        t('controls.increase', {
          label: t('controls.teamField', { team: 'Aces', field: t('cardKinds.jokers') }),
        }),
      );
      await app.captureScreen('card-counter', t('cardCounter.use', { points: 50 }));
      await app.tapControl(t('cardCounter.use', { points: 50 }));
      await aces.enterPoints('meldedPoints', 285);
      await app.captureScreen('hand-entry-keypad', t('keypad.next'));
      await app.tapControl(t('handEntry.save'));
      await app.captureScreen('win', t('result.winnerIs', { team: 'Aces' }));

      await app.tapControl(t('common.share'));
      await app.captureScreen('share-preview', getScorecardName(t, false));
      await app.captureSharedImage('share-image', t('common.share'));
      await app.tapControl(t('common.back'));
      await app.waitForText(t('play.rematch'));
      await app.tapControl(t('common.back'));
      await app.captureScreen('play-home', t('play.lastGame'));
      await app.tapControl(t('play.newGame'));
      for (const name of ['Ruth', 'Sam', 'Inge']) await app.tapControl(name, 'checkbox');
      await app.captureScreen('new-game', t('newGame.pickMore', { count: 1 }));
      await app.tapControl(t('common.back'));

      await app.tapControl(t('tabs.history'), 'tab');
      await app.captureScreen('history', getGameRowName(t));
      await app.tapControl(t('tabs.players'), 'tab');
      await app.captureScreen('players', t('players.playerCount', { count: 6 }));
      await openLeaderboard(app, t);
      await app.captureScreen('leaderboard', ANY + t('statistics.rank', { rank: 1 }) + ANY);
      await app.tapControl(ANY + t('statistics.rank', { rank: 1 }) + ANY);
      await app.captureScreen('player-details', t('statistics.recentResults'));
      await app.tapControl(t('tabs.settings'), 'tab');
      await app.captureScreen('settings', t('settings.appearance'));
      await openSetting(app, t, t('houseRules.title'));
      await app.captureScreen('house-rules', t('rules.target'));
    },
  },
  {
    name: 'main-first-launch',
    options: { data: 'empty' },
    coverage: 'full',
    async run(app, t) {
      await app.captureScreen('play-empty', t('play.emptyTitle'));
      await openSetting(app, t, t('pro.title'));
      await app.captureScreen('pro', t('pro.buyForPrice', { price: ANY }));
    },
  },
];
