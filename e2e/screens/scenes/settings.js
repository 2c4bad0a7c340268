/** Closes any open sheet, then taps the row whose title is `titleKey`. */
async function selectRow({ app, page }, titleKey) {
  await page.keyboard.press("Escape");
  await app.sheet.waitFor({ state: "detached" });
  await page.getByRole("button", { name: app.t(titleKey) }).click();
}

function createSheetScene(rowTitleKey) {
  return async (context) => {
    await selectRow(context, rowTitleKey);
    return context.app.sheet;
  };
}

const PROFILE_SCENES = {
  settings: async ({ app, launchApp, getText }) => {
    await launchApp("/");
    await getText("wallet.ready").waitFor();
    await app.openTab("settings.title");
    return getText("settings.retake");
  },
  "settings-scrolled": async ({ app, device }) => {
    await device.scrollTo(app.getButton("settings.deleteAccount"));
    return app.getButton("settings.deleteAccount");
  },
  "settings-appearance": createSheetScene("preferences.theme"),
  "settings-language": createSheetScene("preferences.language"),
  "settings-sign-out": createSheetScene("settings.signOut"),
  "settings-name": createSheetScene("settings.edit"),
  "settings-name-empty-keyboard": async ({ device, getField, getText }) => {
    await getField("settings.nameLabel").clear();
    await device.showKeyboard();
    await getField("settings.nameLabel").press("Enter");
    return getText("settings.nameEmpty");
  },
  "settings-retake": async (context) => {
    await context.device.hideKeyboard();
    await selectRow(context, "settings.retake");
    return context.app.sheet;
  },
  "selfie-retake": async ({ app }) => {
    await app.getButton("settings.retakeConfirm").click();
    await app.getButton("selfie.shutter").click({ trial: true });
    return app.getHeading("selfie.title");
  },
};

const REMOVAL_SCENES = {
  "remove-pass": async (context) => {
    await context.launchApp("/");
    await context.app.openTab("settings.title");
    await selectRow(context, "removePass.title");
    return context.getText("passType.indigo.label");
  },
  "remove-pass-active": createSheetScene("passType.indigo.label"),
  "remove-pass-ended": createSheetScene("status.used"),
  "remove-pass-busy": async ({ app, busyButton, network }) => {
    await network.holdRequests();
    await app.getButton("removePass.confirm").click();
    return busyButton;
  },
  "remove-pass-failed": async ({ network, getText }) => {
    await network.timeOutRequests();
    return getText("errors.timeout");
  },
};

const NEW_ACCOUNT_SCENES = {
  "remove-pass-empty": async (context) => {
    await context.launchApp("/", await context.backend.createDelegate());
    await context.app.openTab("settings.title");
    await selectRow(context, "removePass.title");
    return context.app.getHeading("removePass.emptyTitle");
  },
  "settings-delete-account": async (context) => {
    await context.app.getButton("common.back").click();
    await selectRow(context, "settings.deleteAccount");
    return context.app.sheet;
  },
  "sign-in-account-deleted": async ({ app, getText }) => {
    await app.getButton("settings.deleteConfirm").click();
    return getText("signIn.accountDeleted");
  },
};

export const SETTINGS_SEQUENCES = [PROFILE_SCENES, REMOVAL_SCENES, NEW_ACCOUNT_SCENES];
