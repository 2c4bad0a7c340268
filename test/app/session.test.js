import { screen } from "@testing-library/react-native";

import { DAY_MS } from "@/lib/time/durations";

import { crashlytics } from "../fakes/crashlytics";
import { fileSystem } from "../fakes/fileSystem";
import { createPush, deliverPush, notifications } from "../fakes/notifications";
import { PERMISSIONS } from "../fakes/permissions";
import { asyncStorage, secureStore } from "../fakes/storage";
import { advanceTime, backend, launchApp, proxy, triggerEvent, waitUntil } from "../support/app";
import {
  enableAirplaneMode,
  moveToBackground,
  moveToForeground,
  openLink,
  shiftClock,
} from "../support/phone";
import { createAccount, launchWithPass, recordPickup, writeStoredValue } from "../support/scenario";
import { getButton, openTab, pressButton, queryHeading, signIn, signOut } from "../support/screen";

function expectNoAccountData() {
  expect([...secureStore.items.keys()]).toEqual([]);
  expect([...asyncStorage.items.keys()].filter((key) => key !== "clockOffsetMs")).toEqual([]);
  expect([...fileSystem.files.keys()]).toEqual([]);
  expect(crashlytics.userId).toBe("");
}

function expectSessionEnded(delegate) {
  return expect(delegate.listPasses()).rejects.toMatchObject({ status: 401 });
}

describe("sign-out", () => {
  test("ends the session, and erases the token, secrets, cache and selfie", async () => {
    const { delegate } = await launchWithPass();

    await signOut();

    expect(getButton("Send code")).toBeOnTheScreen();
    expectNoAccountData();
    await expectSessionEnded(delegate);
  });

  test("ends the push registration and clears the delivered pushes", async () => {
    notifications.permission = PERMISSIONS.granted;
    await launchWithPass();
    await triggerEvent(() => deliverPush(createPush({ type: "pickup.recorded" })));

    await signOut();

    expect(notifications).toMatchObject({ isRegistered: false, presented: [] });
  });

  test("then another number's sign-in leaves nothing of the first account, not even from a request in flight", async () => {
    const { school, delegate, pass } = await launchWithPass();
    await recordPickup({ school, pass });
    const secondDelegate = await backend.createDelegate();
    secureStore.items.delete(`secret.${pass.id}`);
    const releaseResponses = proxy.holdResponses(undefined, { token: delegate.token });
    await launchApp();

    await signOut();
    await signIn(secondDelegate.phone);
    // A refetch would replace leaked data before the assertions see it.
    proxy.dropRequests();
    await triggerEvent(releaseResponses);

    expect(queryHeading("No passes yet.")).toBeOnTheScreen();
    await openTab("History");
    expect(queryHeading("No pickups yet")).toBeOnTheScreen();
    const storedText = JSON.stringify([...asyncStorage.items, ...secureStore.items]);
    for (const value of [pass.id, delegate.phone, delegate.token, "Elena Torres"]) {
      expect(storedText).not.toContain(value);
    }
    expect(fileSystem.files.size).toBe(1);
  });

  test("offline ends the server session once the phone reconnects, also after a restart", async () => {
    const { delegate } = await launchWithPass();
    const disableAirplaneMode = await enableAirplaneMode();

    await signOut();
    await launchApp();
    expect([...secureStore.items.keys()]).toEqual(["pendingSignOutToken"]);
    expect(await delegate.listPasses()).toHaveLength(1);
    await disableAirplaneMode();

    await expectSessionEnded(delegate);
    expectNoAccountData();
  });

  test("is repeated while the server is unreachable", async () => {
    const { delegate } = await launchWithPass();
    const removeFault = proxy.dropRequests();
    await signOut();

    removeFault();
    await advanceTime(15_000);

    await expectSessionEnded(delegate);
  });

  test("that was interrupted before erasing anything is completed at the next launch", async () => {
    const { delegate } = await launchWithPass();
    writeStoredValue(secureStore, "pendingSignOutToken", delegate.token);
    const disableAirplaneMode = await enableAirplaneMode();

    await launchApp();

    expect(getButton("Send code")).toBeOnTheScreen();
    await disableAirplaneMode();
    expectNoAccountData();
  });
});

describe("deleting the account", () => {
  async function confirmDeletion() {
    await openTab("Settings");
    await pressButton("Delete account");
    await pressButton("Yes, delete it");
  }

  test("revokes its passes and erases the phone's copy", async () => {
    const { family } = await launchWithPass();

    await confirmDeletion();

    expect(screen.getByText("Your account and your photo were deleted.")).toBeOnTheScreen();
    expectNoAccountData();
    expect(await family.parent.listPasses()).toMatchObject([
      { state: "revoked", revocationReason: "accountDeleted" },
    ]);
  });

  test("offline shows the failure and keeps the session", async () => {
    await launchWithPass();
    await enableAirplaneMode();

    await confirmDeletion();

    expect(screen.getByText(/^We couldn't connect/)).toBeOnTheScreen();
    expect(secureStore.items.has("session")).toBe(true);
  });
});

describe("a sign-in on another phone", () => {
  test("signs this phone out at once, and says so", async () => {
    const { delegate } = await launchWithPass();

    await backend.signIn("delegate", delegate.phone);

    await waitUntil(() => expect(screen.getByText("You were signed out.")).toBeOnTheScreen());
    await waitUntil(expectNoAccountData);
  });

  test("signs this phone out by the next 401, when it has no socket", async () => {
    proxy.dropRequests("GET /events");
    const { delegate } = await launchWithPass();
    await backend.signIn("delegate", delegate.phone);

    await openTab("History");

    expect(screen.getByText("You were signed out.")).toBeOnTheScreen();
    expectNoAccountData();
  });
});

test("a 403 wrongNumber shows its message and keeps the session", async () => {
  const { family } = await createAccount();
  const { invitation } = await backend.createInvitation(family, await backend.allocatePhone());
  await launchApp();

  await openLink(invitation.url);

  expect(queryHeading(/^This pass was sent to another number/)).toBeOnTheScreen();
  await launchApp();
  expect(queryHeading("Wallet")).toBeOnTheScreen();
});

test("the token is renewed once, when it is a week old", async () => {
  async function returnAfterDays(dayCount) {
    await moveToBackground();
    shiftClock(dayCount * DAY_MS);
    await moveToForeground();
  }
  await launchWithPass();

  await returnAfterDays(6);
  expect(proxy.countRequests("POST /auth/refresh")).toBe(0);
  await returnAfterDays(1);
  await launchApp();

  expect(proxy.countRequests("POST /auth/refresh")).toBe(1);
  expect(queryHeading("Wallet")).toBeOnTheScreen();
});
