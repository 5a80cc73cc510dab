import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { launchChromium } from '../launchChromium';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const FONT_PATH = require.resolve('@expo-google-fonts/besley/700Bold/Besley_700Bold.ttf');

// App Store Connect rejects an icon that has an alpha channel.
const IMAGES = [
  { name: 'icon', hasAlpha: false },
  { name: 'iconDark', hasAlpha: false },
  { name: 'adaptiveBackground', hasAlpha: false },
  { name: 'adaptiveForeground', hasAlpha: true },
  { name: 'adaptiveMonochrome', hasAlpha: true },
  { name: 'splash', hasAlpha: true },
  { name: 'splashDark', hasAlpha: true },
];
const PNG_COLOR_TYPES = { rgb: 2, rgba: 6 } as const;

function readSource(name: string): string {
  return readFileSync(path.join(__dirname, 'sources', `${name}.svg`), 'utf8');
}

function createHtml(name: string): string {
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  return `
    <style>
      @font-face { font-family: Besley; src: url(${fontUrl}); }
      svg { position: fixed; inset: 0; }
    </style>
    ${readSource('shapes')}
    ${readSource(name)}`;
}

/** Renders each SVG source to the PNG of the same name in assets/. */
async function renderImages(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const { name, hasAlpha } of IMAGES) {
      await page.setContent(createHtml(name));
      await page.evaluate(() => document.fonts.load('1em Besley'));
      const image = PNG.sync.read(await page.screenshot({ omitBackground: true }));
      const colorType = hasAlpha ? PNG_COLOR_TYPES.rgba : PNG_COLOR_TYPES.rgb;
      writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), PNG.sync.write(image, { colorType }));
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
