import path from "node:path";
import { BUILD_DIRECTORY } from "../../scripts/paths";
import { formatSceneNames, SEQUENCES, visitScenes } from "./catalogue";
import { expect, test } from "./support/fixtures";
import { listLayoutViolations } from "./support/violations";

// A browser draws it for keyboard users; a touch screen does not.
const HIDE_FOCUS_RING = ":focus-visible { outline: none !important }";

for (const sequence of SEQUENCES) {
  test(`captures ${formatSceneNames(sequence)}`, async ({ app, page, sceneContext }, testInfo) => {
    const outputDirectory = path.join(BUILD_DIRECTORY, "screenshots", testInfo.project.name);

    await visitScenes(sequence, sceneContext, async (sceneName) => {
      await page.screenshot({
        path: path.join(outputDirectory, `${sceneName}.png`),
        style: HIDE_FOCUS_RING,
      });
      expect.soft(await listLayoutViolations(app), sceneName).toEqual([]);
    });
  });
}
