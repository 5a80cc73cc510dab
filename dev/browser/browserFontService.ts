import { Asset } from 'expo-asset';
import type { FontService } from '../../src/services/FontService';
import { bundledFontService } from '../../src/services/phone/bundledFontService';
import { FONT_ASSETS } from '../../src/services/phone/fontAssets';

export const browserFontService: FontService = {
  ...bundledFontService,
  async readFontBytes(fontFamily) {
    const response = await fetch(Asset.fromModule(FONT_ASSETS[fontFamily]).uri);
    if (!response.ok)
      throw new Error(`Font request failed: fontFamily=${fontFamily}, status=${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
