import fs from "node:fs/promises";
import path from "node:path";
import { SELFIE_PATH } from "../../dev/backend/roles";
import { BUILD_DIRECTORY } from "../../scripts/paths";

export const CAMERA_VIDEO_PATH = path.join(BUILD_DIRECTORY, "camera.mjpeg");

/** Chromium's fake camera plays Motion JPEG, and one JPEG is such a video with a single frame. */
export async function writeCameraVideo() {
  await fs.copyFile(SELFIE_PATH, CAMERA_VIDEO_PATH);
}
