import { fireEvent, screen } from '@testing-library/react-native';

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
