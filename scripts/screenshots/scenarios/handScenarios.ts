import { ANY } from '../createNamePattern';
import type { Scenario } from '../Scenario';
import { createTeamSteps, typeDigits } from './steps';

export const HAND_SCENARIOS: Scenario[] = [
  {
    name: 'hand-errors',
    options: { data: 'sample' },
    coverage: 'narrow',
    async run(app, t) {
      const aces = createTeamSteps(app, t, 'Aces');
      const jokers = createTeamSteps(app, t, 'Jokers');
      await app.tap(t('scoreboard.addHand'));
      await app.capture('hand-entry-empty', t('handEntry.save'));
      await aces.enterPoints('inHandPoints', 35);
      await app.tap(t('keypad.hide'));
      await aces.goOut();
      await jokers.goOut();
      await aces.selectOption('redThrees', '3');
      await jokers.selectOption('redThrees', '2');
      await app.tap(t('controls.teamField', { team: 'Jokers', field: t('handEntry.melded') }), 'switch');
      await app.tap(t('handEntry.save'));
      await app.capture('hand-entry-errors', t('handErrors.bothTeamsOut'));
      await app.captureEnd('hand-entry-errors-end');
      await app.tap(t('common.cancel'));
      await app.capture('discard-hand-dialog', t('handEntry.discardTitle'));
    },
  },
  {
    name: 'hand-extras',
    options: { data: 'sample' },
    coverage: 'narrow',
    async run(app, t) {
      const aces = createTeamSteps(app, t, 'Aces');
      await app.tap(t('scoreboard.addHand'));
      await aces.increaseCount('mixedCanastas');
      await aces.enterPoints('meldedPoints', 20);
      await createTeamSteps(app, t, 'Jokers').enterPoints('meldedPoints', 950);
      await app.tap(t('keypad.plus'));
      await typeDigits(app, 245);
      await app.capture('hand-entry-sum', t('keypad.plus'));
      await app.tap(t('keypad.hide'));
      await app.waitForText(t('handWarnings.aboveDeckTotal', { points: 1180 }));
      await app.captureEnd('hand-entry-warnings');

      await aces.openCardCounter('inHandPoints');
      await app.tap(t('controls.typeCount', { label: ANY }));
      await typeDigits(app, 5);
      await app.capture('card-counter-typing', t('cardCounter.aboveDeckCount', { cardCount: 4 }));
      await app.tapEach(t('cardCounter.use', { points: 250 }), t('common.menu'));
      await app.capture('hand-entry-menu', t('guide.title'));
      await app.tapEach(t('scoreLines.adjustmentPoints'), t('adjustments.redThreeKept') + ANY);
      await app.capture('adjustments', t('common.clear'));
      await app.tap(t('adjustments.bonus'));
      await typeDigits(app, 50);
      await app.capture('adjustments-typing', t('keypad.backspace'));
      await app.tapEach(t('keypad.hide'), t('common.done'));
      await app.waitForText(t('handEntry.save'));
      await app.captureEnd('hand-entry-adjustment');
      await app.tap(t('handEntry.save'));
      await app.capture('undo-after-save', t('undo.added', { number: 4 }));
    },
  },
];
