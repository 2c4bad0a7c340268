import { formatSceneNames, SEQUENCES, visitScenes } from "./catalogue";
import { expect, test } from "./support/fixtures";
import { listAxeViolations, listLayoutViolations } from "./support/violations";

test.use({ deviceScaleFactor: 1 });

for (const sequence of SEQUENCES) {
  test(`no violation in ${formatSceneNames(sequence)}`, async ({
    app,
    axeColorSchemes,
    device,
    sceneContext,
  }) => {
    await visitScenes(sequence, sceneContext, async (sceneName) => {
      expect.soft(await listLayoutViolations(app), sceneName).toEqual([]);

      for (const colorScheme of axeColorSchemes) {
        await device.setColorScheme(colorScheme);
        expect.soft(await listAxeViolations(app), `${sceneName}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
