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
      await app.capture('scoreboard', t('scoreboard.addHand'));
      await app.tap(t('scoreboard.showDetails', { number: 3 }));
      await app.capture('hand-details', t('handDetails.handScore'));
      await app.tapEach(t('common.done'), t('scoreboard.tableView'));
      await app.capture('table-view', t('scoreboard.turnHalf'));

      await app.tapEach(t('common.close'), t('scoreboard.addHand'));
      const aces = createTeamSteps(app, t, 'Aces');
      await aces.goOut();
      await aces.increaseCount('naturalCanastas', 2);
      await aces.selectOption('redThrees', '2');
      await app.capture('hand-entry', getFieldName(t, 'Aces', 'partnerHandPoints'));
      await aces.openCardCounter('meldedPoints');
      await app.tap(
        t('controls.increase', {
          label: t('controls.teamField', { team: 'Aces', field: t('cardKinds.jokers') }),
        }),
      );
      await app.capture('card-counter', t('cardCounter.use', { points: 50 }));
      await app.tap(t('cardCounter.use', { points: 50 }));
      await aces.enterPoints('meldedPoints', 285);
      await app.capture('hand-entry-keypad', t('keypad.next'));
      await app.tap(t('handEntry.save'));
      await app.capture('win', t('result.winnerIs', { team: 'Aces' }));

      await app.tap(t('common.share'));
      await app.capture('share-preview', getScorecardName(t, false));
      await app.captureSharedImage('share-image', t('common.share'));
      await app.tap(t('common.back'));
      await app.waitForText(t('play.rematch'));
      await app.tap(t('common.back'));
      await app.capture('play-home', t('play.lastGame'));
      await app.tap(t('play.newGame'));
      for (const name of ['Ruth', 'Sam', 'Inge']) await app.tap(name, 'checkbox');
      await app.capture('new-game', t('newGame.pickMore', { count: 1 }));
      await app.tap(t('common.back'));

      await app.tap(t('tabs.history'), 'tab');
      await app.capture('history', getGameRowName(t));
      await app.tap(t('tabs.players'), 'tab');
      await app.capture('players', t('players.playerCount', { count: 6 }));
      await openLeaderboard(app, t);
      await app.capture('leaderboard', ANY + t('statistics.rank', { rank: 1 }) + ANY);
      await app.tap(ANY + t('statistics.rank', { rank: 1 }) + ANY);
      await app.capture('player-details', t('statistics.recentResults'));
      await app.tap(t('tabs.settings'), 'tab');
      await app.capture('settings', t('settings.appearance'));
      await openSetting(app, t, t('houseRules.title'));
      await app.capture('house-rules', t('rules.target'));
    },
  },
  {
    name: 'main-first-launch',
    options: { data: 'empty' },
    coverage: 'full',
    async run(app, t) {
      await app.capture('play-empty', t('play.emptyTitle'));
      await openSetting(app, t, t('pro.title'));
      await app.capture('pro', t('pro.buyForPrice', { price: ANY }));
    },
  },
];
