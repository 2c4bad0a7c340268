import { screen } from "@testing-library/react-native";

import { OKAFOR_FAMILY } from "../../dev/demo/demoData";
import { camera } from "../fakes/camera";
import { createPush, deliverPush, notifications } from "../fakes/notifications";
import { PERMISSIONS } from "../fakes/permissions";
import { qrEncoder } from "../fakes/rendering";
import { system } from "../fakes/system";
import { advanceTime, backend, launchApp, triggerEvent, waitUntil } from "../support/app";
import {
  enableAirplaneMode,
  openLink,
  rejectPrompt,
  setPhoneAndServerTime,
} from "../support/phone";
import {
  addPassFromFamily,
  createAccount,
  createInvitedAccount,
  launchWithoutSelfie,
  launchWithPass,
} from "../support/scenario";
import {
  expectQrAccepted,
  getButton,
  getPassCard,
  openPass,
  openTab,
  pressButton,
  queryHeading,
  queryOfflineBanner,
  queryPassCards,
  querySheet,
  readQr,
  readQrForScan,
  signIn,
  submitSelfie,
} from "../support/screen";

/** The server runs on the real clock, so the school is put where it is now 19:00 to 19:59. */
function getEveningTimeZone() {
  const hoursBehindUtc = ((new Date().getUTCHours() - 19 + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

test("check 1: a valid number and code lead to the selfie, then to the empty Wallet", async () => {
  await launchApp();

  await signIn(await backend.allocatePhone());
  expect(queryHeading("Take your photo")).toBeOnTheScreen();
  await submitSelfie();

  expect(queryHeading("No passes yet.")).toBeOnTheScreen();
  expect(screen.getByText("Ask a parent to send you one.")).toBeOnTheScreen();
  expect(getButton("Paste link")).toBeEnabled();
});

test("check 2: with the camera denied, the settings prompt shows and the Wallet is unreachable", async () => {
  camera.userAnswer = PERMISSIONS.deniedOnce;
  await launchWithoutSelfie();

  await pressButton("Open Settings");
  await openLink("hometime:///");

  expect(system.settingsOpenCount).toBe(1);
  expect(queryHeading("Hometime needs your camera")).toBeOnTheScreen();
  expect(queryHeading("Wallet")).not.toBeOnTheScreen();
});

test("check 3: an accepted blue pass link appears under its family as Active", async () => {
  const { invitation } = await createInvitedAccount();
  await launchApp();

  await openLink(invitation.url);
  await pressButton("Accept");

  expect(queryHeading("Elena Torres's family")).toBeOnTheScreen();
  expect(getPassCard()).toHaveAccessibleName(/Blue · Standing, Active/);
});

test("check 4: after 30 s the QR changes and the countdown restarts", async () => {
  setPhoneAndServerTime("2040-01-10T23:00:00Z");
  await launchWithPass();
  await openPass();
  const firstQr = readQr();

  await advanceTime(29_000);
  expect(readQr()).toBe(firstQr);
  expect(screen.getByRole("timer")).toHaveAccessibleName("New code in 1 second");
  await advanceTime(1_000);

  expect(JSON.parse(readQr()).w).toBe(JSON.parse(firstQr).w + 1);
  expect(screen.getByRole("timer")).toHaveAccessibleName("New code in 30 seconds");
});

test("check 5: releasing a red pass shows the sheet and the push, Used, and a history entry", async () => {
  const { school, pass } = await launchWithPass({ type: "red" });
  await openPass();

  const pickup = await school.staff.recordPickup(await readQrForScan());
  await waitUntil(() => expect(queryHeading("Pickup confirmed")).toBeOnTheScreen());
  const push = createPush({ type: "pickup.recorded", pickupId: pickup.id, passId: pass.id });
  await triggerEvent(() => deliverPush(push));
  expect(notifications.presented).toEqual([push.request.identifier]);

  await pressButton("Done");
  await pressButton("Back");
  expect(getPassCard()).toHaveAccessibleName(/Red · Single use, Used/);
  await openTab("History");
  expect(screen.getByText("Mia T.")).toBeOnTheScreen();
  expect(screen.getByText(/Red · Single use/)).toBeOnTheScreen();
});

test("check 6: revoking an open blue pass shows Revoked and removes the QR, with no poll", async () => {
  const { family, pass } = await launchWithPass();
  await openPass();
  expect(readQr()).not.toBeNull();

  await family.parent.revokePass(pass.id);

  await waitUntil(() => expect(queryHeading("Revoked")).toBeOnTheScreen());
  expect(readQr()).toBeNull();
  await pressButton("Back");
  expect(getPassCard()).toHaveAccessibleName(/Revoked/);
});

test("check 7: passes from two families show as two groups in one account", async () => {
  await addPassFromFamily(await launchWithPass(), OKAFOR_FAMILY);

  await launchApp();

  expect(queryHeading("Elena Torres's family")).toBeOnTheScreen();
  expect(queryHeading("Daniel Okafor's family")).toBeOnTheScreen();
  expect(queryPassCards()).toHaveLength(2);
});

test("check 8: one scan of an indigo pass gives one Pickup with all three children", async () => {
  const account = await createAccount();
  const pass = await addPassFromFamily(account, OKAFOR_FAMILY, { type: "indigo" });
  await launchApp();
  await openPass("Ada, Kofi, Zuri");

  await account.school.staff.recordPickup(await readQrForScan());

  const pickups = await account.delegate.listPickups();
  expect(pickups.map(({ childIds }) => childIds)).toEqual([pass.children.map(({ id }) => id)]);
  await waitUntil(() => expect(querySheet().getByText(/^Ada, Kofi, Zuri at /)).toBeOnTheScreen());
});

test("check 9: an orange pass used in the evening, after a 16:00 close, is flagged for review", async () => {
  const schoolSettings = {
    timezone: getEveningTimeZone(),
    regularHours: "07:30-16:00",
    schoolDays: [1, 2, 3, 4, 5, 6, 7],
  };
  const { school } = await launchWithPass({ type: "orange", schoolSettings });
  await openPass();

  await school.staff.recordPickup(await readQrForScan());
  await launchApp();
  await openTab("History");

  expect(screen.getByText(/^[78]:\d\d\sPM$/)).toBeOnTheScreen();
  expect(screen.getByText("Flagged for review")).toBeOnTheScreen();
});

test("check 10: with the lock on, a cancelled prompt shows no QR", async () => {
  await launchWithPass({ profile: { biometricLock: true } });

  await openPass();
  await rejectPrompt("user_cancel");

  expect(queryHeading("This pass is locked")).toBeOnTheScreen();
  expect(qrEncoder.payloads).toEqual([]);
});

test("check 11: in airplane mode the QR renders under the offline banner", async () => {
  const { school, pass } = await launchWithPass();
  await enableAirplaneMode();

  await openPass();

  expect(queryOfflineBanner()).toBeOnTheScreen();
  await expectQrAccepted({ school, pass });
});

test("check 12: a link older than 7 days says that it has expired and adds no pass", async () => {
  const { delegate, invitation } = await createInvitedAccount();
  await backend.expireInvitation(invitation.token);
  await launchApp();

  await openLink(invitation.url);
  expect(queryHeading(/^This invitation has expired/)).toBeOnTheScreen();
  await pressButton("Go to Wallet");

  expect(queryHeading("No passes yet.")).toBeOnTheScreen();
  expect(await delegate.listPasses()).toEqual([]);
});
