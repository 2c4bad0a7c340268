import { randomBytes, randomUUID } from "node:crypto";
import { Platform } from "react-native";

import { createFakeState } from "./fakeState";
import { registerNativeModule } from "./nativeModules";
import { connectivity } from "./netInfo";
import { createPermissionState, PERMISSIONS, requestPermission } from "./permissions";

const IS_ANDROID = Platform.OS === "android";

export const notifications = createFakeState(() => ({
  // Android 13 reports "denied" before its first prompt.
  ...createPermissionState(IS_ANDROID ? PERMISSIONS.deniedOnce : PERMISSIONS.undetermined),
  token: randomBytes(32).toString("hex"),
  isRegistered: false,
  channelIds: new Set(),
  /** The notifications in the system's tray. */
  presented: [],
  lastResponse: null,
}));

export function emitDeviceToken() {
  tokenManager.emit("onDevicePushToken", { devicePushToken: notifications.token });
}

const tokenManager = registerNativeModule("ExpoPushTokenManager", {
  async getDevicePushTokenAsync() {
    if (!connectivity.isConnected) throw new Error("Fetching the token failed");
    notifications.isRegistered = true;
    emitDeviceToken();
    return notifications.token;
  },
  async unregisterForNotificationsAsync() {
    if (IS_ANDROID && !connectivity.isConnected) throw new Error("SERVICE_NOT_AVAILABLE");
    notifications.isRegistered = false;
  },
});

const emitter = registerNativeModule("ExpoNotificationsEmitter", {
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse() {
    notifications.lastResponse = null;
  },
});

const foregroundHandler = registerNativeModule("ExpoNotificationsHandlerModule", {
  async handleNotificationAsync(identifier, { shouldShowBanner }) {
    if (shouldShowBanner) notifications.presented.push(identifier);
  },
});

registerNativeModule("ExpoNotificationPresenter", {
  async dismissAllNotificationsAsync() {
    notifications.presented = [];
  },
});

registerNativeModule("ExpoNotificationPermissionsModule", {
  getPermissionsAsync: async () => notifications.permission,
  requestPermissionsAsync: () => requestPermission(notifications),
});

registerNativeModule("ExpoNotificationChannelGroupManager");
registerNativeModule("ExpoNotificationChannelManager", {
  setNotificationChannelAsync: async (channelId) => notifications.channelIds.add(channelId),
});

/** `data` is the payload that the server's worker builds. Android delivers it as JSON text. */
export function createPush(data) {
  const content = IS_ANDROID ? { dataString: JSON.stringify(data) } : { data };
  return { request: { identifier: randomUUID(), content } };
}

/** Delivers a push to an app in the foreground. */
export function deliverPush(notification) {
  const id = notification.request.identifier;
  foregroundHandler.emit("onHandleNotification", { id, notification });
  emitter.emit("onDidReceiveNotification", notification);
}

export function tapPush(notification) {
  notifications.lastResponse = { notification };
  emitter.emit("onDidReceiveNotificationResponse", notifications.lastResponse);
}
