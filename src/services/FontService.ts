export type FontFamily = 'Besley-Bold' | 'Figtree-Medium' | 'Figtree-SemiBold' | 'Figtree-Bold';

/** Access to the bundled font files. Every method rejects on failure. */
export interface FontService {
  /** Makes every `FontFamily` available to `Text`. */
  registerFonts: () => Promise<void>;
  /** Resolves to the content of the TrueType file, for drawing with Skia. */
  readFontBytes: (fontFamily: FontFamily) => Promise<Uint8Array>;
}
