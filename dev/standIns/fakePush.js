/**
 * A PushChannel that receives its messages from the emit methods instead of APNs or FCM.
 * With `device`, as `{platform, token}`, it also reports that token for registration.
 */
export function createFakePush({ device } = {}) {
  const messageHandlers = new Set();
  let permission = "undetermined";

  function emitMessage(event, { wasTapped = false } = {}) {
    messageHandlers.forEach((handler) => handler({ event, wasTapped }));
  }

  /** @returns {import("@/services/pushChannel").PushChannel} */
  function createPushChannel({ saveDevice }) {
    return {
      register: (token) => saveDevice({ platform: device.platform, token }),
      unregister: async () => {},
      configure: async () => {},
      onToken(handler) {
        if (device) handler(device.token);
        return () => {};
      },
      onMessage(handler) {
        messageHandlers.add(handler);
        return () => messageHandlers.delete(handler);
      },
      permissionStatus: async () => permission,
      async requestPermission() {
        permission = "granted";
        return permission;
      },
    };
  }

  return {
    createPushChannel,
    emitRevocation: (passId, options) =>
      emitMessage({ type: "pass.updated", passId, state: "revoked" }, options),
    emitPickupConfirmation: (passId, options) =>
      emitMessage({ type: "pickup.recorded", passId }, options),
  };
}
