import type { Scenario } from '../Scenario';
import { getGroupButtonName } from './names';
import { openLeaderboard, openSetting } from './steps';

export const PLAYER_SCENARIOS: Scenario[] = [
  {
    name: 'players-free-tier',
    options: { data: 'sample' },
    coverage: 'narrow',
    async run(app, t) {
      await app.tap(t('tabs.players'), 'tab');
      await app.fillText(t('players.nameLabel'), 'ruth');
      await app.tap(t('players.add'));
      await app.capture('players-duplicate-name', t('errors.nameDuplicate'));
      await app.tap('Ruth');
      await app.capture('player-details-locked', t('statistics.lockedPlayerTitle'));
      await app.tap(t('players.rename'));
      await app.capture('rename-player-sheet', t('players.renameTitle'));
      await app.tapEach(t('common.close'), t('common.delete'));
      await app.capture('hide-player-dialog', t('players.hideInsteadMessage'));
      await app.tapDialogButton(t('players.hide'));
      await app.capture('player-details-hidden', t('players.hiddenStatus'));
      await app.tap(t('common.back'));
      await openLeaderboard(app, t);
      await app.capture('leaderboard-locked', t('statistics.lockedLeaderboardTitle'));
      await app.tap(getGroupButtonName(t));
      await app.capture('groups-locked', t('groups.createWithPro'));
      await app.tap(t('common.close'));

      await app.tap(t('tabs.settings'), 'tab');
      await app.capture('settings-locked', t('pro.summary'));
      await app.captureEnd('settings-end');
      await openSetting(app, t, t('settings.language'));
      await app.capture('language-sheet', t('settings.automaticLanguage'));
      await app.tap(t('common.close'));
      await openSetting(app, t, t('houseRules.title'));
      await app.capture('house-rules-locked', t('houseRules.locked'));
    },
  },
  {
    name: 'players-pro-tier',
    options: { data: 'players', pro: '1' },
    async run(app, t) {
      await app.tap(t('tabs.players'), 'tab');
      await app.tap('Ruth');
      await app.capture('player-details-empty', t('statistics.emptyPlayerMessage'));
      await app.tap(t('common.delete'));
      await app.capture('delete-player-dialog', t('players.deleteMessage'));
      await app.tapDialogButton(t('common.cancel'));
      await app.tap(t('common.back'));
      await openLeaderboard(app, t);
      await app.capture('leaderboard-empty', t('statistics.emptyLeaderboardMessage'));
      await app.tapEach(getGroupButtonName(t), t('groups.create'));
      await app.capture('new-group-sheet', t('groups.createAction'));
      await app.tap(t('groups.createAction'));
      await app.capture('new-group-sheet-error', t('errors.nameEmpty'));
      await app.fillText(t('groups.nameLabel'), 'Family');
      await app.tapEach(t('groups.createAction'), getGroupButtonName(t));
      await app.capture('groups', t('groups.description'));
      await app.tap(t('groups.deleteGroup', { name: 'Thursday club' }));
      await app.capture('delete-group-dialog', t('groups.deleteMessageNoGames'));
    },
  },
];
