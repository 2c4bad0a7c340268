function getFilter({ app, page }, labelKey) {
  return page.getByRole("radio", { name: app.t(labelKey) });
}

const FULL_WALLET_SCENES = {
  wallet: async ({ account, launchApp, getText }) => {
    await account.recordPickup(account.passes.blue);
    await launchApp("/");
    return getText("wallet.ready");
  },
  "wallet-after-retake": async ({ account, app, page }) => {
    await account.delegate.uploadSelfie();
    await page.reload();
    return page
      .getByRole("button", { name: app.t("wallet.pickedUp", { time: "" }) })
      .filter({ hasText: app.t("gate.bringId") });
  },
  "wallet-active": async (context) => {
    await getFilter(context, "wallet.filter.active").click();
    const card = context.page.getByRole("button", { name: context.app.t("passType.indigo.label") });
    await context.device.scrollTo(card);
    return card;
  },
  "wallet-revoked": async (context) => {
    await getFilter(context, "wallet.filter.revoked").click();
    return context.page.getByRole("button", { name: context.app.t("status.revoked") });
  },
  "wallet-invitation": async (context) => {
    await getFilter(context, "wallet.filter.all").click();
    await context.account.createInvitation({ sentVia: "sms" });
    return context.getText("accept.title");
  },
  "wallet-invitations-collapsed": async ({ account, getText }) => {
    await account.createInvitation({ sentVia: "sms", type: "indigo" });
    return getText("wallet.invitationCount", { invitationCount: 2 });
  },
  "wallet-invitations-expanded": async ({ page }) => {
    await page.locator('[aria-expanded="false"]').click();
    return page.getByRole("button", { expanded: true });
  },
  "wallet-guide": async ({ app }) => {
    await app.getButton("guide.title").click();
    return app.sheet;
  },
  "wallet-offline": async ({ app, network, page }) => {
    await app.getButton("common.done").click();
    await app.sheet.waitFor({ state: "detached" });
    await network.setOffline(true);
    return page.getByRole("alert");
  },
  "wallet-offline-scrolled": async ({ app, device, page }) => {
    const name = app.t("status.starts", { start: "" });
    await device.scrollTo(page.getByRole("button", { name }));
    return page.getByRole("alert");
  },
  "wallet-slow-refresh": async ({ app, network, page }) => {
    await network.holdRequests();
    await network.setOffline(false);
    await page.reload();
    return page.getByRole("progressbar", { name: app.t("wallet.refreshing") });
  },
};

const EMPTY_WALLET_SCENES = {
  "wallet-loading": async ({ app, backend, launchApp, network, loadingIndicator }) => {
    await network.holdRequests(/passes/);
    await launchApp("/", await backend.createDelegate());
    await app.getHeading("wallet.title").waitFor();
    return loadingIndicator;
  },
  "wallet-timeout": async ({ app, network }) => {
    await network.timeOutRequests();
    return app.getHeading("wallet.loadFailed");
  },
  "wallet-empty": async ({ app, network, page }) => {
    await network.allowRequests();
    await page.reload();
    return app.getHeading("wallet.emptyTitle");
  },
  "add-pass": async ({ app }) => {
    await app.getButton("addPass.title").click();
    return app.sheet;
  },
  "add-pass-nothing-copied": async ({ app, page, getText }) => {
    await page.evaluate(() => navigator.clipboard.writeText("See you at three"));
    await app.sheet.getByRole("button", { name: app.t("addPass.paste") }).click();
    return getText("addPass.noLinkCopied");
  },
  "add-pass-bad-link-keyboard": async ({ device, getField, getText }) => {
    await getField("addPass.label").fill("https://example.com/menu");
    await device.showKeyboard();
    await getField("addPass.label").press("Enter");
    return getText("addPass.notInvitation");
  },
};

const FIRST_PASS_SCENES = {
  "wallet-first-invitation": async ({ account, app, backend, launchApp }) => {
    const delegate = await backend.createDelegate();
    await account.createInvitation({ phone: delegate.phone, sentVia: "sms", type: "red" });
    await launchApp("/", delegate);
    return app.getHeading("wallet.waitingTitle", { count: 1 });
  },
  "invitation-bring-id": async ({ app, getText }) => {
    await getText("accept.title").click();
    return app.getButton("accept.accept");
  },
  "wallet-pass-added": async ({ app, device, getText }) => {
    await device.disableLongTimeouts();
    await app.getButton("accept.accept").click();
    await getText("wallet.ready").waitFor();
    return getText("accept.accepted");
  },
  "pass-only-one-at-school": async ({ app, page, getText }) => {
    await page.getByRole("button", { name: app.t("passType.red.label") }).click();
    await getText("accept.accepted").waitFor({ state: "hidden" });
    return app.qrCode;
  },
  "wallet-empty-filter": async (context) => {
    await context.app.getButton("common.back").click();
    await getFilter(context, "wallet.filter.used").click();
    return context.app.getHeading("wallet.emptyFilter.used");
  },
};

export const WALLET_SEQUENCES = [FULL_WALLET_SCENES, EMPTY_WALLET_SCENES, FIRST_PASS_SCENES];
