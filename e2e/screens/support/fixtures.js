import { test as baseTest } from "../../support/fixtures";
import { Device } from "./Device";
import { Network } from "./Network";
import { DEMO_ROSTER } from "./rosters";
import { seedAccount } from "./seedAccount";
import { storeSession } from "./storeSession";

export { expect } from "@playwright/test";

const LOCAL_HOUR = 14;

/** The server runs on the real clock, so the time zone is what fixes the local time of day. */
function getAfternoonTimeZone() {
  const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

export const test = baseTest.extend({
  roster: [DEMO_ROSTER, { option: true }],
  axeColorSchemes: [[], { option: true }],
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  keyboardHeight: [336, { option: true }],
  timezoneId: ({}, use) => use(getAfternoonTimeZone()),

  account: async ({ backend, roster, timezoneId }, use) =>
    use(await seedAccount({ backend, roster, timezone: timezoneId })),

  device: async ({ page, fontScale, safeAreaInsets, keyboardHeight }, use) => {
    const device = new Device({ page, fontScale, safeAreaInsets, keyboardHeight });
    await device.install();
    await use(device);
  },

  network: async ({ page, backend }, use) => {
    const network = new Network({ page, apiUrl: backend.apiUrl });
    await network.install();
    await use(network);
  },

  /** Starts the app at `path`, signed in and with an empty cache. */
  launchApp: ({ page, context, baseURL, account }, use) =>
    use(async (path, delegate = account.delegate) => {
      const cacheEntries = { seenPickupIds: [account.seenPickup.id] };
      await page.goto("about:blank");
      await storeSession({ context, baseURL, delegate, cacheEntries });
      await page.goto(path);
    }),

  /** The argument of every scene. */
  sceneContext: ({ account, app, backend, device, launchApp, network, page }, use) =>
    use({
      account,
      app,
      backend,
      device,
      launchApp,
      network,
      page,
      getText: (key, values) => page.getByText(app.t(key, values)).filter({ visible: true }).last(),
      getField: (key) => page.getByLabel(app.t(key), { exact: true }),
      loadingIndicator: page.getByRole("progressbar", { name: app.t("common.loading") }),
      busyButton: page.locator('[aria-busy="true"]'),
    }),
});
