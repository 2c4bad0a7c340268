import { screen } from "@testing-library/react-native";

import spanishText from "@/i18n/locales/es.json";

import { biometrics } from "../fakes/biometrics";
import { secureStore } from "../fakes/storage";
import { launchApp, proxy } from "../support/app";
import { acceptPrompt, enableAirplaneMode, rejectPrompt } from "../support/phone";
import { launchWithPass } from "../support/scenario";
import {
  doubleTapButton,
  enterText,
  getButton,
  openTab,
  pressBackOnSheet,
  pressButton,
  pressElement,
  queryHeading,
  querySheet,
  selectOption,
} from "../support/screen";

async function openSettings(profile) {
  const account = await launchWithPass({ profile });
  await openTab("Settings");
  return account;
}

function getLockSwitch() {
  return screen.getByRole("switch", { name: /^Biometric lock/ });
}

describe("the name", () => {
  async function saveName(text) {
    await pressButton(/Rosa Alvarez/);
    await enterText("Full name", text);
    await pressButton("Save");
  }

  test("is saved without surplus spaces", async () => {
    const { delegate } = await openSettings();

    await saveName("  Rosa   Álvarez Núñez ");

    expect(screen.getByText("Rosa Álvarez Núñez")).toBeOnTheScreen();
    expect((await delegate.api.get("/me")).displayName).toBe("Rosa Álvarez Núñez");
  });

  test("is refused when empty", async () => {
    await openSettings();

    await saveName(" ");

    expect(screen.getByText("Enter your name.")).toBeOnTheScreen();
    expect(proxy.countRequests("PUT /me")).toBe(0);
  });

  test("stays typed when saving fails", async () => {
    await openSettings();
    await enableAirplaneMode();

    await saveName("Rosita");

    expect(screen.getByText(/^We couldn't connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Rosita");
  });
});

describe("the lock's switch", () => {
  test("turns on after a prompt, on the server too", async () => {
    const { delegate } = await openSettings();

    await pressElement(getLockSwitch());
    await acceptPrompt();

    expect(getLockSwitch()).toBeChecked();
    expect((await delegate.api.get("/me")).biometricLock).toBe(true);
  });

  test("is disabled, with a note, when no biometrics are enrolled", async () => {
    biometrics.enrollment = "passcode";

    await openSettings();

    expect(getLockSwitch()).toBeDisabled();
    expect(screen.getByText(/^Set up face or fingerprint unlock/)).toBeOnTheScreen();
  });

  test("stays on when the prompt is cancelled", async () => {
    await openSettings({ biometricLock: true });

    await pressElement(getLockSwitch());
    await rejectPrompt();

    expect(getLockSwitch()).toBeChecked();
    expect(proxy.countRequests("PUT /me")).toBe(0);
  });

  test("turns off with the passcode when no biometrics are enrolled", async () => {
    biometrics.enrollment = "passcode";
    await openSettings({ biometricLock: true });

    await pressElement(getLockSwitch());
    await acceptPrompt();

    expect(getLockSwitch()).not.toBeChecked();
  });
});

test("the lock guards deleting the account", async () => {
  await openSettings({ biometricLock: true });
  await pressButton("Delete account");

  await pressButton("Yes, delete it");
  await rejectPrompt();
  expect(proxy.countRequests("DELETE /me")).toBe(0);
  await pressButton("Yes, delete it");
  await acceptPrompt();

  expect(getButton("Send code")).toBeOnTheScreen();
});

test("a removed pass leaves the phone with its secret, and the parent sees it as removed", async () => {
  const { family, pass } = await openSettings();
  await pressButton("Remove a pass");
  await pressButton(/Mia T\./);

  await doubleTapButton("Yes, remove it");

  expect(queryHeading("Nothing to remove")).toBeOnTheScreen();
  expect(proxy.countRequests(`DELETE /passes/${pass.id}`)).toBe(1);
  expect(secureStore.items.has(`secret.${pass.id}`)).toBe(false);
  expect(await family.parent.listPasses()).toMatchObject([{ revocationReason: "removed" }]);
});

test("the language outlives a restart, and reaches the server for its pushes", async () => {
  const { delegate } = await openSettings();
  await pressButton(/^Language/);

  await selectOption("Español");
  await launchApp();

  expect(queryHeading(spanishText.wallet.title)).toBeOnTheScreen();
  expect((await delegate.api.get("/me")).language).toBe("es");
});

test("Android's back button closes every sheet of Settings and the Wallet", async () => {
  const buttonsByTab = {
    Settings: [/Rosa Alvarez/, /^Retake/, /^Appearance/, /^Language/, "Sign out", "Delete account"],
    Wallet: ["Pass colors", "Add a pass"],
  };
  await launchWithPass();

  for (const [tabName, buttonNames] of Object.entries(buttonsByTab)) {
    await openTab(tabName);
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
      await pressBackOnSheet();
      expect(querySheet()).toBeNull();
    }
  }
});
