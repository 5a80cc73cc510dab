import { Skia } from '@shopify/react-native-skia';
import { buildEntries, buildFinishedGame, buildGame, buildGameSetup } from '../../../../test/builders';
import { createFakeFonts } from '../../../../test/fakes/createFakeFonts';
import { countForegroundPixels, decodePng, readPixels } from '../../../../test/scorecardImages';
import { createI18n } from '../../../i18n/createI18n';
import { calculateScorecardLayout } from './calculateScorecardLayout';
import { createScorecard } from './createScorecard';
import { renderScorecardImage } from './renderScorecardImage';

const LEFT_MARGIN = { x: 0, y: 0, width: 60, height: 1350 };
const RIGHT_MARGIN = { ...LEFT_MARGIN, x: 1020 };

function buildScorecard(overrides = {}) {
  const source = {
    game: buildFinishedGame(),
    groupName: 'Friday Club',
    partnerNames: ['Ann & Ben', 'Cara & Dan'],
    isPro: true,
  };
  return createScorecard({ ...source, ...overrides }, createI18n({ language: 'en', formatLocale: 'en-US' }));
}

function buildScorecardWithNames(teamName, playerName, startingTotals = [0, 0]) {
  const teams = buildGameSetup().teams.map((team) => ({ ...team, name: teamName }));
  const partners = `${playerName} & ${playerName}`;
  const game = buildFinishedGame({ teams, startingTotals });
  return buildScorecard({ game, groupName: playerName, partnerNames: [partners, partners] });
}

async function renderPng(scorecard) {
  return (await renderScorecardImage(scorecard, createFakeFonts())).bytes;
}

afterEach(() => jest.restoreAllMocks());

test('encodes a PNG of 1080 by 1350 pixels', async () => {
  const bytes = await renderPng(buildScorecard());

  const image = decodePng(bytes);
  expect([Buffer.from(bytes).toString('ascii', 1, 4), image.width(), image.height()]).toEqual([
    'PNG',
    1080,
    1350,
  ]);
});

test.each([
  ['the widest letters', 'W'.repeat(24), 'W'.repeat(30)],
  ['emoji', '🃏'.repeat(24), '🎉'.repeat(30)],
])('keeps the margins empty for the longest names of %s', async (_description, teamName, playerName) => {
  const bytes = await renderPng(buildScorecardWithNames(teamName, playerName, [4995, -12345]));

  expect([LEFT_MARGIN, RIGHT_MARGIN].map((margin) => countForegroundPixels(bytes, margin))).toEqual([0, 0]);
});

test('keeps the longest title above the team panel', async () => {
  const scorecard = buildScorecardWithNames('W'.repeat(24), 'Ann');
  const { teams } = calculateScorecardLayout(scorecard);

  const bytes = await renderPng(scorecard);

  expect(countForegroundPixels(bytes, { ...teams, y: teams.y - 20, height: 20 })).toBe(0);
});

test('draws the last character of the longest name', async () => {
  const firstPng = await renderPng(buildScorecard({ partnerNames: [`${'W'.repeat(62)}A`, 'Cara & Dan'] }));
  const secondPng = await renderPng(buildScorecard({ partnerNames: [`${'W'.repeat(62)}B`, 'Cara & Dan'] }));

  expect(Buffer.from(firstPng).equals(secondPng)).toBe(false);
});

test.each([1, 40])('draws the chart to its right edge with a hand count of %i', async (handCount) => {
  const hands = Array.from({ length: handCount }, () => buildEntries(100, 50));
  const scorecard = buildScorecard({
    game: buildGame({ startingTotals: [5000 - handCount * 100, 0], hands }),
  });
  const { chart } = calculateScorecardLayout(scorecard);

  const bytes = await renderPng(scorecard);

  // The two end markers cover about 450 pixels each.
  expect(
    countForegroundPixels(bytes, { ...chart, x: chart.x + chart.width - 24, width: 24 }),
  ).toBeGreaterThan(800);
});

test('stamps the watermark across the chart', async () => {
  const scorecard = buildScorecard({ isPro: false });
  const { chart } = calculateScorecardLayout(scorecard);

  const stampedPng = await renderPng(scorecard);
  const unstampedPng = await renderPng({ ...scorecard, watermark: { ...scorecard.watermark, stamp: '' } });

  expect(
    countForegroundPixels(stampedPng, chart) - countForegroundPixels(unstampedPng, chart),
  ).toBeGreaterThan(10_000);
});

test('leaves the names and totals untouched by the watermark', async () => {
  const { teams } = calculateScorecardLayout(buildScorecard());

  const freePixels = readPixels(await renderPng(buildScorecard({ isPro: false })), teams);
  const proPixels = readPixels(await renderPng(buildScorecard({ isPro: true })), teams);

  expect(freePixels.equals(proPixels)).toBe(true);
});

test('rejects when the surface cannot be allocated', async () => {
  jest.spyOn(Skia.Surface, 'Make').mockReturnValue(null);

  await expect(renderPng(buildScorecard())).rejects.toThrow('Surface allocation failed');
});

test('disposes the surface when drawing fails', async () => {
  const surface = Skia.Surface.Make(1, 1);
  jest.spyOn(surface, 'dispose');
  jest.spyOn(Skia.Surface, 'Make').mockReturnValue(surface);
  jest.spyOn(Skia.Typeface, 'MakeFreeTypeFaceFromData').mockReturnValue(null);

  await expect(renderPng(buildScorecard())).rejects.toThrow('Invalid font file');

  expect(surface.dispose).toHaveBeenCalledTimes(1);
});
