import type { Scenario } from '../Scenario';
import { getFieldName, getHandRowName } from './names';
import { createTeamSteps, typeDigits } from './steps';

/** The tasks whose actions test/actionCount.test.tsx counts. A scroll would be one more action. */
export const COUNTED_TASK_SCENARIOS: Scenario[] = [
  {
    name: 'task-reference-hand',
    options: { data: 'sample' },
    forbidsScrolling: true,
    async run(app, t) {
      const aces = createTeamSteps(app, t, 'Aces');
      const jokers = createTeamSteps(app, t, 'Jokers');
      await app.tapControl(t('scoreboard.addHand'));
      await aces.goOut();
      await app.checkNoScroll(getFieldName(t, 'Aces', 'partnerHandPoints'));
      await aces.increaseCount('naturalCanastas', 2);
      await aces.increaseCount('mixedCanastas');
      await jokers.increaseCount('mixedCanastas');
      await aces.selectOption('redThrees', '2');
      await jokers.selectOption('redThrees', '1');
      await aces.enterPoints('meldedPoints', 285);
      for (const points of [140, 65]) {
        await app.tapControl(t('keypad.next'));
        await typeDigits(app, points);
      }
      await app.captureScreen(
        'hand-entry-reference',
        t('handEntry.liveTotal', { team: 'Jokers', score: '+475', total: 2085 }),
      );
      await app.tapControl(t('handEntry.save'));
      await app.waitForText(t('scoreboard.teamTotal', { team: 'Aces', total: 5505 }));
    },
  },
  {
    name: 'task-correction',
    options: { data: 'sample' },
    forbidsScrolling: true,
    async run(app, t) {
      await app.tapControl(getHandRowName(t, 1));
      await app.captureScreen('hand-entry-edit', t('scoreboard.deleteHand'));
      await createTeamSteps(app, t, 'Aces').enterPoints('meldedPoints', 315);
      await app.tapControl(t('handEntry.save'));
      await app.captureScreen('undo-after-edit', t('undo.edited', { number: 1 }));
    },
  },
  {
    name: 'task-first-launch',
    options: { data: 'empty' },
    forbidsScrolling: true,
    async run(app, t) {
      await app.tapControl(t('play.addPlayers'));
      await app.captureScreen('players-empty', t('players.emptyTitle'));
      for (const [index, name] of ['Ann', 'Ben', 'Cara', 'Dan'].entries()) {
        await app.checkNoScroll(t('players.nameLabel'), 'textbox');
        await app.submitText(name);
        await app.waitForText(t('players.playerCount', { count: index + 1 }));
        if (index === 1) await app.captureScreen('players-two', name);
      }
      await app.captureScreen('players-four', t('players.startGame'));
      await app.tapControl(t('players.startGame'));
      await app.captureScreen('new-game-preselected', t('newGame.start'));
      await app.tapControl(t('newGame.start'));
      await app.captureScreen('scoreboard-empty', t('scoreboard.emptyTitle'));
    },
  },
];
