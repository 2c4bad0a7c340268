import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";

async function openPass({ account, page }, passName) {
  await page.goto(`/pass/${account.passes[passName].id}`);
}

async function cacheAccount({ launchApp, getText }) {
  await launchApp("/");
  await getText("wallet.ready").waitFor();
}

function createQrScene(passName) {
  return async (context) => {
    await openPass(context, passName);
    return context.app.qrCode;
  };
}

function createUnavailableScene(passName, titleKey) {
  return async (context) => {
    await openPass(context, passName);
    return context.app.getHeading(titleKey);
  };
}

const USABLE_SCENES = {
  "pass-blue": async (context) => {
    await cacheAccount(context);
    await openPass(context, "blue");
    await expect(context.getText("gate.alsoAtSchool")).toBeInViewport();
    return context.app.qrCode;
  },
  "pass-details": async ({ app }) => {
    await app.getButton("gate.infoTitle").click();
    return app.sheet;
  },
  "pickup-confirmed": async ({ account, app }) => {
    await account.recordPickup(account.passes.blue);
    return app.getHeading("pickupResult.confirmedTitle");
  },
  "pass-indigo": createQrScene("indigo"),
  "pickup-confirmed-group": async ({ account, app }) => {
    await account.recordPickup(account.passes.indigo);
    return app.sheet;
  },
  "pass-red": createQrScene("red"),
  "pickup-not-released": async ({ account, app }) => {
    await account.recordPickup(account.passes.red, "failed");
    return app.sheet;
  },
  "pass-orange": createQrScene("orange"),
  "pass-offline": async ({ app, network, page }) => {
    const onlineBounds = await app.qrCode.boundingBox();
    await network.setOffline(true);
    await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
    expect(await app.qrCode.boundingBox()).toEqual(onlineBounds);
    return app.qrCode;
  },
};

const UNAVAILABLE_SCENES = {
  "pass-revoked": async (context) => {
    await cacheAccount(context);
    await openPass(context, "revoked");
    return context.app.getHeading("status.revoked");
  },
  "pass-used": createUnavailableScene("used", "status.used"),
  "pass-expired": createUnavailableScene("expired", "status.expired"),
  "pass-not-yet-valid": createUnavailableScene("notYetValid", "gate.notYetValidTitle"),
  "pass-regular-hours": createUnavailableScene("regularHours", "gate.regularHoursTitle"),
  "pass-unknown": async ({ app, page }) => {
    await page.goto(`/pass/${randomUUID()}`);
    return app.getHeading("gate.missingTitle");
  },
  "pass-loading": async ({ network, page, loadingIndicator }) => {
    await network.holdRequests();
    await page.reload();
    return loadingIndicator;
  },
  "pass-timeout": async ({ app, network }) => {
    await network.timeOutRequests();
    return app.getHeading("gate.loadFailed");
  },
};

const MISSING_SECRET_SCENES = {
  "pass-secret-loading": async ({ app, launchApp, network, page }) => {
    await network.holdRequests(/secret/);
    await launchApp("/");
    await page
      .getByRole("button", { name: `, ${app.t("status.active")},` })
      .first()
      .click();
    return page.getByRole("progressbar", { name: app.t("gate.updating") });
  },
  "pass-secret-missing": async ({ app, network }) => {
    await network.timeOutRequests();
    return app.getHeading("gate.secretMissingTitle");
  },
};

export const GATE_SEQUENCES = [USABLE_SCENES, UNAVAILABLE_SCENES, MISSING_SECRET_SCENES];
