import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/time/durations";

import { secureStore } from "../fakes/storage";
import { advanceTime, proxy, triggerEvent, waitUntil } from "../support/app";
import { moveToBackground, moveToForeground } from "../support/phone";
import { launchWithPass, readStoredValue } from "../support/scenario";
import {
  expectQrAccepted,
  getPassCard,
  openPass,
  openPassAfterOfflineLaunch,
  openTab,
  pressButton,
  pullToRefresh,
  queryHeading,
  queryReadyBadge,
  readQr,
} from "../support/screen";

describe("the event socket", () => {
  test("hides the QR before any refetch has returned", async () => {
    const { family, pass } = await launchWithPass();
    await openPass();
    proxy.holdResponses();

    await family.parent.revokePass(pass.id);

    await waitUntil(() => expect(queryHeading("Revoked")).toBeOnTheScreen());
    expect(readQr()).toBeNull();
  });

  test("reconnects, and refetches what it missed", async () => {
    const { family, pass } = await launchWithPass();
    proxy.closeConnections();
    await family.parent.revokePass(pass.id);

    await advanceTime(1_000);

    expect(proxy.countOpenSockets()).toBe(1);
    expect(getPassCard()).toHaveAccessibleName(/Revoked/);
  });

  test("is closed in the background and opened on return", async () => {
    await launchWithPass();

    await moveToBackground();
    await waitUntil(() => expect(proxy.countOpenSockets()).toBe(0));
    await moveToForeground();

    expect(proxy.countOpenSockets()).toBe(1);
  });
});

describe("with a half-open socket", () => {
  let family, pass;

  beforeEach(async () => {
    ({ family, pass } = await launchWithPass());
    proxy.muteSockets();
  });

  test("the Wallet learns of a revocation after 60 s", async () => {
    await family.parent.revokePass(pass.id);

    await advanceTime(MINUTE_MS - 1);
    expect(getPassCard()).toHaveAccessibleName(/Active/);
    await advanceTime(1);

    expect(getPassCard()).toHaveAccessibleName(/Revoked/);
  });

  test("Pass detail learns of a revocation after 3 s", async () => {
    await openPass();
    await family.parent.revokePass(pass.id);

    await advanceTime(3_000);

    expect(queryHeading("Revoked")).toBeOnTheScreen();
    expect(readQr()).toBeNull();
  });

  test("pull to refresh shows a revocation", async () => {
    await family.parent.revokePass(pass.id);

    await pullToRefresh();

    expect(getPassCard()).toHaveAccessibleName(/Revoked/);
  });

  test("neither poll runs once its screen has been left", async () => {
    await openPass();
    await pressButton("Back");
    await openTab("Settings");
    proxy.clearRequestLog();

    await advanceTime(MINUTE_MS);

    expect(proxy.countRequests()).toBe(0);
  });
});

describe("in the background", () => {
  test.each([
    ["the Wallet", () => openTab("Wallet")],
    ["Pass detail", () => openPass()],
  ])("%s sends no request", async (_, openScreen) => {
    await launchWithPass();
    await openScreen();
    await moveToBackground();
    proxy.clearRequestLog();

    await advanceTime(2 * MINUTE_MS);

    expect(proxy.countRequests()).toBe(0);
  });

  test("a revocation is fetched on return, even when no socket can connect", async () => {
    proxy.dropRequests("GET /events");
    const { family, pass } = await launchWithPass();
    await moveToBackground();
    await family.parent.revokePass(pass.id);

    await moveToForeground();

    expect(getPassCard()).toHaveAccessibleName(/Revoked/);
  });
});

describe("a delayed response that says 'active'", () => {
  test("does not undo a revocation event", async () => {
    const { family, pass } = await launchWithPass();
    const releaseResponse = proxy.holdResponses(`GET /passes/${pass.id}`);
    await openPass();
    await family.parent.revokePass(pass.id);
    await waitUntil(() => expect(queryHeading("Revoked")).toBeOnTheScreen());

    await triggerEvent(releaseResponse);

    expect(queryHeading("Revoked")).toBeOnTheScreen();
  });
});

describe("a rotation", () => {
  test("replaces an open QR with one that the server accepts", async () => {
    const { school, pass } = await launchWithPass();
    await openPass();

    await rotateSecret(school, pass);

    await expectQrAccepted({ school, pass });
  });

  test("is stored before the pass is opened, so the QR is accepted offline", async () => {
    const { school, pass } = await launchWithPass();
    await rotateSecret(school, pass);

    await openPassAfterOfflineLaunch();

    await expectQrAccepted({ school, pass });
  });

  test("whose secret cannot be fetched shows no QR until a retry succeeds", async () => {
    const { school, pass } = await launchWithPass();
    const removeFault = proxy.dropRequests(/\/secret$/);
    await school.administrator.rotateSecrets(pass.id);
    await waitUntil(() => expect(queryReadyBadge()).not.toBeOnTheScreen());

    await openPass();
    expect(screen.getByText("Connect to update this pass")).toBeOnTheScreen();
    expect(readQr()).toBeNull();
    removeFault();
    await advanceTime(5_000);

    expect(readQr()).not.toBeNull();
  });

  async function rotateSecret(school, pass) {
    await school.administrator.rotateSecrets(pass.id);
    await waitUntil(() => {
      const { rotationEpoch } = readStoredValue(secureStore, `secret.${pass.id}`);
      expect(rotationEpoch).toBe(pass.rotationEpoch + 1);
    });
  }
});
