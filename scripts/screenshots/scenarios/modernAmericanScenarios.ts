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
      await app.captureScreen('modern-scoreboard', t('scoreboard.addHand'));
      await app.tapControl(t('scoreboard.showDetails', { number: 2 }));
      await app.captureScreen('modern-hand-details', t('handDetails.handScore'));
      await app.tapButtons(t('common.done'), t('scoreboard.addHand'));
      await app.captureScreen('modern-hand-entry', t('specials.canastas'));

      await app.tapControl(t('specials.canastas'));
      await aces.selectOption('sevensCanastas', t('specials.yes'));
      await app.captureScreen('modern-special-canastas', t('common.done'));
      await app.tapButtons(t('common.done'), t('specials.penalties'));
      await aces.selectOption('incompleteSevens', t('specials.yes'));
      await jokers.increaseCount('heldSets');
      await app.captureScreen('modern-penalties', t('specials.heldSetsHint'));
      await app.tapControl(t('common.done'));
      await aces.selectOption('redThrees', '2');
      await jokers.selectOption('blackThrees', '1');
      await app.captureScreen('modern-hand-entry-reasons', t('scoreReasons.threesWithOneCanasta'));
      await aces.goOut();
      await app.tapControl(t('handEntry.save'));
      await app.captureScreen('modern-hand-entry-errors', ANY + t('handErrors.outWithIncompleteMeld'));
      await app.captureScreenEnd('modern-hand-entry-errors-end');
    },
  },
  {
    name: 'modern-dream-hand',
    options: { data: 'modernAmerican' },
    coverage: 'narrow',
    async run(app, t) {
      await app.tapButtons(t('scoreboard.addHand'), t('scoreLines.specialHand'));
      await app.captureScreen('modern-special-hands', t('specialHands.dreamHand.name'));
      await app.captureScreenEnd('modern-special-hands-end');
      await app.tapControl(t('specialHands.dreamHand.name') + ANY, 'radio');
      await app.captureScreen('modern-hand-entry-special-hand', t('specials.replacesScore'));
      await app.tapControl(t('handEntry.save'));
      await app.captureScreen('modern-dream-hand-win', t('result.dreamHand'));
      await app.tapControl(t('common.share'));
      await app.waitForText(getScorecardName(t, false));
      await app.captureSharedImage('modern-share-image', t('common.share'));
      await app.tapControl(t('common.back'));

      await app.tapControl(t('tabs.history'), 'tab');
      await app.captureScreen('modern-history', t('variants.classic'));
      await app.tapControl(t('tabs.players'), 'tab');
      await app.tapControl('Ruth');
      await app.captureScreen('modern-player-details', t('statistics.recentResults'));
      await openSetting(app, t, t('guide.title'));
      await app.captureScreen('modern-scoring-guide', t('guide.signs.title'));
      await app.captureScreenEnd('modern-scoring-guide-end');
      await app.tapControl(t('common.back'));
      await openSetting(app, t, t('houseRules.title'));
      await app.captureScreen('modern-house-rules', t('rules.target'));
      await app.captureScreenEnd('modern-house-rules-end');
    },
  },
];
