import { fireEvent, screen } from '@testing-library/react-native';
import { buildGroup, buildProfile } from '../../../test/builders';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { setSwitch, openTab, pressButton, pressRadio, typeText } from '../../../test/userActions';
import { CLASSIC_RULES } from '../../domain/classic/classicRules';
import { MODERN_AMERICAN_RULES } from '../../domain/modernAmerican/modernAmericanRules';
import type { RuleSet } from '../../domain/ruleSet';
import { PROFILE_KEY } from '../../storage/keys';

const TARGET_FIELD_NAME = 'Game, Target score';
const TARGET_ERROR = 'Enter 500 to 50,000, in steps of 5';

async function openHouseRules({ rules = CLASSIC_RULES as RuleSet, proUnlocked = true } = {}) {
  const profile = buildProfile({ groups: [buildGroup({ rules })], settings: { proUnlocked } });
  const services = await renderApp({ profile });
  await openTab('Settings');
  await pressButton(/^House rules/);
  return services;
}

function getStoredRules({ storage }: FakeServices) {
  return JSON.parse(storage.values.get(PROFILE_KEY)).groups[0].rules;
}

function querySaveButton() {
  return screen.queryByRole('button', { name: 'Save rules' });
}

describe('saving', () => {
  test.each(['1000', '1.000', '1,000'])('stores the target "%s" as 1000', async (text) => {
    const services = await openHouseRules();
    await typeText(TARGET_FIELD_NAME, text);

    await pressButton('Save rules');

    expect(getStoredRules(services)).toEqual({ ...CLASSIC_RULES, target: 1000 });
  });

  test("stores Classic's five optional rules", async () => {
    const services = await openHouseRules();
    await typeText('Opening minimum, Total below 0', '15');
    await typeText(/^Canastas, Wild canasta/, '2000');
    await typeText(/^Card values, Black 3s/, '100');
    await pressRadio('Canastas needed to go out, 2');
    await setSwitch('Red threes need a canasta', true);

    await pressButton('Save rules');

    expect(getStoredRules(services)).toMatchObject({
      minimums: { belowZero: 15 },
      wildCanastaBonus: 2000,
      blackThreeInHandPoints: 100,
      canastasToGoOut: 2,
      redThreesRequireCanasta: true,
    });
  });

  test('stores Modern American with a changed special hand', async () => {
    const services = await openHouseRules();
    await pressRadio('Modern American');
    await typeText(/^Special hands, Garbage/, '2000');

    await pressButton('Save rules');

    const specialHands = { ...MODERN_AMERICAN_RULES.specialHands, garbage: 2000 };
    expect(getStoredRules(services)).toEqual({ ...MODERN_AMERICAN_RULES, specialHands });
  });

  test('closes the form without a question', async () => {
    const { dialogs } = await openHouseRules();
    await typeText(TARGET_FIELD_NAME, '3000');

    await pressButton('Save rules');

    expect(querySaveButton()).toBeNull();
    expect(dialogs.confirmations).toEqual([]);
  });

  test('keeps the typed value after a failed write', async () => {
    const { storage } = await openHouseRules();
    await typeText(TARGET_FIELD_NAME, '3000');
    storage.failNextWrite();

    await pressButton('Save rules');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save, try again");
    expect(screen.getByLabelText(TARGET_FIELD_NAME)).toHaveDisplayValue('3000');
  });
});

describe('invalid values', () => {
  test.each(['', '495', '50005', '5001', '1000.5'])(
    'refuses the target "%s" and states the range',
    async (text) => {
      const services = await openHouseRules();
      await typeText(TARGET_FIELD_NAME, text);

      await pressButton('Save rules');

      expect(screen.getByText(TARGET_ERROR)).toBeOnTheScreen();
      expect(getStoredRules(services).target).toBe(5000);
    },
  );

  test('shows no error while the field is being typed in', async () => {
    await openHouseRules();
    await fireEvent(screen.getByLabelText(TARGET_FIELD_NAME), 'focus');

    await typeText(TARGET_FIELD_NAME, '3');

    expect(screen.queryByText(TARGET_ERROR)).toBeNull();
  });

  test('removes every error once the value is corrected', async () => {
    await openHouseRules();
    await typeText(TARGET_FIELD_NAME, '3');
    await pressButton('Save rules');

    await typeText(TARGET_FIELD_NAME, '3000');

    expect(screen.queryAllByRole('alert')).toEqual([]);
  });
});

describe('editing', () => {
  test('formats a number when its field loses focus', async () => {
    await openHouseRules();
    await typeText(TARGET_FIELD_NAME, '10000');

    await fireEvent(screen.getByLabelText(TARGET_FIELD_NAME), 'blur');

    expect(screen.getByLabelText(TARGET_FIELD_NAME)).toHaveDisplayValue('10,000');
  });

  test('marks only a changed value with its default', async () => {
    await openHouseRules({ rules: { ...CLASSIC_RULES, target: 3000 } });

    expect(screen.getByText(/^Default:/)).toHaveTextContent('Default: 5,000');
  });

  test('resets every value to its default', async () => {
    const services = await openHouseRules({ rules: { ...CLASSIC_RULES, target: 3000, canastasToGoOut: 2 } });

    await pressButton('Reset to default');
    await pressButton('Save rules');

    expect(getStoredRules(services)).toEqual(CLASSIC_RULES);
  });

  test('keeps typed text when the game is switched and switched back', async () => {
    await openHouseRules();
    await typeText(TARGET_FIELD_NAME, '33');

    await pressRadio('Modern American');
    await pressRadio('Classic');

    expect(screen.getByLabelText(TARGET_FIELD_NAME)).toHaveDisplayValue('33');
  });

  test("warns that Save drops the other game's changed values", async () => {
    await openHouseRules({ rules: { ...CLASSIC_RULES, target: 3000 } });

    await pressRadio('Modern American');

    expect(screen.getByText(/Your Classic values are dropped/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('asks nothing without changes', async () => {
    const { dialogs } = await openHouseRules({ rules: { ...MODERN_AMERICAN_RULES, target: 10000 } });

    await pressButton('Back');

    expect(dialogs.confirmations).toEqual([]);
  });

  test('stays when the user keeps editing', async () => {
    const { dialogs } = await openHouseRules();
    await typeText(TARGET_FIELD_NAME, '3000');
    dialogs.answerNextConfirmation(false);

    await pressButton('Back');

    expect(screen.getByLabelText(TARGET_FIELD_NAME)).toHaveDisplayValue('3000');
  });

  test('stores nothing when the user discards', async () => {
    const services = await openHouseRules();
    await typeText(TARGET_FIELD_NAME, '3000');

    await pressButton('Back');

    expect(querySaveButton()).toBeNull();
    expect(getStoredRules(services).target).toBe(5000);
  });
});

describe('without Pro', () => {
  test('shows the values read-only', async () => {
    await openHouseRules({ proUnlocked: false });

    expect(screen.getByLabelText('Target score, 5,000')).toBeOnTheScreen();
    expect(screen.queryByLabelText(TARGET_FIELD_NAME)).toBeNull();
  });

  test('asks nothing after a look at Modern American', async () => {
    const { dialogs } = await openHouseRules({ proUnlocked: false });
    await pressRadio('Modern American');

    await pressButton('Back');

    expect(dialogs.confirmations).toEqual([]);
  });

  test('returns from a purchase to the editable form of the chosen game', async () => {
    await openHouseRules({ proUnlocked: false });
    await pressRadio('Modern American');
    await pressButton('Unlock with Pro');

    await pressButton('Buy Pro · $4.99');

    expect(await screen.findByLabelText(TARGET_FIELD_NAME)).toHaveDisplayValue('8,500');
  });
});
