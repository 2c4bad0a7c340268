import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/time/durations";

import { OKAFOR_FAMILY } from "../../dev/demo/demoData";
import { createPush, deliverPush } from "../fakes/notifications";
import { system } from "../fakes/system";
import {
  advanceTime,
  launchApp,
  proxy,
  triggerEvent,
  waitForIdle,
  waitUntil,
} from "../support/app";
import { setPhoneAndServerTime } from "../support/phone";
import { addPassFromFamily, launchWithPass, recordPickup } from "../support/scenario";
import {
  getPassCard,
  openPass,
  openTab,
  pressBackOnSheet,
  pressButton,
  queryHeading,
  querySheet,
  readQr,
} from "../support/screen";

let account;

beforeEach(async () => {
  account = await launchWithPass();
  await openPass();
});

async function waitForSheet(title) {
  await waitUntil(() => expect(queryHeading(title)).toBeOnTheScreen());
  await waitForIdle();
}

describe("the confirmation sheet", () => {
  test("comes with one success haptic and an announcement", async () => {
    await recordPickup(account);

    await waitForSheet("Pickup confirmed");
    await advanceTime(3_000);

    expect(system.haptics).toEqual(["success"]);
    expect(system.announcements).toContainEqual(
      expect.stringMatching(/^Pickup confirmed\sMia T\. at \d/),
    );
  });

  test("opens by the 3 s poll when the socket is half-open", async () => {
    proxy.muteSockets();
    await recordPickup(account);

    await advanceTime(3_000);

    expect(queryHeading("Pickup confirmed")).toBeOnTheScreen();
  });

  test("closes with Android's back button, and stays closed after a restart", async () => {
    await recordPickup(account);
    await waitForSheet("Pickup confirmed");

    await pressBackOnSheet();
    expect(querySheet()).toBeNull();
    await launchApp();
    await openPass();

    expect(querySheet()).toBeNull();
  });

  test("does not open for a pickup that is 5 minutes old", async () => {
    await pressButton("Back");
    const pickup = await recordPickup(account);
    setPhoneAndServerTime(Date.parse(pickup.at) + 5 * MINUTE_MS);

    await launchApp();
    await openPass();

    expect(querySheet()).toBeNull();
  });

  test("does not open for a push alone", async () => {
    const push = createPush({ type: "pickup.recorded", passId: account.pass.id });

    await triggerEvent(() => deliverPush(push));

    expect(querySheet()).toBeNull();
  });

  test("leads to the next child's QR with one tap", async () => {
    const nextPass = await addPassFromFamily(account, OKAFOR_FAMILY);
    await recordPickup(account);
    await waitForSheet("Pickup confirmed");

    await pressButton("Next pass: Ada O.");

    expect(JSON.parse(readQr()).p).toBe(nextPass.id);
    expect(querySheet()).toBeNull();
  });
});

describe("a failed identity check", () => {
  beforeEach(async () => {
    await recordPickup(account, "failed");
    await waitForSheet("Not released");
  });

  test("never shows 'Pickup confirmed'", async () => {
    expect(screen.queryByText(/Pickup confirmed/)).not.toBeOnTheScreen();
    expect(system.announcements.join()).not.toContain("Pickup confirmed");
    expect(system.haptics).toEqual(["error"]);

    await launchApp();
    expect(getPassCard()).not.toHaveAccessibleName(/Picked up/);
    await openTab("History");
    expect(screen.getByText(/^Not released/)).toBeOnTheScreen();
  });

  test("leaves the QR usable", async () => {
    await pressButton("Close");

    expect(readQr()).not.toBeNull();
  });

  test("is replaced by the confirmation of a later release", async () => {
    await recordPickup(account);

    await waitForSheet("Pickup confirmed");

    expect(system.haptics).toEqual(["error", "success"]);
  });
});
