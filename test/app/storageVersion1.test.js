import { screen } from "@testing-library/react-native";

import { DOCUMENT_DIRECTORY, fileSystem } from "../fakes/fileSystem";
import { asyncStorage, secureStore } from "../fakes/storage";
// Phones hold this data. Never edit it: migrate it, and add a fixture for the new version.
import storedData from "../fixtures/storageVersion1.json";
import { launchApp, proxy } from "../support/app";
import { acceptPrompt } from "../support/phone";
import {
  getButton,
  openPass,
  openTab,
  pressButton,
  queryHeading,
  queryOfflineBanner,
  queryReadyBadge,
  querySheet,
  readQr,
} from "../support/screen";

/** The phone's clock is 10 minutes fast; the stored pickup happened a minute ago. */
const PHONE_TIME = "2027-01-09T23:42:00Z";

let removeFault;

function loadItems(storage, valuesByKey) {
  for (const [key, value] of Object.entries(valuesByKey)) {
    storage.items.set(key, JSON.stringify(value));
  }
}

beforeEach(async () => {
  loadItems(asyncStorage, storedData.asyncStorage);
  loadItems(secureStore, storedData.secureStorage);
  for (const path of storedData.documentFiles) {
    fileSystem.files.set(`${DOCUMENT_DIRECTORY}/${path}`, new Uint8Array([0xff, 0xd8]));
  }
  jest.setSystemTime(new Date(PHONE_TIME));
  removeFault = proxy.dropRequests();
  await launchApp();
});

test("resumes the pending invitation and the pending sign-out", () => {
  const token = storedData.asyncStorage.pendingInvitationToken.data;

  expect(proxy.countRequests(`GET /invitations/${token}`)).toBe(1);
  expect(proxy.countRequests("DELETE /auth/session")).toBe(1);
});

test("does not repeat the confirmation of a pickup that was seen", async () => {
  const [latestPickup] = storedData.asyncStorage.pickups.data.pickups;
  const pass = storedData.asyncStorage.passes.data.passes.find(({ state }) => state === "used");
  const body = JSON.stringify({ pass, latestPickup, serverTime: latestPickup.at });
  await pressButton("Close");
  removeFault();
  proxy.rewriteResponses(`GET /passes/${pass.id}`, () => ({ body }));

  await openPass("Mia T.");
  await acceptPrompt();

  expect(queryHeading("Used")).toBeOnTheScreen();
  expect(querySheet()).toBeNull();
});

describe("offline, it opens", () => {
  beforeEach(() => pressButton("Close"));

  test("the QR, behind the lock and on the corrected clock", async () => {
    expect(queryReadyBadge()).toBeOnTheScreen();
    expect(queryOfflineBanner()).toBeOnTheScreen();

    await openPass("Ada, Kofi, Zuri");
    await acceptPrompt();

    expect(JSON.parse(readQr())).toEqual({
      p: "01a2fcca-6341-711d-92d6-47491d73fa0f",
      d: "01a2fcca-560e-7c48-af4f-12a004dc0614",
      w: 59984584,
      h: "9eec061b80d081df",
    });
  });

  test("the history", async () => {
    await openTab("History");
    await acceptPrompt();

    expect(screen.getByText("Mia T.")).toBeOnTheScreen();
    expect(screen.getByText("Flagged for review")).toBeOnTheScreen();
  });

  test("the profile and the preferences", async () => {
    await openTab("Settings");

    expect(screen.getByText("Rosa Alvarez")).toBeOnTheScreen();
    expect(getButton(/^Appearance/)).toHaveTextContent(/Dark/);
  });
});
