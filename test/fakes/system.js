import { createHash } from "node:crypto";
import { AccessibilityInfo, AppState, DeviceEventEmitter, Linking } from "react-native";

import { expo as appConfig } from "../../app.json";
import { createFakeState } from "./fakeState";
import { registerNativeModule } from "./nativeModules";

export const system = createFakeState(() => ({
  appState: "active",
  launchUrl: null,
  openedUrls: [],
  settingsOpenCount: 0,
  clipboardText: "",
  haptics: [],
  announcements: [],
  locale: { languageCode: "en", regionCode: "US" },
}));

export function setAppState(appState) {
  system.appState = appState;
  DeviceEventEmitter.emit("appState.change", appState);
}

export function emitUrl(url) {
  DeviceEventEmitter.emit("linking.url", { url });
}

Object.defineProperty(AppState, "currentState", { get: () => system.appState });
AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`appState.${type}`, listener);

Object.assign(Linking, {
  addEventListener: (type, listener) => DeviceEventEmitter.addListener(`linking.${type}`, listener),
  getInitialURL: async () => system.launchUrl,
  openURL: async (url) => system.openedUrls.push(url),
  async openSettings() {
    system.settingsOpenCount += 1;
  },
});

AccessibilityInfo.announceForAccessibility = (text) => system.announcements.push(text);

registerNativeModule("ExponentConstants", { executionEnvironment: "bare", manifest: appConfig });
registerNativeModule("ExpoLinking", { getLinkingURL: () => system.launchUrl });
registerNativeModule("ExpoClipboard", { getStringAsync: async () => system.clipboardText });
registerNativeModule("ExpoHaptics", {
  notificationAsync: async (type) => system.haptics.push(type),
});
registerNativeModule("ExpoLocalization", {
  getLocales: () => [system.locale],
  getCalendars: () => [{ uses24hourClock: false }],
});
registerNativeModule("ExpoCrypto", {
  digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
});
