import type { Scenario } from '../Scenario';
import { getGroupButtonName } from './names';
import { openLeaderboard, openSetting } from './steps';

export const PLAYER_SCENARIOS: Scenario[] = [
  {
    name: 'players-free-tier',
    options: { data: 'sample' },
    coverage: 'narrow',
    async run(app, t) {
      await app.tapControl(t('tabs.players'), 'tab');
      await app.fillText(t('players.nameLabel'), 'ruth');
      await app.tapControl(t('players.add'));
      await app.captureScreen('players-duplicate-name', t('errors.nameDuplicate'));
      await app.tapControl('Ruth');
      await app.captureScreen('player-details-locked', t('statistics.lockedPlayerTitle'));
      await app.tapControl(t('players.rename'));
      await app.captureScreen('rename-player-sheet', t('players.renameTitle'));
      await app.tapButtons(t('common.close'), t('common.delete'));
      await app.captureScreen('hide-player-dialog', t('players.hideInsteadMessage'));
      await app.tapDialogButton(t('players.hide'));
      await app.captureScreen('player-details-hidden', t('players.hiddenStatus'));
      await app.tapControl(t('common.back'));
      await openLeaderboard(app, t);
      await app.captureScreen('leaderboard-locked', t('statistics.lockedLeaderboardTitle'));
      await app.tapControl(getGroupButtonName(t));
      await app.captureScreen('groups-locked', t('groups.createWithPro'));
      await app.tapControl(t('common.close'));

      await app.tapControl(t('tabs.settings'), 'tab');
      await app.captureScreen('settings-locked', t('pro.summary'));
      await app.captureScreenEnd('settings-end');
      await openSetting(app, t, t('settings.language'));
      await app.captureScreen('language-sheet', t('settings.automaticLanguage'));
      await app.tapControl(t('common.close'));
      await openSetting(app, t, t('houseRules.title'));
      await app.captureScreen('house-rules-locked', t('houseRules.locked'));
    },
  },
  {
    name: 'players-pro-tier',
    options: { data: 'players', pro: '1' },
    async run(app, t) {
      await app.tapControl(t('tabs.players'), 'tab');
      await app.tapControl('Ruth');
      await app.captureScreen('player-details-empty', t('statistics.emptyPlayerMessage'));
      await app.tapControl(t('common.delete'));
      await app.captureScreen('delete-player-dialog', t('players.deleteMessage'));
      await app.tapDialogButton(t('common.cancel'));
      await app.tapControl(t('common.back'));
      await openLeaderboard(app, t);
      await app.captureScreen('leaderboard-empty', t('statistics.emptyLeaderboardMessage'));
      await app.tapButtons(getGroupButtonName(t), t('groups.create'));
      await app.captureScreen('new-group-sheet', t('groups.createAction'));
      await app.tapControl(t('groups.createAction'));
      await app.captureScreen('new-group-sheet-error', t('errors.nameEmpty'));
      await app.fillText(t('groups.nameLabel'), 'Family');
      await app.tapButtons(t('groups.createAction'), getGroupButtonName(t));
      await app.captureScreen('groups', t('groups.description'));
      await app.tapControl(t('groups.deleteGroup', { name: 'Thursday club' }));
      await app.captureScreen('delete-group-dialog', t('groups.deleteMessageNoGames'));
    },
  },
];
