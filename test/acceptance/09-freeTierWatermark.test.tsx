import { buildFinishedGame, buildProfile } from '../builders';
import { getFileBytes } from '../fakes/createFakeFiles';
import { renderApp } from '../renderApp';
import { countForegroundPixels, CREDIT_BOUNDS, findPreviewBytes, openSharePreview } from '../scorecardImages';
import { pressButton } from '../userActions';

async function shareScorecard(proUnlocked) {
  const services = await renderApp({
    profile: buildProfile({ settings: { proUnlocked } }),
    games: [buildFinishedGame()],
  });
  await openSharePreview();
  await findPreviewBytes();
  await pressButton('Share');
  return getFileBytes(services.files.sharedFiles[0]);
}

test('the shared image shows a watermark without Pro', async () => {
  const pngBytes = await shareScorecard(false);

  expect(countForegroundPixels(pngBytes, CREDIT_BOUNDS)).toBeGreaterThan(1000);
});

test('the shared image shows no watermark with Pro', async () => {
  const pngBytes = await shareScorecard(true);

  expect(countForegroundPixels(pngBytes, CREDIT_BOUNDS)).toBe(0);
});
