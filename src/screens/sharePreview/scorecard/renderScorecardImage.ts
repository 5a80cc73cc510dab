import { ImageFormat, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { FontFamily, FontService } from '../../../services/FontService';
import type { ResourceTracker, SkiaResource } from './DrawingContext';
import { drawScorecard } from './drawScorecard';
import { SCORECARD_SIZE, type Scorecard } from './Scorecard';

const FONT_FAMILIES: readonly FontFamily[] = [
  'Besley-Bold',
  'Figtree-Medium',
  'Figtree-SemiBold',
  'Figtree-Bold',
];

/** One PNG file in two encodings. */
export interface ScorecardImage {
  bytes: Uint8Array;
  dataUri: string;
}

interface FontFile {
  fontFamily: FontFamily;
  bytes: Uint8Array;
}

function createFontProvider(
  fontFiles: readonly FontFile[],
  trackResource: ResourceTracker,
): SkTypefaceFontProvider {
  const fontProvider = trackResource(Skia.TypefaceFontProvider.Make());
  for (const { fontFamily, bytes } of fontFiles) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(trackResource(Skia.Data.fromBytes(bytes)));
    if (typeface === null) throw new Error(`Invalid font file: fontFamily=${fontFamily}`);
    fontProvider.registerFont(trackResource(typeface), fontFamily);
  }
  return fontProvider;
}

function renderBase64Png(
  scorecard: Scorecard,
  fontFiles: readonly FontFile[],
  trackResource: ResourceTracker,
): string {
  const { width, height } = SCORECARD_SIZE;
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Surface allocation failed: width=${width}, height=${height}`);

  const canvas = trackResource(surface).getCanvas();
  drawScorecard(
    { canvas, fontProvider: createFontProvider(fontFiles, trackResource), trackResource },
    scorecard,
  );
  return trackResource(surface.makeImageSnapshot()).encodeToBase64(ImageFormat.PNG);
}

/** Draws `scorecard` offscreen. Rejects when a font or the surface is unavailable. */
export async function renderScorecardImage(
  scorecard: Scorecard,
  fonts: FontService,
): Promise<ScorecardImage> {
  const fontFiles = await Promise.all(
    FONT_FAMILIES.map(async (fontFamily) => ({ fontFamily, bytes: await fonts.readFontBytes(fontFamily) })),
  );

  const resources: SkiaResource[] = [];
  try {
    const base64 = renderBase64Png(scorecard, fontFiles, (resource) => {
      resources.push(resource);
      return resource;
    });
    return {
      bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
      dataUri: `data:image/png;base64,${base64}`,
    };
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}
