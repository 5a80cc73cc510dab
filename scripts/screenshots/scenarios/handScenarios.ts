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
      await app.tapControl(t('scoreboard.addHand'));
      await app.captureScreen('hand-entry-empty', t('handEntry.save'));
      await app.tapControl(t('handEntry.save'));
      await app.captureScreen('empty-hand-dialog', t('handEntry.emptyTitle'));
      await app.tapDialogButton(t('common.keepEditing'));
      await aces.enterPoints('inHandPoints', 35);
      await app.tapControl(t('keypad.hide'));
      await aces.goOut();
      await jokers.goOut();
      await aces.selectOption('redThrees', '3');
      await jokers.selectOption('redThrees', '2');
      await app.tapControl(
        t('controls.teamField', { team: 'Jokers', field: t('handEntry.melded') }),
        'switch',
      );
      await app.tapControl(t('handEntry.save'));
      await app.captureScreen('hand-entry-errors', t('handErrors.bothTeamsOut'));
      await app.captureScreenEnd('hand-entry-errors-end');
      await app.tapControl(t('common.cancel'));
      await app.captureScreen('discard-hand-dialog', t('handEntry.discardTitle'));
    },
  },
  {
    name: 'hand-extras',
    options: { data: 'sample' },
    coverage: 'narrow',
    async run(app, t) {
      const aces = createTeamSteps(app, t, 'Aces');
      await app.tapControl(t('scoreboard.addHand'));
      await aces.increaseCount('mixedCanastas');
      await aces.enterPoints('meldedPoints', 20);
      await createTeamSteps(app, t, 'Jokers').enterPoints('meldedPoints', 950);
      await app.tapControl(t('keypad.plus'));
      await typeDigits(app, 245);
      await app.captureScreen('hand-entry-sum', t('keypad.plus'));
      await app.tapControl(t('keypad.hide'));
      await app.waitForText(t('handWarnings.aboveDeckTotal', { points: 1180 }));
      await app.captureScreenEnd('hand-entry-warnings');

      await aces.openCardCounter('inHandPoints');
      await app.tapControl(t('controls.typeCount', { label: ANY }));
      await typeDigits(app, 5);
      await app.captureScreen('card-counter-typing', t('cardCounter.aboveDeckCount', { cardCount: 4 }));
      await app.tapButtons(t('cardCounter.use', { points: 250 }), t('common.menu'));
      await app.captureScreen('hand-entry-menu', t('guide.title'));
      await app.tapButtons(t('scoreLines.adjustmentPoints'), t('adjustments.redThreeKept') + ANY);
      await app.captureScreen('adjustments', t('common.clear'));
      await app.tapControl(t('adjustments.bonus'));
      await typeDigits(app, 50);
      await app.captureScreen('adjustments-typing', t('keypad.backspace'));
      await app.tapButtons(t('keypad.hide'), t('common.done'));
      await app.waitForText(t('handEntry.save'));
      await app.captureScreenEnd('hand-entry-adjustment');
      await app.tapControl(t('handEntry.save'));
      await app.captureScreen('undo-after-save', t('undo.added', { number: 4 }));
    },
  },
];
