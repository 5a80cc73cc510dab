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
      await app.captureScreen('extreme-scoreboard', t('scoreboard.addHand'));
      await app.tapControl(t('scoreboard.showDetails', { number: 40 }));
      await app.captureScreen('extreme-hand-details', t('handDetails.handScore'));
      await app.tapButtons(t('common.done'), t('scoreboard.tableView'));
      await app.captureScreen('extreme-table-view', t('scoreboard.turnHalf'));
      await app.tapButtons(t('common.close'), getHandRowName(t, 40));
      await app.captureScreen('extreme-hand-entry', t('handEntry.save'));
      await createTeamSteps(app, t, FIRST_TEAM).openCardCounter('inHandPoints');
      await app.captureScreen('extreme-card-counter', t('cardCounter.title'));
    },
  },
  {
    name: 'extreme-history',
    options: { data: 'extreme' },
    coverage: 'narrow',
    async run(app, t) {
      await app.tapControl(t('tabs.history'), 'tab');
      await app.captureScreen('extreme-history', getGameRowName(t));
      for (const [name, winner] of [
        ['40-hands', FIRST_TEAM],
        ['1-hand', 'Les Magnifiques Mouettes'],
      ] as const) {
        await app.tapControl(getGameRowName(t, winner));
        await app.captureScreen(`extreme-game-${name}`, t('common.share'));
        await app.tapControl(t('common.share'));
        await app.waitForText(getScorecardName(t, false));
        await app.captureSharedImage(`extreme-share-image-${name}`, t('common.share'));
        await app.tapControl(t('common.back'));
        await app.waitForText(t('play.rematch'));
        await app.tapControl(t('common.back'));
      }

      await app.tapControl(t('tabs.players'), 'tab');
      await app.captureScreen('extreme-players', t('players.hiddenSection'));
      await app.captureScreenEnd('extreme-players-end');
      await app.tapControl(getGroupButtonName(t));
      await app.captureScreen('extreme-groups', t('groups.create'));
      await app.tapControl(t('common.close'));
      await openLeaderboard(app, t);
      await app.captureScreen('extreme-leaderboard', ANY + t('statistics.rank', { rank: 1 }) + ANY);
      await app.tapControl(ANY + FIRST_PLAYER + ANY);
      await app.captureScreen('extreme-player-details', t('statistics.recentResults'));
      await app.captureScreenEnd('extreme-player-details-end');

      await app.tapControl(t('tabs.play'), 'tab');
      await app.tapButtons(t('common.menu'), t('play.newGame'));
      for (const name of [FIRST_PLAYER, 'Maximiliane', 'María']) await app.tapControl(name + ANY, 'checkbox');
      await app.fillText(t('newGame.teamNameField', { team: ANY }), FIRST_TEAM);
      await app.captureScreen('extreme-new-game', t('newGame.pickMore', { count: 1 }));
    },
  },
];
