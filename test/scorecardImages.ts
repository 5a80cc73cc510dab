import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import type { Bounds } from '../src/screens/sharePreview/scorecard/DrawingContext';
import { openTab, pressButton } from './userActions';

/** The strip at the bottom edge, which holds the watermark's credit line and nothing else. */
export const CREDIT_BOUNDS: Bounds = { x: 0, y: 1280, width: 1080, height: 70 };

/** Opens the share preview of the only game in History, which Team A played. */
export async function openSharePreview(): Promise<void> {
  await openTab('History');
  await pressButton(/Team A/);
  await pressButton('Share');
}

export async function findPreviewBytes(name: RegExp = /^Scorecard/): Promise<Buffer> {
  const image = await screen.findByRole('img', { name });
  return Buffer.from(image.props.source.uri.replace('data:image/png;base64,', ''), 'base64');
}

export function decodePng(bytes: Uint8Array) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

/** Returns the RGBA values within `bounds`. */
export function readPixels(pngBytes: Uint8Array, { x, y, width, height }: Bounds): Buffer {
  const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return Buffer.from(decodePng(pngBytes).readPixels(x, y, imageInfo));
}

/** Counts the pixels within `bounds` that are not the green background, whose red channel is at most 18. */
export function countForegroundPixels(pngBytes: Uint8Array, bounds: Bounds): number {
  return readPixels(pngBytes, bounds).filter((value, index) => index % 4 === 0 && value > 32).length;
}
