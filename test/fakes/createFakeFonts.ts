import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FontFamily, FontService } from '../../src/services/FontService';

const FONT_DIRECTORY = join(__dirname, '../../node_modules/@expo-google-fonts');

const FONT_PATHS: Record<FontFamily, string> = {
  'Besley-Bold': 'besley/700Bold/Besley_700Bold.ttf',
  'Figtree-Medium': 'figtree/500Medium/Figtree_500Medium.ttf',
  'Figtree-SemiBold': 'figtree/600SemiBold/Figtree_600SemiBold.ttf',
  'Figtree-Bold': 'figtree/700Bold/Figtree_700Bold.ttf',
};

/** Reads the real font files, so Skia draws the same glyphs as on a phone. */
export function createFakeFonts(): FontService {
  return {
    registerFonts: () => Promise.resolve(),
    readFontBytes: async (fontFamily) =>
      new Uint8Array(readFileSync(join(FONT_DIRECTORY, FONT_PATHS[fontFamily]))),
  };
}
