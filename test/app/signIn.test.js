import { screen } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@/lib/api/apiClient";

import { connectivity } from "../fakes/netInfo";
import {
  asyncStorage,
  keychain,
  secureStore,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "../fakes/storage";
import { system } from "../fakes/system";
import { advanceTime, backend, launchApp, proxy } from "../support/app";
import {
  enableAirplaneMode,
  moveToBackground,
  moveToForeground,
  shiftClock,
} from "../support/phone";
import { readStoredValue } from "../support/scenario";
import {
  doubleTapButton,
  enterText,
  getButton,
  pressButton,
  queryHeading,
  requestCode,
  selectOption,
  signIn,
} from "../support/screen";

let phone;

beforeEach(async () => {
  phone = await backend.allocatePhone();
  await launchApp();
});

async function enterWrongCode(difference) {
  const code = Number(await backend.readSignInCode(phone));
  await enterText("6-digit code", String((code + difference) % 1_000_000).padStart(6, "0"));
}

describe("the phone number", () => {
  test("that is too short gets an announced inline message, and no request", async () => {
    await requestCode("41555");

    expect(screen.getByText(/^That number doesn't look right/)).toBeOnTheScreen();
    expect(system.announcements).toEqual([expect.stringMatching(/^That number/)]);
    expect(proxy.countRequests()).toBe(0);
  });

  test("that the server refuses shows the server's message", async () => {
    const refusal = await backend.signIn("delegate", "+15555550132").catch((error) => error.body);

    await requestCode("5555550132");

    expect(refusal.code).toBe("invalidPhone");
    expect(screen.getByText(refusal.message)).toBeOnTheScreen();
  });

  test("takes its prefix from the country picker", async () => {
    await pressButton("Country: United States, +1");

    await enterText("Search country or code", "mexico");
    await selectOption(/Mexico/);

    expect(getButton("Country: Mexico, +52")).toBeOnTheScreen();
  });
});

describe("Send code", () => {
  test("is disabled offline, with the reason", async () => {
    const disableAirplaneMode = await enableAirplaneMode();
    expect(getButton("Send code")).toBeDisabled();
    expect(screen.getByText("You're offline. Connect to get your code.")).toBeOnTheScreen();

    await disableAirplaneMode();

    expect(getButton("Send code")).toBeEnabled();
  });

  test("is enabled after the phone reconnected in the background, which sends no event", async () => {
    await enableAirplaneMode();
    await moveToBackground();
    connectivity.isConnected = true;

    await moveToForeground();

    expect(getButton("Send code")).toBeEnabled();
  });

  test("ignores a second tap", async () => {
    await enterText("Mobile number", phone);

    await doubleTapButton("Send code");

    expect(proxy.countRequests("POST /auth/code")).toBe(1);
  });

  test("shows a timeout, and the retry accepts the code that was sent meanwhile", async () => {
    const removeFault = proxy.holdResponses();
    await requestCode(phone);
    const code = await backend.readSignInCode(phone);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByText(/^That took too long/)).toBeOnTheScreen();

    removeFault();
    await pressButton("Send code");
    await enterText("6-digit code", code);

    expect(queryHeading("Take your photo")).toBeOnTheScreen();
  });
});

describe("the code", () => {
  test("is submitted by its sixth digit", async () => {
    await requestCode(phone);
    const code = await backend.readSignInCode(phone);

    await enterText("6-digit code", code.slice(0, 5));
    expect(proxy.countRequests("POST /auth/verify")).toBe(0);
    await enterText("6-digit code", code);

    expect(queryHeading("Take your photo")).toBeOnTheScreen();
  });

  test("is found in the whole pasted SMS", async () => {
    await requestCode(phone);

    await enterText("6-digit code", (await backend.listSms(phone))[0]);

    expect(queryHeading("Take your photo")).toBeOnTheScreen();
  });

  test("says 'Code incorrect' and counts down five tries", async () => {
    await requestCode(phone);

    for (const [index, triesText] of [
      "4 tries",
      "3 tries",
      "2 tries",
      "1 try",
      "No tries",
    ].entries()) {
      await enterWrongCode(index + 1);
      expect(screen.getByText(new RegExp(`^Code incorrect. ${triesText} left`))).toBeOnTheScreen();
    }
  });

  test("stays typed when the connection fails, and Continue sends it again", async () => {
    const removeFault = proxy.dropRequests("POST /auth/verify");
    await signIn(phone);
    expect(screen.getByText(/^We couldn't connect/)).toBeOnTheScreen();

    removeFault();
    await pressButton("Continue");

    expect(queryHeading("Take your photo")).toBeOnTheScreen();
  });

  test("can be requested again after a countdown that includes time in the background", async () => {
    await requestCode(phone);
    await advanceTime(1_000);
    expect(getButton("Send a new code in 0:29")).toBeDisabled();

    await moveToBackground();
    shiftClock(29_000);
    await moveToForeground();
    await pressButton("Send a new code");

    expect(proxy.countRequests("POST /auth/code")).toBe(2);
    expect(getButton(/^Send a new code in /)).toBeDisabled();
  });
});

test("the token is stored only in secure storage, bound to this phone", async () => {
  await signIn(phone);

  const { token } = readStoredValue(secureStore, "session");
  expect([...asyncStorage.items.values()].join()).not.toContain(token);
  expect([...keychain.accessibilityLevels]).toEqual([WHEN_UNLOCKED_THIS_DEVICE_ONLY]);
});
