import { test as baseTest } from "@playwright/test";
import { connectTestBackend } from "../../dev/backend/connectTestBackend";
import { AppPage } from "./AppPage";

export { expect } from "@playwright/test";

export const test = baseTest.extend({
  baseURL: ({}, use) => use(process.env.HOMETIME_TEST_WEB_URL),
  backend: ({}, use) => use(connectTestBackend()),

  /** Maple Grove Elementary, with its signed-in `staff` and `administrator`. */
  school: async ({ backend }, use) => use(await backend.createSchool()),
  /** Elena Torres, the signed-in `parent`, and her child Mia T. */
  family: async ({ backend, school }, use) => use(await backend.createFamily(school)),
  /** An account with a selfie and no passes. */
  delegate: async ({ backend }, use) => use(await backend.createDelegate()),

  /** The app, not yet launched. An uncaught exception or a crash report fails the test. */
  app: async ({ page, backend, locale }, use) => {
    const errorMessages = [];
    page.on("pageerror", (error) => errorMessages.push(error.stack));
    page.on("console", (message) => {
      if (message.text().startsWith("crash report")) errorMessages.push(message.text());
    });
    await page.addInitScript((apiUrl) => (globalThis.hometimeApiUrl = apiUrl), backend.apiUrl);

    await use(new AppPage({ page, backend, language: new Intl.Locale(locale).language }));

    if (errorMessages.length > 0) throw new Error(`The app failed:\n${errorMessages.join("\n")}`);
  },
});
