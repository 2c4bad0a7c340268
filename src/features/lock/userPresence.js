import { AppState } from "react-native";

/** Android's passcode screen returns its result just before the app becomes active again. */
const MAX_RETURN_DELAY_MS = 5_000;

function waitForAppStateChange() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", () => {
      subscription.remove();
      resolve();
    });
  });
}

/**
 * Call it when a prompt has succeeded. Resolves with false if the user left the app during that
 * prompt, because whoever returns to it later may be someone else.
 */
export async function confirmUserStayed() {
  const promptEndMs = Date.now();
  if (AppState.currentState === "background") await waitForAppStateChange();
  return Math.abs(Date.now() - promptEndMs) < MAX_RETURN_DELAY_MS;
}
