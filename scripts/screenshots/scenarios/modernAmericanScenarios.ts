import { ANY } from '../createNamePattern';
import type { Scenario } from '../Scenario';
import { getScorecardName } from './names';
import { createTeamSteps, openSetting } from './steps';

export const MODERN_AMERICAN_SCENARIOS: Scenario[] = [
  {
    name: 'modern-game',
    options: { data: 'modernAmerican' },
    coverage: 'narrow',
    async run(app, t) {
      const aces = createTeamSteps(app, t, 'Aces');
      const jokers = createTeamSteps(app, t, 'Jokers');
      await app.capture('modern-scoreboard', t('scoreboard.addHand'));
      await app.tap(t('scoreboard.showDetails', { number: 2 }));
      await app.capture('modern-hand-details', t('handDetails.handScore'));
      await app.tapEach(t('common.done'), t('scoreboard.addHand'));
      await app.capture('modern-hand-entry', t('specials.canastas'));

      await app.tap(t('specials.canastas'));
      await aces.selectOption('sevensCanastas', t('specials.yes'));
      await app.capture('modern-special-canastas', t('common.done'));
      await app.tapEach(t('common.done'), t('specials.penalties'));
      await aces.selectOption('incompleteSevens', t('specials.yes'));
      await jokers.increaseCount('heldSets');
      await app.capture('modern-penalties', t('specials.heldSetsHint'));
      await app.tap(t('common.done'));
      await aces.selectOption('redThrees', '2');
      await jokers.selectOption('blackThrees', '1');
      await app.capture('modern-hand-entry-reasons', t('scoreReasons.threesWithOneCanasta'));
      await aces.goOut();
      await app.tap(t('handEntry.save'));
      await app.capture('modern-hand-entry-errors', ANY + t('handErrors.outWithIncompleteMeld'));
      await app.captureEnd('modern-hand-entry-errors-end');
    },
  },
  {
    name: 'modern-dream-hand',
    options: { data: 'modernAmerican' },
    coverage: 'narrow',
    async run(app, t) {
      await app.tapEach(t('scoreboard.addHand'), t('scoreLines.specialHand'));
      await app.capture('modern-special-hands', t('specialHands.dreamHand.name'));
      await app.captureEnd('modern-special-hands-end');
      await app.tap(t('specialHands.dreamHand.name') + ANY, 'radio');
      await app.capture('modern-hand-entry-special-hand', t('specials.replacesScore'));
      await app.tap(t('handEntry.save'));
      await app.capture('modern-dream-hand-win', t('result.dreamHand'));
      await app.tap(t('common.share'));
      await app.waitForText(getScorecardName(t, false));
      await app.captureSharedImage('modern-share-image', t('common.share'));
      await app.tap(t('common.back'));

      await app.tap(t('tabs.history'), 'tab');
      await app.capture('modern-history', t('variants.classic'));
      await app.tap(t('tabs.players'), 'tab');
      await app.tap('Ruth');
      await app.capture('modern-player-details', t('statistics.recentResults'));
      await openSetting(app, t, t('guide.title'));
      await app.capture('modern-scoring-guide', t('guide.signs.title'));
      await app.captureEnd('modern-scoring-guide-end');
      await app.tap(t('common.back'));
      await openSetting(app, t, t('houseRules.title'));
      await app.capture('modern-house-rules', t('rules.target'));
      await app.captureEnd('modern-house-rules-end');
    },
  },
];
