import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { loadAsync } from 'expo-font';
import type { FontService } from '../FontService';
import { FONT_ASSETS } from './fontAssets';

export const bundledFontService: FontService = {
  registerFonts: () => loadAsync(FONT_ASSETS),

  async readFontBytes(fontFamily) {
    // For a bundled asset, `downloadAsync` resolves a local file and does not use the network.
    const { localUri } = await Asset.fromModule(FONT_ASSETS[fontFamily]).downloadAsync();
    if (localUri === null) throw new Error(`Font asset has no local file: fontFamily=${fontFamily}`);
    return new File(localUri).bytes();
  },
};
