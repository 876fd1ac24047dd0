import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// About 200 dpi for a photographed A4 page, which keeps small print legible.
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

/** Writes the image at `uri` as a JPEG without its metadata, scaled down to fit, and returns the new URI. */
export async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  // Only the rendered image has a reliable size: a picker may report none, or the size before rotation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const scaled = await context.renderAsync();
  const result = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, scaled].forEach((sharedObject) => sharedObject.release());
  return result.uri;
}
