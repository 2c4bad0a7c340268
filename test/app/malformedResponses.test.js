import { screen } from "@testing-library/react-native";

import { WEEK_MS } from "@/lib/time/durations";

import { launchApp, proxy, takeCrashReports, waitUntil } from "../support/app";
import { enableAirplaneMode, openLink, shiftClock } from "../support/phone";
import { createInvitedAccount, launchWithPass } from "../support/scenario";
import {
  getPassCard,
  openPass,
  pullToRefresh,
  queryHeading,
  queryReadyBadge,
  readQr,
} from "../support/screen";

const HTML_PAGE = { headers: { "content-type": "text/html" }, body: "<html>Maintenance</html>" };

function createJsonResponse(status, value) {
  return { status, headers: { "content-type": "application/json" }, body: JSON.stringify(value) };
}

test.each([
  ["an HTML page", HTML_PAGE],
  ["an empty object", createJsonResponse(200, {})],
  ["null", createJsonResponse(200, null)],
])("when every route answers 200 with %s, the stored account stays usable", async (_, response) => {
  await launchWithPass();
  proxy.rewriteResponses(undefined, () => response);
  // A week makes the app renew its token too.
  shiftClock(WEEK_MS);

  await launchApp();
  await openPass();
  expect(readQr()).not.toBeNull();
  expect(takeCrashReports()).not.toEqual([]);

  await enableAirplaneMode();
  await launchApp();
  expect(queryReadyBadge()).toBeOnTheScreen();
});

test.each([
  ["secret", /\/secret$/],
  ["selfie", /^GET \/selfies/],
])("an HTML page is not stored as the %s", async (_, route) => {
  proxy.rewriteResponses(route, () => HTML_PAGE);

  await launchWithPass();

  expect(queryReadyBadge()).not.toBeOnTheScreen();
  expect(takeCrashReports()).not.toEqual([]);
});

test("an HTML page in place of an invitation offers a retry", async () => {
  const { invitation } = await createInvitedAccount();
  await launchApp();
  proxy.rewriteResponses(/^GET \/invitations\//, () => HTML_PAGE);

  await openLink(invitation.url);

  expect(queryHeading("This invitation didn't load")).toBeOnTheScreen();
  expect(takeCrashReports()).toHaveLength(1);
});

test("a 404 page from a gateway does not remove the pass", async () => {
  await launchWithPass();
  proxy.rewriteResponses(/^GET \/passes/, () => ({ ...HTML_PAGE, status: 404 }));

  await openPass();

  expect(readQr()).not.toBeNull();
});

test("a 503 shows the server's message above the cached passes", async () => {
  await launchWithPass();
  const error = { code: "unavailable", message: "Hometime is busy." };
  proxy.rewriteResponses("GET /passes", () => createJsonResponse(503, error));

  await pullToRefresh();

  expect(screen.getByText(error.message)).toBeOnTheScreen();
  expect(getPassCard()).toBeEnabled();
});

test("a socket message that is not JSON closes the socket, and does not crash", async () => {
  await launchWithPass();

  proxy.sendToSockets("<html>");

  await waitUntil(() => expect(proxy.countOpenSockets()).toBe(0));
  expect(getPassCard()).toBeEnabled();
});

test("a school time zone that the phone does not know still gives a QR", async () => {
  proxy.rewriteResponses(/^GET \/passes/, (response) => ({
    ...response,
    body: response.body.toString().replace("America/Los_Angeles", "America/Newly_Named"),
  }));
  await launchWithPass({ validUntil: new Date(Date.now() + WEEK_MS).toISOString() });

  await openPass();

  expect(readQr()).not.toBeNull();
});
