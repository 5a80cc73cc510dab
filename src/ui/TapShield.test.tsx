import { act, render, screen } from '@testing-library/react-native';
import { TapShield } from './TapShield';

test('covers its parent when it appears', async () => {
  await render(<TapShield />);

  expect(screen.root).toHaveStyle({ position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 });
});

test('uncovers its parent after the double-tap interval', async () => {
  await render(<TapShield />);

  await act(() => jest.runOnlyPendingTimers());

  expect(screen.toJSON()).toBeNull();
});
