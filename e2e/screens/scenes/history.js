import { copyPickup } from "../support/copyPickup";

const PAGE_SIZE = 50;

const EMPTY_HISTORY_SCENES = {
  "history-loading": async ({ app, backend, launchApp, network, loadingIndicator }) => {
    await network.holdRequests(/pickups/);
    await launchApp("/", await backend.createDelegate());
    await app.openTab("history.title");
    return loadingIndicator;
  },
  "history-timeout": async ({ app, network }) => {
    await network.timeOutRequests();
    return app.getHeading("history.loadFailed");
  },
  "history-empty": async ({ app, network, page }) => {
    await network.allowRequests();
    await page.reload();
    return app.getHeading("history.emptyTitle");
  },
};

const FULL_HISTORY_SCENES = {
  history: async ({ account: { passes, recordPickup }, app, backend, launchApp, getText }) => {
    await copyPickup(backend, await recordPickup(passes.indigo), PAGE_SIZE);
    await recordPickup(passes.blue, "failed");
    await recordPickup(passes.orange);
    await launchApp("/");
    await app.openTab("history.title");
    return getText("history.flagged");
  },
  "history-offline": async ({ network, getText }) => {
    await network.setOffline(true);
    return getText("history.offline");
  },
  "history-next-page-loading": async ({ device, network, loadingIndicator }) => {
    await network.holdRequests(/pickups/);
    await network.setOffline(false);
    await device.scrollTo(loadingIndicator);
    return loadingIndicator;
  },
  "history-next-page-failed": async ({ app, device, network }) => {
    await network.timeOutRequests();
    await device.scrollTo(app.getButton("common.retry"));
    return app.getButton("common.retry");
  },
};

export const HISTORY_SEQUENCES = [EMPTY_HISTORY_SCENES, FULL_HISTORY_SCENES];
