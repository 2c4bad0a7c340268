import { setImmediate as yieldToEventLoop, setTimeout as sleep } from "node:timers/promises";
import { act, render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";

import { AppProviders } from "@/providers/AppProviders";
import { createDeviceServices } from "@/services/deviceServices";

import { connectTestBackend } from "../../dev/backend/connectTestBackend";
import { crashlytics } from "../fakes/crashlytics";
import { pendingRequestIds } from "../fakes/networking";
import { startProxy } from "./proxy";

const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 5;
const IDLE_TURN_COUNT = 3;
const TIME_STEP_MS = 1_000;

const routeContext = getMockContext("app");
// Loading the routes here keeps their compilation out of the first test's timeout.
routeContext.keys().forEach(routeContext);

export const backend = connectTestBackend();

/** @type {Awaited<ReturnType<typeof startProxy>>} A new one for each test. */
export let proxy;

let renderedApp = null;

/** Retries `assertion` in real time. The phone's clock does not move. */
export async function waitUntil(assertion) {
  const deadlineMs = jest.getRealSystemTime() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (jest.getRealSystemTime() > deadlineMs) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

function countActiveRequests() {
  return [...pendingRequestIds].filter((id) => !proxy.heldRequestIds.has(id)).length;
}

/** Resolves when the app waits only for a timer, a held response, an event or the user. */
export async function waitForIdle() {
  for (let idleTurnCount = 0; idleTurnCount < IDLE_TURN_COUNT; idleTurnCount++) {
    await act(async () => {
      jest.advanceTimersByTime(0);
      await yieldToEventLoop();
    });
    if (countActiveRequests() === 0) continue;
    await waitUntil(() => expect(countActiveRequests()).toBe(0));
    idleTurnCount = 0;
  }
}

/** Runs `trigger`, which acts as the user or the operating system, and waits for the app. */
export async function triggerEvent(trigger) {
  act(() => void trigger());
  await waitForIdle();
}

/** Runs the phone's timers for `durationMs`. Requests complete between the steps. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    const stepMs = Math.min(TIME_STEP_MS, durationMs - elapsedMs);
    await triggerEvent(() => jest.advanceTimersByTime(stepMs));
  }
}

export async function quitApp() {
  renderedApp?.unmount();
  renderedApp = null;
  await waitForIdle();
}

/** A cold start with the production adapters. Only the fakes' state remains from an earlier one. */
export async function launchApp(serviceOverrides = {}) {
  await quitApp();
  renderedApp = render(
    <AppProviders services={{ ...createDeviceServices(), ...serviceOverrides }} apiUrl={proxy.url}>
      <ExpoRoot context={routeContext} />
    </AppProviders>,
  );
  await waitForIdle();
}

/** Returns and clears the crash reports. A test fails if it leaves any. */
export function takeCrashReports() {
  return crashlytics.reports.splice(0);
}

beforeEach(async () => {
  // Responses and socket events arrive at any time, as on a phone, and not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.useFakeTimers({
    doNotFake: [
      "cancelAnimationFrame",
      "hrtime",
      "nextTick",
      "performance",
      "queueMicrotask",
      "requestAnimationFrame",
      "setImmediate",
      "clearImmediate",
    ],
  });
  proxy = await startProxy(backend.apiUrl);
});

afterEach(async () => {
  await quitApp();
  proxy.dropRequests();
  await triggerEvent(proxy.closeConnections);
  await proxy.stop();
  jest.useRealTimers();
  const [report] = takeCrashReports();
  if (report) throw new Error("The app sent an unexpected crash report", { cause: report.error });
});
