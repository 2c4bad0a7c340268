import { Platform } from "react-native";

import { createFakeState } from "./fakeState";
import { registerNativeModule } from "./nativeModules";
import { system } from "./system";

export const USER_BRIGHTNESS = 0.4;

export const display = createFakeState(() => ({
  systemBrightness: USER_BRIGHTNESS,
  /** Android's override for the activity, or null. */
  windowBrightness: null,
  keepAwakeTags: new Set(),
  isCaptureBlocked: false,
}));

export function getDisplayStatus() {
  return {
    brightness: display.windowBrightness ?? display.systemBrightness,
    isKeptAwake: display.keepAwakeTags.size > 0,
    isCaptureBlocked: display.isCaptureBlocked,
  };
}

async function updateDisplay(changes) {
  Object.assign(display, changes);
}

registerNativeModule(
  "ExpoBrightness",
  Platform.select({
    ios: {
      getBrightnessAsync: async () => display.systemBrightness,
      async setBrightnessAsync(brightness) {
        if (system.appState !== "background") display.systemBrightness = brightness;
      },
    },
    android: {
      // With adaptive brightness, the Kotlin module reads a hidden setting and gives no default.
      getBrightnessAsync: () => Promise.reject(new Error("screen_auto_brightness_adj not found")),
      setBrightnessAsync: (windowBrightness) => updateDisplay({ windowBrightness }),
      restoreSystemBrightnessAsync: () => updateDisplay({ windowBrightness: null }),
    },
  }),
);

registerNativeModule("ExpoKeepAwake", {
  activate: async (tag) => display.keepAwakeTags.add(tag),
  deactivate: async (tag) => display.keepAwakeTags.delete(tag),
});

registerNativeModule("ExpoScreenCapture", {
  preventScreenCapture: () => updateDisplay({ isCaptureBlocked: true }),
  allowScreenCapture: () => updateDisplay({ isCaptureBlocked: false }),
});
