import { Platform } from "react-native";

import { closePrompt } from "../fakes/biometrics";
import { setConnected } from "../fakes/netInfo";
import { emitUrl, setAppState, system } from "../fakes/system";
import { launchApp, proxy, triggerEvent } from "./app";

async function emitAppStates(appStates) {
  // Android has no "inactive" state.
  for (const appState of appStates.filter((name) => Platform.OS === "ios" || name !== "inactive")) {
    await triggerEvent(() => setAppState(appState));
  }
}

export function moveToBackground() {
  return emitAppStates(["inactive", "background"]);
}

export function moveToForeground() {
  return emitAppStates(["active"]);
}

/** Returns the async function that reconnects the phone. */
export async function enableAirplaneMode() {
  const removeFault = proxy.dropRequests();
  proxy.closeConnections();
  await triggerEvent(() => setConnected(false));

  return function disableAirplaneMode() {
    removeFault();
    return triggerEvent(() => setConnected(true));
  };
}

/** Moves the phone's clock and runs no timer, as while the app is suspended. */
export function shiftClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

/**
 * Sets the phone's clock to `timestamp`, and makes every `serverTime` agree with that clock from
 * then on. The server itself runs on the real clock, so it will refuse this phone's QR.
 */
export function setPhoneAndServerTime(timestamp) {
  jest.setSystemTime(new Date(timestamp));
  proxy.rewriteResponses(/^GET \/passes/, (response) => {
    const field = `"serverTime":"${new Date().toISOString()}"`;
    return { ...response, body: response.body.toString().replace(/"serverTime":"[^"]+"/, field) };
  });
}

export function openLink(url) {
  return triggerEvent(() => emitUrl(url));
}

export async function launchFromLink(url) {
  system.launchUrl = url;
  await launchApp();
  system.launchUrl = null;
}

export function acceptPrompt() {
  return triggerEvent(() => closePrompt());
}

/** @param {string} error An error code of expo-local-authentication. */
export function rejectPrompt(error = "user_cancel") {
  return triggerEvent(() => closePrompt(error));
}
