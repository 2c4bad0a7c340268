import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { MINUTE_MS } from "@/lib/time/durations";

import { OKAFOR_FAMILY } from "../../dev/demo/demoData";
import { biometrics } from "../fakes/biometrics";
import { qrEncoder } from "../fakes/rendering";
import { asyncStorage } from "../fakes/storage";
import { setAppState } from "../fakes/system";
import { launchApp, triggerEvent } from "../support/app";
import {
  acceptPrompt,
  enableAirplaneMode,
  launchFromLink,
  moveToBackground,
  moveToForeground,
  rejectPrompt,
  shiftClock,
} from "../support/phone";
import { addPassFromFamily, launchWithPass, recordPickup } from "../support/scenario";
import {
  getButton,
  openPass,
  openTab,
  pressButton,
  queryHeading,
  readQr,
  signIn,
  signOut,
} from "../support/screen";

let account;

beforeEach(async () => {
  account = await launchWithPass({ profile: { biometricLock: true } });
});

async function unlockPass() {
  await openPass();
  await acceptPrompt();
}

function expectPrompt({ isPasscodeAllowed }) {
  expect(biometrics.prompt?.options).toMatchObject({ disableDeviceFallback: !isPasscodeAllowed });
}

describe("the QR is never mounted before the prompt succeeds", () => {
  test("from the Wallet, offline", async () => {
    await enableAirplaneMode();

    await openPass();
    expect(qrEncoder.payloads).toEqual([]);
    await acceptPrompt();

    expect(readQr()).not.toBeNull();
  });

  test("from a link at a cold start", async () => {
    await launchFromLink(`hometime://pass/${account.pass.id}`);

    expectPrompt({ isPasscodeAllowed: false });
    expect(qrEncoder.payloads).toEqual([]);
  });

  test("when the stored lock setting is lost", async () => {
    await enableAirplaneMode();
    asyncStorage.items.delete("profile");

    await launchFromLink(`hometime://pass/${account.pass.id}`);

    expect(queryHeading("Your passes didn't load")).toBeOnTheScreen();
    expect(qrEncoder.payloads).toEqual([]);
  });
});

describe("the lock prompts again", () => {
  test("each time the pass is opened", async () => {
    await unlockPass();
    await pressButton("Back");

    await openPass();

    expectPrompt({ isPasscodeAllowed: false });
    expect(readQr()).toBeNull();
  });

  test("each time History is opened", async () => {
    await openTab("History");
    await acceptPrompt();
    expect(queryHeading("No pickups yet")).toBeOnTheScreen();
    await openTab("Wallet");

    await openTab("History");

    expectPrompt({ isPasscodeAllowed: false });
    expect(queryHeading("Your history is locked")).toBeOnTheScreen();
  });

  test("after the app was in the background", async () => {
    await unlockPass();

    await moveToBackground();
    expect(biometrics.prompt).toBeNull();
    await moveToForeground();

    expectPrompt({ isPasscodeAllowed: false });
    expect(readQr()).toBeNull();
  });

  test("on Unlock, after a cancellation", async () => {
    await openPass();
    await rejectPrompt("system_cancel");
    expect(biometrics.prompt).toBeNull();

    await pressButton("Unlock");
    await acceptPrompt();

    expect(readQr()).not.toBeNull();
  });
});

describe("the lock does not prompt again", () => {
  test("for the app state change that its own prompt causes", async () => {
    await openPass();

    await triggerEvent(() =>
      setAppState(Platform.select({ ios: "inactive", android: "background" })),
    );
    await acceptPrompt();
    await moveToForeground();

    expect(biometrics.prompt).toBeNull();
    expect(readQr()).not.toBeNull();
  });

  test("for the next pass of one visit", async () => {
    const nextPass = await addPassFromFamily(account, OKAFOR_FAMILY);
    await launchApp();
    await unlockPass();

    await pressButton(/Also at this school/);

    expect(JSON.parse(readQr()).p).toBe(nextPass.id);
  });
});

describe("the passcode", () => {
  test.each(["authentication_failed", "lockout", "user_fallback"])(
    "is offered after %s",
    async (error) => {
      await openPass();

      await rejectPrompt(error);
      expectPrompt({ isPasscodeAllowed: true });
      await acceptPrompt();

      expect(readQr()).not.toBeNull();
    },
  );

  test("is offered on the locked screen, and its failure keeps the pass locked", async () => {
    await openPass();
    await rejectPrompt();

    await pressButton("Use passcode");
    expectPrompt({ isPasscodeAllowed: true });
    await rejectPrompt("authentication_failed");

    expect(qrEncoder.payloads).toEqual([]);
  });

  test("is asked for at once when the biometrics were removed", async () => {
    biometrics.enrollment = "passcode";

    await openPass();

    expectPrompt({ isPasscodeAllowed: true });
  });
});

test("a prompt that succeeds while the user leaves the app does not unlock a later visit", async () => {
  await openPass();
  await moveToBackground();
  await acceptPrompt();

  shiftClock(MINUTE_MS);
  await moveToForeground();

  expect(getButton("Unlock")).toBeEnabled();
  expect(qrEncoder.payloads).toEqual([]);
});

test("a pickup's sheet waits for the unlock", async () => {
  await openPass();
  await recordPickup(account);
  expect(screen.queryByText(/Mia/)).not.toBeOnTheScreen();

  await acceptPrompt();

  expect(queryHeading("Pickup confirmed")).toBeOnTheScreen();
});

describe("signing in again", () => {
  test("turns the lock off on a phone that has no screen lock", async () => {
    biometrics.enrollment = "none";
    await openPass();
    expect(qrEncoder.payloads).toEqual([]);

    await pressButton("Sign in again");
    await pressButton("Yes, sign out");
    await signIn(account.delegate.phone);
    await openPass();

    expect(readQr()).not.toBeNull();
  });

  test("keeps the lock on any other phone", async () => {
    await signOut();

    await signIn(account.delegate.phone);
    await openPass();

    expect(queryHeading("This pass is locked")).toBeOnTheScreen();
  });
});
