import { act } from "@testing-library/react-native";

import { display, getDisplayStatus, USER_BRIGHTNESS } from "../fakes/display";
import { createPush, tapPush } from "../fakes/notifications";
import { qrEncoder } from "../fakes/rendering";
import { setAppState } from "../fakes/system";
import { advanceTime, backend, triggerEvent, waitUntil } from "../support/app";
import {
  enableAirplaneMode,
  moveToBackground,
  moveToForeground,
  openLink,
  setPhoneAndServerTime,
  shiftClock,
} from "../support/phone";
import { launchWithPass } from "../support/scenario";
import { openPass, pressButton, readQr } from "../support/screen";

const GATE_STATUS = { brightness: 1, isKeptAwake: true, isCaptureBlocked: true };
const NORMAL_STATUS = { brightness: USER_BRIGHTNESS, isKeptAwake: false, isCaptureBlocked: false };
const WINDOW_START = "2040-01-10T23:00:00Z";
const FIRST_WINDOW_INDEX = Date.parse(WINDOW_START) / 30_000;

let account;

beforeEach(async () => {
  setPhoneAndServerTime(WINDOW_START);
  account = await launchWithPass();
  await openPass();
});

function listEncodedWindowOffsets() {
  return qrEncoder.payloads.map((payload) => JSON.parse(payload).w - FIRST_WINDOW_INDEX);
}

test("a QR gets full brightness, keeps the screen awake and blocks screenshots", () => {
  expect(getDisplayStatus()).toEqual(GATE_STATUS);
});

describe("brightness is restored after", () => {
  test("going back", async () => {
    await pressButton("Back");

    expect(getDisplayStatus()).toEqual(NORMAL_STATUS);
  });

  test("backgrounding, while the app switcher's preview stays blocked", async () => {
    await moveToBackground();

    expect(getDisplayStatus()).toEqual({ ...NORMAL_STATUS, isCaptureBlocked: true });
  });

  test("revocation", async () => {
    await account.family.parent.revokePass(account.pass.id);

    await waitUntil(() => expect(getDisplayStatus()).toEqual(NORMAL_STATUS));
  });

  test("another screen covers the QR", async () => {
    await openLink("hometime://invite/incomplete");

    expect(getDisplayStatus()).toEqual(NORMAL_STATUS);
  });

  test("leaving and returning faster than the brightness calls complete", async () => {
    for (const appState of ["background", "active", "background", "active"]) {
      act(() => setAppState(appState));
    }

    await pressButton("Back");

    expect(getDisplayStatus()).toEqual(NORMAL_STATUS);
  });
});

test("a brightness chosen while in the background is the one that is restored", async () => {
  await moveToBackground();
  display.systemBrightness = 0.7;

  await moveToForeground();
  expect(getDisplayStatus()).toEqual(GATE_STATUS);
  await pressButton("Back");

  expect(getDisplayStatus().brightness).toBe(0.7);
});

test("a pass opened on top of another pass takes over the display", async () => {
  const { id } = await backend.createPass(account.family, account.delegate, { type: "red" });

  await triggerEvent(() => tapPush(createPush({ type: "pass.updated", passId: id })));
  expect(JSON.parse(readQr()).p).toBe(id);
  expect(getDisplayStatus()).toEqual(GATE_STATUS);
  await moveToBackground();

  expect(getDisplayStatus().brightness).toBe(USER_BRIGHTNESS);
});

test("95 s in the background: the first QR shown on return is the current one", async () => {
  await enableAirplaneMode();
  await moveToBackground();
  expect(readQr()).toBeNull();

  shiftClock(95_000);
  await moveToForeground();

  expect(listEncodedWindowOffsets()).toEqual([0, 3]);
});

test("the QR is encoded exactly once per 30 s window, despite the countdown and the polls", async () => {
  await advanceTime(61_000);

  expect(listEncodedWindowOffsets()).toEqual([0, 1, 2]);
});
