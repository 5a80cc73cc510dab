import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

export async function pressButton(name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

/** A tab has the role `button` on iOS and `tab` on Android, so it is found by its label. */
export async function openTab(name: string): Promise<void> {
  const tabs = await screen.findAllByLabelText(name);
  await fireEvent.press(tabs.at(-1));
}

export async function typeText(label: Name, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function longPressButton(name: Name): Promise<void> {
  await fireEvent(await screen.findByRole('button', { name }), 'longPress');
}

/** Both taps arrive before React renders the effect of the first. */
export async function doubleTapButton(name: Name): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
}

export async function pressCheckbox(name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Testing Library's role queries do not recognize Android's native switch, so it is found by its label. */
export async function setSwitch(name: Name, value: boolean): Promise<void> {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

export async function selectMenuItem(name: Name): Promise<void> {
  await pressButton('Menu');
  await pressButton(name);
}

const KEY_NAMES = { '+': 'Plus', '-': 'Change sign' };

/** Presses one keypad key per character of `keys`: a digit, `+` or `-`. */
export async function pressKeys(keys: string): Promise<void> {
  for (const key of keys) await pressButton(KEY_NAMES[key] ?? key);
}

export async function enterNumber(fieldName: Name, keys: string): Promise<void> {
  await pressButton(fieldName);
  await pressKeys(keys);
}

export async function increaseStepper(name: string, stepCount = 1): Promise<void> {
  for (let step = 0; step < stepCount; step += 1) await pressButton(`Increase: ${name}`);
}

/** An object, so that a test can count its presses with a spy. */
export const returnKey = {
  press: (label: Name) => fireEvent(screen.getByLabelText(label), 'submitEditing'),
};
