import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const ANDROID_CHANNEL_ID = "passes";

/**
 * @typedef {"granted" | "undetermined" | "denied"} PushPermission
 *
 * @typedef {object} PushChannel
 * @property {(token: string) => Promise<void>} register Sends a device token to the server.
 * @property {() => Promise<void>} unregister Also clears the delivered notifications.
 * @property {(handler: (token: string) => void) => () => void} onToken
 * @property {(handler: (message: {event: object, wasTapped: boolean}) => void) => () => void} onMessage
 * @property {() => Promise<PushPermission>} permissionStatus
 * @property {(channelName: string) => Promise<void>} configure Must precede requestPermission.
 * @property {() => Promise<PushPermission>} requestPermission
 */

function convertPermission({ status, granted, canAskAgain }) {
  // Android 13 can hold the permission while the app's notifications are switched off.
  if (granted) return status === "granted" ? "granted" : "denied";
  // Android reports "denied" before the first prompt, so canAskAgain decides.
  return canAskAgain ? "undetermined" : "denied";
}

function subscribeToTokens(handler) {
  const subscription = Notifications.addPushTokenListener(({ data }) => handler(data));
  // The listener receives the result. The call rejects offline; the next subscription repeats it.
  Notifications.getDevicePushTokenAsync().catch(() => {});
  return () => subscription.remove();
}

/** @returns {PushChannel} */
export function createPushChannel({ saveDevice }) {
  let lastTappedId = null;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  function subscribeToMessages(handler) {
    function handleTap({ notification: { request } }) {
      if (request.identifier === lastTappedId) return;
      lastTappedId = request.identifier;
      Notifications.clearLastNotificationResponse();
      handler({ event: request.content.data ?? {}, wasTapped: true });
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener(({ request }) =>
        handler({ event: request.content.data ?? {}, wasTapped: false }),
      ),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  return {
    register: (token) => saveDevice({ platform: Platform.OS, token }),
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      // Android rejects offline. The server deletes its copy of the token with the session.
      await Notifications.unregisterForNotificationsAsync().catch(() => {});
    },
    onToken: subscribeToTokens,
    onMessage: subscribeToMessages,
    permissionStatus: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async configure(channelName) {
      if (Platform.OS !== "android") return;
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
  };
}
