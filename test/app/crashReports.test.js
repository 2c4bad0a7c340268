import { inspect } from "node:util";

import { crashlytics } from "../fakes/crashlytics";
import { qrEncoder } from "../fakes/rendering";
import { asyncStorage, secureStore } from "../fakes/storage";
import { backend, launchApp, proxy, takeCrashReports } from "../support/app";
import { takeConsoleMessages } from "../support/consoleOutput";
import { launchFromLink } from "../support/phone";
import { launchWithPass, readStoredValue } from "../support/scenario";
import {
  getPassCard,
  openPass,
  pressButton,
  pullToRefresh,
  queryHeading,
  readQr,
} from "../support/screen";

function failEveryRequest() {
  proxy.rewriteResponses(undefined, (response) => ({ ...response, status: 500 }));
}

test("the handler for fatal errors is installed before any sign-in", async () => {
  await launchApp();

  expect(crashlytics.hasFatalErrorHandler).toBe(true);
});

test("a non-fatal error is recorded with the delegate's id", async () => {
  const { delegate } = await launchWithPass();
  const { id } = await delegate.api.get("/me");
  failEveryRequest();

  await pullToRefresh();

  expect(takeCrashReports()).toContainEqual({ userId: id, error: expect.any(Error) });
});

test("reports hold no token, secret, phone number or name", async () => {
  const { family, delegate, pass } = await launchWithPass();
  const { invitation } = await backend.createInvitation(family, delegate.phone);
  const { secret } = readStoredValue(secureStore, `secret.${pass.id}`);
  // A JSON syntax error quotes the start of the text.
  secureStore.items.set(`secret.${pass.id}`, `x${secret}`);
  asyncStorage.items.set("pickups", "Mia");
  failEveryRequest();

  await launchFromLink(invitation.url);

  const reportText = inspect(takeCrashReports(), { depth: null, showHidden: true });
  expect(reportText).toContain("status=500");
  expect(reportText).toContain("storage read failed");
  for (const value of [
    delegate.token,
    invitation.token,
    secret.slice(0, 9),
    delegate.phone,
    "Mia",
  ]) {
    expect(reportText).not.toContain(value);
  }
});

test("a build without Firebase drops its reports and works", async () => {
  crashlytics.isConfigured = false;
  await launchWithPass();
  failEveryRequest();

  await openPass();

  expect(readQr()).not.toBeNull();
});

test("a render error is recorded, and the error boundary's retry recovers", async () => {
  await launchWithPass();
  const error = new Error("render failed");
  qrEncoder.error = error;
  await openPass();
  expect(queryHeading("Something went wrong")).toBeOnTheScreen();
  expect(takeCrashReports()).toMatchObject([{ error }]);
  expect(takeConsoleMessages()).toEqual([expect.stringContaining(error.message)]);

  qrEncoder.error = null;
  await pressButton("Try again");

  expect(getPassCard()).toBeOnTheScreen();
  await openPass();
  expect(readQr()).not.toBeNull();
});
