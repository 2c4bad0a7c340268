import { DeviceEventEmitter, NativeModules } from "react-native";

import { createFakeState } from "./fakeState";

export const connectivity = createFakeState(() => ({ isConnected: true }));

function getNetworkState() {
  const { isConnected } = connectivity;
  return { type: isConnected ? "cellular" : "none", isConnected };
}

export function setConnected(isConnected) {
  connectivity.isConnected = isConnected;
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", getNetworkState());
}

Object.assign(NativeModules.RNCNetInfo, {
  getCurrentState: async () => getNetworkState(),
  configure() {},
});
