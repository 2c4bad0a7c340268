import { FALLBACK_SEQUENCES } from "./scenes/fallback";
import { GATE_SEQUENCES } from "./scenes/gate";
import { HISTORY_SEQUENCES } from "./scenes/history";
import { INVITATION_SEQUENCES } from "./scenes/invitation";
import { LOCK_SEQUENCES } from "./scenes/lock";
import { SELFIE_SEQUENCES } from "./scenes/selfie";
import { SETTINGS_SEQUENCES } from "./scenes/settings";
import { SIGN_IN_SEQUENCES } from "./scenes/signIn";
import { WALLET_SEQUENCES } from "./scenes/wallet";
import { expect, test } from "./support/fixtures";

/**
 * Every screen, sheet and state. A sequence maps scene names to functions. Each function continues
 * from the scene before it, and returns a locator that is visible once its scene is on the screen.
 */
export const SEQUENCES = [
  ...SIGN_IN_SEQUENCES,
  ...SELFIE_SEQUENCES,
  ...WALLET_SEQUENCES,
  ...INVITATION_SEQUENCES,
  ...GATE_SEQUENCES,
  ...HISTORY_SEQUENCES,
  ...SETTINGS_SEQUENCES,
  ...LOCK_SEQUENCES,
  ...FALLBACK_SEQUENCES,
];

/** For a test's title, so that `--grep <scene>` selects the scene's sequence. */
export function formatSceneNames(sequence) {
  return Object.keys(sequence).join(", ");
}

export async function visitScenes(sequence, sceneContext, inspectScene) {
  for (const [sceneName, openScene] of Object.entries(sequence)) {
    await test.step(sceneName, async () => {
      const sceneLocator = await openScene(sceneContext);
      await expect(sceneLocator, sceneName).toBeVisible();
      await sceneContext.device.waitForStableLayout();
      await inspectScene(sceneName);
      await expect(sceneLocator, `${sceneName} outlasts its inspection`).toBeVisible();
    });
  }
}
