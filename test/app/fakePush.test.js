import { screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";

import { createFakePush } from "../../dev/standIns/fakePush";
import { installPushControls } from "../../dev/standIns/pushControls";
import { system } from "../fakes/system";
import { launchApp, proxy, triggerEvent } from "../support/app";
import { launchWithPass, recordPickup } from "../support/scenario";
import { openPass, queryHeading, readQr } from "../support/screen";

// The preset's developer menu lacks the methods of an event emitter.
Object.assign(NativeModules.DevSettings, { addListener() {}, removeListeners() {} });

let account;

beforeEach(async () => {
  account = await launchWithPass();
  const fakePush = createFakePush();
  installPushControls(fakePush);
  await launchApp({ createPushChannel: fakePush.createPushChannel });
  await openPass();
  proxy.muteSockets();
});

test("the development push emits a revocation on demand", async () => {
  proxy.holdResponses();

  await triggerEvent(() => globalThis.hometimePush.emitRevocation());

  expect(screen.getByText("Pass revoked: Mia T.")).toBeOnTheScreen();
  expect(readQr()).toBeNull();
});

test("the development push emits 'Pickup confirmed' on demand", async () => {
  await recordPickup(account);

  await triggerEvent(() => globalThis.hometimePush.emitPickupConfirmation());

  expect(system.announcements).toContainEqual(
    expect.stringMatching(/^Pickup confirmed: Mia T\. at \d/),
  );
  expect(queryHeading("Pickup confirmed")).toBeOnTheScreen();
});
