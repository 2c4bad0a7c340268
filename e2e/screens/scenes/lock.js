/** The stand-in for the biometric prompt is a dialog, which Playwright dismisses by default. */
async function toggleLock(page) {
  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("switch").click();
}

const LOCK_SCENES = {
  "lock-unavailable": async ({ app, device, launchApp, page, getText }) => {
    await launchApp("/");
    await getText("wallet.ready").waitFor();
    await device.setEnrollment("passcode");
    await page.reload();
    await app.openTab("settings.title");
    return getText("settings.lockUnavailable");
  },
  "lock-save-failed": async ({ device, network, page, getText }) => {
    await device.setEnrollment("biometrics");
    await network.failRequests();
    await page.reload();
    await toggleLock(page);
    return getText("errors.network");
  },
  "lock-on": async ({ network, page }) => {
    await network.allowRequests();
    await toggleLock(page);
    return page.getByRole("switch", { checked: true });
  },
  "lock-history": async ({ app }) => {
    await app.openTab("history.title");
    return app.getButton("lock.usePasscode");
  },
  "lock-selfie": async ({ app, page }) => {
    await page.goto("/retake-selfie");
    return app.getButton("lock.usePasscode");
  },
  "lock-pass": async ({ account, app, page }) => {
    await page.goto(`/pass/${account.passes.blue.id}`);
    return app.getButton("lock.usePasscode");
  },
  "lock-no-screen-lock": async ({ app, device, page }) => {
    await device.setEnrollment("none");
    await page.reload();
    return app.getButton("lock.signInAgain");
  },
  "lock-no-screen-lock-confirmation": async ({ app, page }) => {
    await page.goto("/settings");
    await page.getByRole("switch").click();
    return app.sheet;
  },
};

export const LOCK_SEQUENCES = [LOCK_SCENES];
