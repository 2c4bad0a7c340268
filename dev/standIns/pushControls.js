import AsyncStorage from "@react-native-async-storage/async-storage";
import * as ReactNative from "react-native";

import { showToast } from "@/components/common/Toasts";
import { formatChildNames } from "@/features/passes/childNames";

async function readFirstActivePass() {
  const cache = JSON.parse(await AsyncStorage.getItem("passes"));
  const pass = cache?.data.passes.find(({ state }) => state === "active");
  if (!pass) throw new Error("the pass cache holds no pass with state=active");
  return pass;
}

/**
 * Offers the fake pushes in the phone's developer menu and as `hometimePush` in the console.
 * A toast stands in for the system's banner. The server is unchanged, so the refetch that a push
 * triggers restores the pass; `npm run simulate` makes real changes.
 */
export function installPushControls(fakePush) {
  const controls = {
    async emitRevocation(options) {
      const pass = await readFirstActivePass();
      showToast(`Pass revoked: ${formatChildNames(pass.children)}`, "bell");
      fakePush.emitRevocation(pass.id, options);
    },
    async emitPickupConfirmation(options) {
      const pass = await readFirstActivePass();
      const time = new Date().toLocaleTimeString("en-US", {
        hour: "numeric",
        minute: "2-digit",
        timeZone: pass.school.timezone,
      });
      showToast(`Pickup confirmed: ${formatChildNames(pass.children)} at ${time}`, "bell");
      fakePush.emitPickupConfirmation(pass.id, options);
    },
  };

  globalThis.hometimePush = controls;
  if (ReactNative.Platform.OS === "web") return;
  ReactNative.DevSettings.addMenuItem("Push: pass revoked", () => controls.emitRevocation());
  ReactNative.DevSettings.addMenuItem("Push: pickup confirmed", () =>
    controls.emitPickupConfirmation(),
  );
}
