import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../src/App';
import { DRAFT_DEBOUNCE_MS } from '../src/store/createDraftWriter';
import { buildEntries, buildGame, seedStorage } from './builders';
import { createFakeServices } from './fakes/createFakeServices';
import { getLiveScores } from './handActions';
import { pressButton, pressKeys } from './userActions';

// Fake timers keep the frames of the scoreboard's progress bars out of the measured interval.

function listHostElements(root) {
  return root.queryAll(() => true, { includeSelf: true });
}

function listNamedHostElements(pattern) {
  return screen.getAllByLabelText(pattern).flatMap(listHostElements);
}

/** Returns a function that counts the `elements` rendered since this call: each render creates new props. */
function observeRenders(elements) {
  const initialProps = elements.map((element) => element.props);
  return () => elements.filter((element, index) => element.props !== initialProps[index]).length;
}

async function focusMeldedPoints() {
  const services = createFakeServices();
  seedStorage(services.storage, { games: [buildGame({ hands: [buildEntries(285, 140)] })] });
  const onCommit = jest.fn();
  await render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await screen.findByRole('button', { name: 'Add hand' });
  const scoreboardElements = listHostElements(screen.root);
  await pressButton('Add hand');
  await pressButton('Team A, Melded points');
  await act(() => jest.runOnlyPendingTimersAsync());
  onCommit.mockClear();
  return { onCommit, scoreboardElements };
}

test('a key press is one commit', async () => {
  const { onCommit } = await focusMeldedPoints();

  await pressKeys('5');

  expect(getLiveScores()).toEqual(['+5', '0']);
  expect(onCommit).toHaveBeenCalledTimes(1);
});

test('storing the draft after a key press adds no commit', async () => {
  const { onCommit } = await focusMeldedPoints();
  await pressKeys('5');
  onCommit.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(DRAFT_DEBOUNCE_MS));

  expect(onCommit).not.toHaveBeenCalled();
});

test('a key press renders the focused field', async () => {
  await focusMeldedPoints();
  const countRendered = observeRenders(listNamedHostElements(/^Team A, Melded points$/));

  await pressKeys('5');

  expect(countRendered()).toBeGreaterThan(0);
});

test("a key press renders none of the other team's controls", async () => {
  await focusMeldedPoints();
  const countRendered = observeRenders(listNamedHostElements(/Team B/));

  await pressKeys('5');

  expect(countRendered()).toBe(0);
});

test('a key press renders no part of the scoreboard', async () => {
  const { scoreboardElements } = await focusMeldedPoints();
  const countRendered = observeRenders(scoreboardElements);

  await pressKeys('5');

  expect(scoreboardElements).toContain(screen.getByLabelText('Team A: 285', { includeHiddenElements: true }));
  expect(countRendered()).toBe(0);
});
