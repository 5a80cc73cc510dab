import { ANY } from '../createNamePattern';
import type { Scenario } from '../Scenario';
import { getGameRowName, getGroupButtonName, getHandRowName, getScorecardName } from './names';
import { createTeamSteps, openLeaderboard } from './steps';

const FIRST_TEAM = 'Donaudampfschiffkapitäne';
const FIRST_PLAYER = 'Wolfeschlegelsteinhausenberger';

export const EXTREME_SCENARIOS: Scenario[] = [
  {
    name: 'extreme-game',
    options: { data: 'extreme' },
    coverage: 'narrow',
    async run(app, t) {
      await app.capture('extreme-scoreboard', t('scoreboard.addHand'));
      await app.tap(t('scoreboard.showDetails', { number: 40 }));
      await app.capture('extreme-hand-details', t('handDetails.handScore'));
      await app.tapEach(t('common.done'), t('scoreboard.tableView'));
      await app.capture('extreme-table-view', t('scoreboard.turnHalf'));
      await app.tapEach(t('common.close'), getHandRowName(t, 40));
      await app.capture('extreme-hand-entry', t('handEntry.save'));
      await createTeamSteps(app, t, FIRST_TEAM).openCardCounter('inHandPoints');
      await app.capture('extreme-card-counter', t('cardCounter.title'));
    },
  },
  {
    name: 'extreme-history',
    options: { data: 'extreme' },
    coverage: 'narrow',
    async run(app, t) {
      await app.tap(t('tabs.history'), 'tab');
      await app.capture('extreme-history', getGameRowName(t));
      for (const [name, winner] of [
        ['40-hands', FIRST_TEAM],
        ['1-hand', 'Les Magnifiques Mouettes'],
      ] as const) {
        await app.tap(getGameRowName(t, winner));
        await app.capture(`extreme-game-${name}`, t('common.share'));
        await app.tap(t('common.share'));
        await app.waitForText(getScorecardName(t, false));
        await app.captureSharedImage(`extreme-share-image-${name}`, t('common.share'));
        await app.tap(t('common.back'));
        await app.waitForText(t('play.rematch'));
        await app.tap(t('common.back'));
      }

      await app.tap(t('tabs.players'), 'tab');
      await app.capture('extreme-players', t('players.hiddenSection'));
      await app.captureEnd('extreme-players-end');
      await app.tap(getGroupButtonName(t));
      await app.capture('extreme-groups', t('groups.create'));
      await app.tap(t('common.close'));
      await openLeaderboard(app, t);
      await app.capture('extreme-leaderboard', ANY + t('statistics.rank', { rank: 1 }) + ANY);
      await app.tap(ANY + FIRST_PLAYER + ANY);
      await app.capture('extreme-player-details', t('statistics.recentResults'));
      await app.captureEnd('extreme-player-details-end');

      await app.tap(t('tabs.play'), 'tab');
      await app.tapEach(t('common.menu'), t('play.newGame'));
      for (const name of [FIRST_PLAYER, 'Maximiliane', 'María']) await app.tap(name + ANY, 'checkbox');
      await app.fillText(t('newGame.teamNameField', { team: ANY }), FIRST_TEAM);
      await app.capture('extreme-new-game', t('newGame.pickMore', { count: 1 }));
    },
  },
];
