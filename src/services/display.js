import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import { createSerialQueue } from "@/lib/async/serialQueue";

const KEEP_AWAKE_TAG = "passDetail";

export function createDisplay() {
  // Unordered, a quick raise-restore-raise would save full brightness as the user's own.
  const enqueueTask = createSerialQueue();
  let savedBrightness;

  return {
    raiseBrightness: () =>
      enqueueTask(async () => {
        // Android needs no saved value, and its read can reject under adaptive brightness.
        if (Platform.OS === "ios") savedBrightness = await Brightness.getBrightnessAsync();
        await Brightness.setBrightnessAsync(1);
      }),
    // Android overrides the brightness of the activity; iOS changes the system's value.
    restoreBrightness: () =>
      enqueueTask(() =>
        Platform.OS === "android"
          ? Brightness.restoreSystemBrightnessAsync()
          : Brightness.setBrightnessAsync(savedBrightness),
      ),
    preventSleep: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
    allowSleep: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
    preventCapture: () => preventScreenCaptureAsync(),
    allowCapture: () => allowScreenCaptureAsync(),
  };
}
