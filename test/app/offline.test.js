import { screen } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@/lib/api/apiClient";
import { MINUTE_MS, WEEK_MS } from "@/lib/time/durations";

import { fileSystem } from "../fakes/fileSystem";
import { asyncStorage, secureStore } from "../fakes/storage";
import { advanceTime, launchApp, proxy, takeCrashReports } from "../support/app";
import { enableAirplaneMode, setPhoneAndServerTime, shiftClock } from "../support/phone";
import { createAccount, launchWithPass, recordPickup } from "../support/scenario";
import {
  expectQrAccepted,
  getPassCard,
  openPass,
  openPassAfterOfflineLaunch,
  openTab,
  pressButton,
  pullToRefresh,
  queryHeading,
  queryOfflineBanner,
  queryReadyBadge,
  readQr,
} from "../support/screen";

function formatPhoneTime(timestamp) {
  return new Date(timestamp).toLocaleTimeString("en-US", { timeStyle: "short" }).replace(/\s/, " ");
}

describe("without a network", () => {
  test("a cold start shows the Wallet, the QR, the selfie and the history", async () => {
    const { school, pass } = await launchWithPass();
    await recordPickup({ school, pass });
    await launchApp();
    await enableAirplaneMode();

    await launchApp();

    expect(queryOfflineBanner()).toBeOnTheScreen();
    await openPass();
    expect(JSON.parse(readQr()).p).toBe(pass.id);
    expect(fileSystem.files.has(screen.getByLabelText("Your photo").props.source.uri)).toBe(true);
    await pressButton("Back");
    await openTab("History");
    expect(screen.getByText("Mia T.")).toBeOnTheScreen();
    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  test("seven days offline: the QR renders", async () => {
    setPhoneAndServerTime("2040-01-10T12:00:00Z");
    await launchWithPass();
    await enableAirplaneMode();

    shiftClock(WEEK_MS);
    await launchApp();
    await openPass();

    expect(JSON.parse(readQr()).w).toBe(Date.parse("2040-01-17T12:00:00Z") / 30_000);
    expect(queryOfflineBanner()).toHaveTextContent(/last checked Jan 1[01], /);
  });

  test.each([
    ["fast", 10 * MINUTE_MS],
    ["slow", -10 * MINUTE_MS],
  ])(
    "the phone's clock is 10 minutes %s, it syncs, then goes offline: the server accepts its QR",
    async (_, clockErrorMs) => {
      shiftClock(clockErrorMs);
      const { school, pass } = await launchWithPass();

      await openPassAfterOfflineLaunch();

      await expectQrAccepted({ school, pass });
    },
  );

  test("reconnecting removes the banner and shows a revocation that was missed", async () => {
    const { family, pass } = await launchWithPass();
    const disableAirplaneMode = await enableAirplaneMode();
    await family.parent.revokePass(pass.id);

    await disableAirplaneMode();

    expect(queryOfflineBanner()).not.toBeOnTheScreen();
    expect(getPassCard()).toHaveAccessibleName(/Revoked/);
  });

  test("a first load offers a retry, and does not claim that the Wallet is empty", async () => {
    await createAccount();
    const removeFault = proxy.dropRequests();
    await launchApp();
    expect(queryHeading("Your passes didn't load")).toBeOnTheScreen();

    removeFault();
    await pressButton("Try again");

    expect(queryHeading("No passes yet.")).toBeOnTheScreen();
  });
});

describe("when the server accepts connections and never answers", () => {
  beforeEach(async () => {
    await launchWithPass();
    proxy.holdResponses();
    await launchApp();
  });

  test("the cached Wallet and QR show at once, with no response and no timer", async () => {
    await openPass();

    expect(readQr()).not.toBeNull();
  });

  test("a spinner appears beside the cached passes", async () => {
    await advanceTime(1_000);

    expect(screen.getByRole("progressbar", { name: "Checking your passes" })).toBeOnTheScreen();
    expect(getPassCard()).toBeEnabled();
  });

  test("the timeout counts as offline", async () => {
    expect(queryOfflineBanner()).not.toBeOnTheScreen();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(queryOfflineBanner()).toBeOnTheScreen();
  });
});

test("'last checked' advances only on success", async () => {
  setPhoneAndServerTime("2040-01-10T12:01:00Z");
  await launchWithPass();
  shiftClock(2 * MINUTE_MS);
  await pullToRefresh();

  proxy.dropRequests();
  shiftClock(2 * MINUTE_MS);
  await pullToRefresh();

  expect(queryOfflineBanner()).toHaveTextContent(
    `Offline – pass status last checked ${formatPhoneTime("2040-01-10T12:03:00Z")}`,
  );
});

describe("'Ready without signal'", () => {
  test.each([
    ["secret", /\/secret$/],
    ["selfie", /^GET \/selfies/],
  ])("waits for the %s, which the next refresh fetches", async (_, route) => {
    const removeFault = proxy.dropRequests(route);
    await launchWithPass();
    expect(queryReadyBadge()).not.toBeOnTheScreen();

    removeFault();
    await pullToRefresh();

    expect(queryReadyBadge()).toBeOnTheScreen();
  });

  test.each([
    ["pass list", () => (asyncStorage.canWrite = false)],
    ["secret", () => (secureStore.canWrite = false)],
    ["selfie", () => (fileSystem.isFull = true)],
  ])("is absent when the %s cannot be stored, and the QR still shows", async (_, breakStorage) => {
    breakStorage();
    await launchWithPass();
    await launchApp();

    expect(queryReadyBadge()).not.toBeOnTheScreen();
    await openPass();
    expect(readQr()).not.toBeNull();
    expect(takeCrashReports()).not.toEqual([]);
  });

  test("is absent from an empty Wallet", async () => {
    await createAccount();

    await launchApp();

    expect(queryReadyBadge()).not.toBeOnTheScreen();
  });
});
