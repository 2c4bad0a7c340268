import { createStore } from "zustand/vanilla";

export function createPushStore({ services, apiClient }) {
  /** @type {import("@/services/pushChannel").PushChannel} */
  const channel = services.createPushChannel({
    saveDevice: (device) => apiClient.request({ method: "PUT", url: "/me/device", data: device }),
  });

  return createStore((set, get) => ({
    channel,
    /** @type {import("@/services/pushChannel").PushPermission | null} Null until it is read. */
    permission: null,

    async refreshPermission() {
      set({ permission: await channel.permissionStatus() });
    },

    /** Shows the system prompt, unless the user has already answered it. */
    async requestPermission() {
      await get().refreshPermission();
      if (get().permission !== "undetermined") return;
      set({ permission: await channel.requestPermission() });
    },
  }));
}
