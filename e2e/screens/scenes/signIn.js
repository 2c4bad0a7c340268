/** Returns a code that differs from `code` in its first digit. */
function getWrongCode(code, attemptNumber) {
  return `${(Number(code[0]) + attemptNumber) % 10}${code.slice(1)}`;
}

async function submitWrongCode({ account, backend, getField }, attemptNumber) {
  const code = await backend.readSignInCode(account.delegate.phone);
  await getField("code.label").fill(getWrongCode(code, attemptNumber));
}

const PHONE_SCENES = {
  "sign-in": async ({ app, page }) => {
    await page.goto("/");
    return app.getButton("signIn.send");
  },
  "sign-in-country-picker": async ({ page, getField }) => {
    await page.getByRole("button", { name: "+1" }).click();
    return getField("signIn.countrySearch");
  },
  "sign-in-country-search-keyboard": async ({ device, page, getField }) => {
    await getField("signIn.countrySearch").fill("gu");
    await device.showKeyboard();
    return page.getByRole("radio", { name: "Guatemala" });
  },
  "sign-in-country-no-match-keyboard": async ({ getField, getText }) => {
    await getField("signIn.countrySearch").fill("Atlantis");
    return getText("signIn.noCountry");
  },
  "sign-in-keyboard": async ({ app, page, getField }) => {
    await page.keyboard.press("Escape");
    await app.sheet.waitFor({ state: "detached" });
    await getField("signIn.phoneLabel").fill("4155550132");
    return app.getButton("signIn.send");
  },
  "sign-in-invalid-keyboard": async ({ app, getText }) => {
    await app.requestCode("41555");
    return getText("signIn.invalidPhone");
  },
  "sign-in-refused": async ({ app, device, page }) => {
    await device.hideKeyboard();
    await app.requestCode("5555550132");
    return page.getByRole("alert");
  },
  "sign-in-busy": async ({ app, busyButton, network }) => {
    await network.holdRequests();
    await app.requestCode("4155550132");
    return busyButton;
  },
  "sign-in-timeout": async ({ network, getText }) => {
    await network.timeOutRequests();
    return getText("errors.timeout");
  },
  "sign-in-offline": async ({ network, getField, getText }) => {
    await getField("signIn.phoneLabel").clear();
    await network.setOffline(true);
    return getText("signIn.offline");
  },
};

const CODE_SCENES = {
  code: async ({ account, app, page, getField }) => {
    await page.goto("/");
    await app.requestCode(account.delegate.phone);
    return getField("code.label");
  },
  "code-keyboard": async ({ device, getField }) => {
    await getField("code.label").fill("482");
    await device.showKeyboard();
    return getField("code.label");
  },
  "code-incorrect-keyboard": async (context) => {
    await submitWrongCode(context, 1);
    return context.getText("code.triesLeft", { count: 4 });
  },
  "code-no-tries-left": async (context) => {
    await context.device.hideKeyboard();
    for (const attemptNumber of [2, 3, 4]) {
      await submitWrongCode(context, attemptNumber);
      await context.getText("code.triesLeft", { count: 5 - attemptNumber }).waitFor();
    }
    await submitWrongCode(context, 5);
    return context.getText("code.noTriesLeft");
  },
  "code-expired": async (context) => {
    const { app, page } = context;
    await submitWrongCode(context, 6);
    return page.getByRole("alert").filter({ hasNotText: app.t("code.incorrect") });
  },
  "code-busy": async (context) => {
    await context.network.holdRequests();
    await submitWrongCode(context, 7);
    return context.busyButton;
  },
  "code-timeout": async ({ network, getText }) => {
    await network.timeOutRequests();
    return getText("errors.timeout");
  },
  "code-resend-available": async ({ app, page, getField }) => {
    await getField("code.label").clear();
    await page.clock.setSystemTime(Date.now() + 60_000);
    return app.getButton("code.resend");
  },
  "code-offline": async ({ network, getText }) => {
    await network.setOffline(true);
    return getText("code.offline");
  },
};

export const SIGN_IN_SEQUENCES = [PHONE_SCENES, CODE_SCENES];
