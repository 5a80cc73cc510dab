import { fireEvent, screen } from '@testing-library/react-native';
import { buildFinishedGame, buildProfile } from '../../../test/builders';
import { getFileBytes } from '../../../test/fakes/createFakeFiles';
import { renderApp } from '../../../test/renderApp';
import {
  countForegroundPixels,
  CREDIT_BOUNDS,
  findPreviewBytes,
  openSharePreview,
} from '../../../test/scorecardImages';
import { pressButton } from '../../../test/userActions';

function renderFinishedGame(settings = {}) {
  return renderApp({ profile: buildProfile({ settings }), games: [buildFinishedGame()] });
}

async function renderPreview(settings = {}) {
  const services = await renderFinishedGame(settings);
  await openSharePreview();
  return { services, previewBytes: await findPreviewBytes() };
}

test('shares the bytes that the preview shows', async () => {
  const { services, previewBytes } = await renderPreview();

  await pressButton('Share');

  expect(getFileBytes(services.files.sharedFiles[0]).equals(previewBytes)).toBe(true);
});

test('shares the scorecard as a PNG file', async () => {
  const { services } = await renderPreview();

  await pressButton('Share');

  expect(services.files.sharedFiles).toMatchObject([{ name: 'canasta-scorecard.png', type: 'png' }]);
});

test('describes the result to a screen reader', async () => {
  await renderPreview({ proUnlocked: true });

  expect(screen.getByRole('img', { name: /^Scorecard/ })).toHaveAccessibleName(
    'Scorecard. Friday Club · Mar 1, 2026. Winner: Team A. Team A, Ann & Ben: 6,000. Team B, Cara & Dan: 0',
  );
});

test('shares once after a double tap', async () => {
  const { services } = await renderPreview();
  const shareFile = jest.spyOn(services.files, 'shareFile').mockReturnValue(new Promise(() => {}));
  const button = screen.getByRole('button', { name: 'Share' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('disables Share while the scorecard is being drawn', async () => {
  const services = await renderFinishedGame();
  jest.spyOn(services.fonts, 'readFontBytes').mockReturnValue(new Promise(() => {}));

  await openSharePreview();

  await screen.findByRole('progressbar', { name: 'Drawing the scorecard…' });
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

describe('when drawing fails', () => {
  beforeEach(async () => {
    const services = await renderFinishedGame();
    jest.spyOn(services.fonts, 'readFontBytes').mockRejectedValueOnce(new Error('Scripted font failure'));
    await openSharePreview();
  });

  test('shows an error', async () => {
    expect(await screen.findByRole('heading', { name: "Couldn't draw the scorecard" })).toBeOnTheScreen();
  });

  test('draws the scorecard on Retry', async () => {
    await pressButton('Retry');

    expect(await screen.findByRole('img', { name: /^Scorecard/ })).toBeOnTheScreen();
  });
});

describe('when sharing fails', () => {
  beforeEach(async () => {
    const { services } = await renderPreview();
    services.files.failNextShare();
    await pressButton('Share');
  });

  test('shows an error', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't share the scorecard, try again");
  });

  test('clears the error after a successful share', async () => {
    await pressButton('Share');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('redraws without the watermark after buying Pro', async () => {
  await renderPreview();

  await pressButton('Remove the watermark with Pro');
  await pressButton(/^Buy Pro/);

  expect(countForegroundPixels(await findPreviewBytes(/^Scorecard\./), CREDIT_BOUNDS)).toBe(0);
});

test('does not offer Pro to its owner', async () => {
  await renderPreview({ proUnlocked: true });

  expect(screen.queryByRole('button', { name: 'Remove the watermark with Pro' })).toBeNull();
});
