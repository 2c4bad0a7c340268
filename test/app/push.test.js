import { Platform } from "react-native";

import { biometrics } from "../fakes/biometrics";
import {
  createPush,
  deliverPush,
  emitDeviceToken,
  notifications,
  tapPush,
} from "../fakes/notifications";
import { PERMISSIONS } from "../fakes/permissions";
import { qrEncoder } from "../fakes/rendering";
import { system } from "../fakes/system";
import { backend, launchApp, proxy, quitApp, triggerEvent } from "../support/app";
import { launchFromLink, moveToBackground, moveToForeground } from "../support/phone";
import { createInvitedAccount, launchWithPass } from "../support/scenario";
import {
  getButton,
  getPassCard,
  openPass,
  openTab,
  pressButton,
  pullToRefresh,
  queryHeading,
  readQr,
} from "../support/screen";

async function expectDeviceRegistered() {
  const rows = await backend.queryDatabase("SELECT platform FROM device_tokens WHERE token = $1", [
    notifications.token,
  ]);
  expect(rows).toEqual([{ platform: Platform.OS }]);
}

describe("the permission", () => {
  test("is requested when the first pass is accepted, after Android's channel exists", async () => {
    const { invitation } = await createInvitedAccount();
    await launchFromLink(invitation.url);
    expect(notifications.promptCount).toBe(0);
    expect([...notifications.channelIds]).toEqual(
      Platform.select({ ios: [], android: ["passes"] }),
    );

    await pressButton("Accept");

    expect(notifications.promptCount).toBe(1);
    await expectDeviceRegistered();
  });

  test("when refused, leaves the pass usable and registers no token", async () => {
    notifications.userAnswer = PERMISSIONS.blocked;
    await launchFromLink((await createInvitedAccount()).invitation.url);

    await pressButton("Accept");

    expect(getPassCard()).toHaveAccessibleName(/Active/);
    expect(proxy.countRequests("PUT /me/device")).toBe(0);
  });

  test("can be requested from Settings", async () => {
    await launchWithPass();
    await openTab("Settings");

    expect(getButton(/^Notifications/)).toHaveTextContent(/Off/);
    await pressButton(/^Notifications/);

    expect(getButton(/^Notifications/)).toHaveTextContent(/On/);
  });

  test.each([
    ["refused", PERMISSIONS.blocked],
    // Android 13 reports the runtime permission in `granted`, and the app's switch in `status`.
    ["switched off", { ...PERMISSIONS.granted, status: "denied" }],
  ])("when %s, is changed in the system settings and read on return", async (_, permission) => {
    notifications.permission = permission;
    await launchWithPass();
    await openTab("Settings");
    expect(getButton(/^Notifications/)).toHaveTextContent(/Off/);
    await pressButton(/^Notifications/);
    expect(system.settingsOpenCount).toBe(1);

    await moveToBackground();
    notifications.permission = PERMISSIONS.granted;
    await moveToForeground();

    expect(getButton(/^Notifications/)).toHaveTextContent(/On/);
    await expectDeviceRegistered();
  });
});

describe("the device token", () => {
  beforeEach(() => {
    notifications.permission = PERMISSIONS.granted;
  });

  test("is registered at launch and when it changes", async () => {
    await launchWithPass();
    await expectDeviceRegistered();

    notifications.token = [...notifications.token].reverse().join("");
    await triggerEvent(emitDeviceToken);

    await expectDeviceRegistered();
  });

  test("is registered when the server becomes reachable", async () => {
    const removeFault = proxy.dropRequests();
    await launchWithPass();

    removeFault();
    await pullToRefresh();

    await expectDeviceRegistered();
  });
});

test("a revocation push removes an open QR without the socket or a response", async () => {
  const { pass } = await launchWithPass();
  await openPass();
  proxy.holdResponses();

  await triggerEvent(() =>
    deliverPush(createPush({ type: "pass.updated", passId: pass.id, state: "revoked" })),
  );

  expect(queryHeading("Revoked")).toBeOnTheScreen();
  expect(readQr()).toBeNull();
});

async function tapWhileRunning(push) {
  await moveToBackground();
  await triggerEvent(() => tapPush(push));
  await moveToForeground();
}

async function tapAtColdStart(push) {
  await quitApp();
  tapPush(push);
  await launchApp();
}

async function tapAfterLaunchFromLink(push) {
  await launchFromLink("hometime://invite/incomplete");
  await tapWhileRunning(push);
}

describe.each([
  ["while the app runs", tapWhileRunning],
  ["at a cold start", tapAtColdStart],
  ["after a launch from a link", tapAfterLaunchFromLink],
])("a tap %s", (_, tapNotification) => {
  let account;

  beforeEach(async () => {
    account = await launchWithPass();
  });

  test("opens the pass", async () => {
    await tapNotification(createPush({ type: "pass.updated", passId: account.pass.id }));

    expect(JSON.parse(readQr()).p).toBe(account.pass.id);
  });

  test("opens the invitation", async () => {
    const { invitation } = await backend.createInvitation(account.family, account.delegate.phone);

    await tapNotification(
      createPush({ type: "invitation.created", invitationToken: invitation.token }),
    );

    expect(getButton("Accept")).toBeEnabled();
  });

  test("opens History for a pickup", async () => {
    await openPass();

    await tapNotification(createPush({ type: "pickup.recorded", passId: account.pass.id }));

    expect(queryHeading("History")).toBeOnTheScreen();
  });
});

test("a tap does not bypass the lock", async () => {
  const { pass } = await launchWithPass({ profile: { biometricLock: true } });

  await tapAtColdStart(createPush({ type: "pass.updated", passId: pass.id }));

  expect(biometrics.prompt).not.toBeNull();
  expect(qrEncoder.payloads).toEqual([]);
});

test("a tap that the system reports twice navigates once", async () => {
  const { pass } = await launchWithPass();
  const push = createPush({ type: "pass.updated", passId: pass.id });
  await tapAtColdStart(push);
  await pressButton("Back");

  await triggerEvent(() => tapPush(push));

  expect(queryHeading("Wallet")).toBeOnTheScreen();
});
