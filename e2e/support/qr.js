import jsQR from "jsqr";
import { PNG } from "pngjs";

/** Returns the text of the QR in a screenshot of the viewport, or null when none decodes. */
export async function decodeQr(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  // A gate scanner may not read a light QR on a dark background.
  const options = { inversionAttempts: "dontInvert" };
  return jsQR(new Uint8ClampedArray(data), width, height, options)?.data ?? null;
}
