const FALLBACK_SCENES = {
  "lost-profile-loading": async ({ launchApp, network, loadingIndicator }) => {
    await network.holdRequests();
    await launchApp("/");
    return loadingIndicator;
  },
  "lost-profile-timeout": async ({ app, network }) => {
    await network.timeOutRequests();
    return app.getButton("settings.signOut");
  },
  "unknown-route": async ({ app, network, page }) => {
    await network.allowRequests();
    await page.goto("/no-such-screen");
    return app.getHeading("fallback.notFoundTitle");
  },
  "sign-in-signed-out": async ({ account, backend, page, getText }) => {
    await page.goto("/");
    await getText("wallet.ready").waitFor();
    await backend.signIn("delegate", account.delegate.phone);
    return getText("signIn.signedOutTitle");
  },
};

const CRASH_SCENES = {
  crash: async ({ app, launchApp, page }) => {
    // The `app` fixture fails a test on a crash report, which this scene causes on purpose.
    page.removeAllListeners("console");
    await page.addInitScript(() => {
      Intl.DateTimeFormat.prototype.formatToParts = () => {
        throw new RangeError("Simulated render failure in formatToParts");
      };
    });
    await launchApp("/");
    return app.getHeading("fallback.crashTitle");
  },
};

export const FALLBACK_SEQUENCES = [FALLBACK_SCENES, CRASH_SCENES];
