import { screen } from "@testing-library/react-native";

import { secureStore } from "../fakes/storage";
import { system } from "../fakes/system";
import { advanceTime, backend, launchApp, proxy, triggerEvent, waitUntil } from "../support/app";
import { enableAirplaneMode, launchFromLink, setPhoneAndServerTime } from "../support/phone";
import { createAccount, launchWithPass, recordPickup } from "../support/scenario";
import {
  getButton,
  getPassCard,
  openPass,
  pressButton,
  queryHeading,
  readQr,
} from "../support/screen";

// The school is in Los Angeles, and open on weekdays from 07:30 to 16:00.
const TUESDAY_4_PM = "2040-01-10T16:00:00-08:00";
const SECOND_BEFORE_4_PM = "2040-01-10T15:59:59-08:00";

function expectReasonWithoutQr(title, body) {
  expect(queryHeading(title)).toBeOnTheScreen();
  expect(screen.getByText(body)).toBeOnTheScreen();
  expect(getButton("Call school")).toBeEnabled();
  expect(readQr()).toBeNull();
}

test("usable: shows the QR, the selfie, the names, the school and the pass type", async () => {
  await launchWithPass();

  await openPass();

  expect(readQr()).not.toBeNull();
  expect(screen.getByLabelText("Your photo")).toBeOnTheScreen();
  for (const text of ["Mia T.", "Rosa Alvarez", "Cedar Hill School", "Blue · Standing"]) {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  }
});

describe("revoked", () => {
  test("says that a parent did it, announces it, and deletes the secret", async () => {
    const { family, pass } = await launchWithPass();
    await openPass();

    await family.parent.revokePass(pass.id);

    await waitUntil(() => expectReasonWithoutQr("Revoked", /^A parent revoked this pass .* at \d/));
    expect(system.announcements).toContainEqual(expect.stringMatching(/^Revoked/));
    expect(secureStore.items.has(`secret.${pass.id}`)).toBe(false);
  });

  test("says that the school did it", async () => {
    const { school, family } = await launchWithPass();
    await openPass();

    await school.administrator.api.delete(`/staff/families/${family.id}`);

    await waitUntil(() => expectReasonWithoutQr("Revoked", /^The school revoked this pass/));
  });
});

test("used: gives the time of the pickup", async () => {
  const { school, pass } = await launchWithPass({ type: "red" });
  await recordPickup({ school, pass });

  await openPass();
  await pressButton("Done");

  expectReasonWithoutQr("Used", /^This pass was used .* at \d/);
});

test("expired: replaces the QR at validUntil, without a network", async () => {
  setPhoneAndServerTime(SECOND_BEFORE_4_PM);
  await launchWithPass({ validUntil: TUESDAY_4_PM });
  await enableAirplaneMode();
  await openPass();
  expect(readQr()).not.toBeNull();

  await advanceTime(1_000);

  expectReasonWithoutQr("Expired", /^This pass ended today at 4:00\sPM/);
});

test("notYetValid: gives the start time, and shows the QR from then on", async () => {
  setPhoneAndServerTime(SECOND_BEFORE_4_PM);
  await launchWithPass({ validFrom: TUESDAY_4_PM });
  expect(getPassCard()).toHaveAccessibleName(/Starts 4:00\sPM/);
  await enableAirplaneMode();
  await openPass();
  expectReasonWithoutQr("This pass hasn't started", /today at 4:00\sPM/);

  await advanceTime(1_000);

  expect(readQr()).not.toBeNull();
});

test("regularHours: an orange pass opens at the end of the school day, under its banner", async () => {
  setPhoneAndServerTime(SECOND_BEFORE_4_PM);
  await launchWithPass({ type: "orange" });
  expect(getPassCard()).toHaveAccessibleName(/After 4:00\sPM/);
  await openPass();
  expectReasonWithoutQr("Use a blue or red pass during school hours", /opens at 4:00\sPM/);

  await advanceTime(1_000);

  expect(readQr()).not.toBeNull();
  expect(screen.getByText("Off-hours pickup – staff will review")).toBeOnTheScreen();
});

describe("secretMissing", () => {
  test("shows a spinner while the secret is fetched", async () => {
    const releaseResponses = proxy.holdResponses(/\/secret$/);
    await launchWithPass();
    await openPass();

    await advanceTime(1_000);
    expect(screen.getByRole("progressbar", { name: "Getting your code" })).toBeOnTheScreen();
    await triggerEvent(releaseResponses);

    expect(readQr()).not.toBeNull();
  });

  test("asks for a connection when the fetch fails, and offers a retry", async () => {
    const removeFault = proxy.dropRequests(/\/secret$/);
    await launchWithPass();
    await openPass();
    expectReasonWithoutQr("Connect to update this pass", /needs a moment of signal/);

    removeFault();
    await pressButton("Try again");

    expect(readQr()).not.toBeNull();
  });
});

test("'Bring photo ID' shows until the school has passed an identity check", async () => {
  const { school, pass } = await launchWithPass();
  expect(getPassCard()).toHaveAccessibleName(/Bring photo ID/);
  await openPass();
  expect(screen.getByText(/^Bring photo ID/)).toBeOnTheScreen();

  await recordPickup({ school, pass });
  await launchApp();

  expect(getPassCard()).not.toHaveAccessibleName(/Bring photo ID/);
});

test("Call school and Directions open the phone's own apps", async () => {
  await launchWithPass();
  await openPass();

  await pressButton("Call school");
  await pressButton("Directions");

  expect(system.openedUrls).toEqual([
    "tel:+14155550100",
    expect.stringMatching(/^(maps|geo):.*120%20Maple%20Grove%20Avenue/),
  ]);
});

test("a link to another delegate's pass shows none of its data", async () => {
  const { family } = await createAccount();
  const otherPass = await backend.createPass(family, await backend.createDelegate());

  await launchFromLink(`hometime://pass/${otherPass.id}`);

  expect(queryHeading("This pass isn't in your wallet")).toBeOnTheScreen();
  expect(screen.queryByText(/Mia/)).not.toBeOnTheScreen();
});
