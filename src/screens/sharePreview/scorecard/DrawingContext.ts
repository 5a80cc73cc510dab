import type { SkCanvas, SkTypefaceFontProvider } from '@shopify/react-native-skia';

export interface SkiaResource {
  dispose: () => void;
}

/** Registers `resource` for disposal after the image is encoded, and returns it. */
export type ResourceTracker = <Resource extends SkiaResource>(resource: Resource) => Resource;

export interface DrawingContext {
  canvas: SkCanvas;
  fontProvider: SkTypefaceFontProvider;
  trackResource: ResourceTracker;
}

/** A rectangle in pixels, from its top left corner. */
export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}
