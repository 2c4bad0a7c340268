import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** The server stores no more than this, so a larger upload only costs time. */
const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.8;

/** Writes a JPEG copy of the photo that is small enough for a weak signal, and returns its URI. */
export async function shrinkSelfie({ uri, width, height }) {
  const size =
    width > height
      ? { width: Math.min(width, MAX_SIDE_PIXELS) }
      : { height: Math.min(height, MAX_SIDE_PIXELS) };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return result.uri;
}
