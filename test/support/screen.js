import { fireEvent, screen, within } from "@testing-library/react-native";
import { Modal, RefreshControl } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { advanceTime, backend, launchApp, proxy, triggerEvent } from "./app";
import { enableAirplaneMode } from "./phone";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function queryHeading(name) {
  return screen.queryByRole("heading", { name });
}

export function pressElement(element) {
  return triggerEvent(() => fireEvent.press(element));
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

/** Both taps arrive before the next render. */
export function doubleTapButton(name) {
  const button = getButton(name);
  return triggerEvent(() => [button, button].forEach((target) => fireEvent.press(target)));
}

export function selectOption(name) {
  return pressElement(screen.getByRole("radio", { name }));
}

export function openTab(name) {
  return pressElement(screen.getByRole("tab", { name }));
}

export function enterText(label, text) {
  return triggerEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Pulls the list of the tab that was mounted last. */
export function pullToRefresh() {
  return triggerEvent(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

function queryOpenModal() {
  return screen.UNSAFE_queryAllByType(Modal).find((modal) => modal.props.visible) ?? null;
}

/** Returns the queries of the open sheet, or null. */
export function querySheet() {
  const modal = queryOpenModal();
  return modal && within(modal);
}

/** Android sends its back button to the open Modal. */
export function pressBackOnSheet() {
  return triggerEvent(() => fireEvent(queryOpenModal(), "requestClose"));
}

/** A card's label starts with the names of its children. */
export function getPassCard(childNames = "Mia T.") {
  return getButton(new RegExp(`^${childNames}, `));
}

export function queryPassCards() {
  return screen.queryAllByLabelText(/, (Blue|Red|Orange|Indigo) · /);
}

export function openPass(childNames) {
  return pressElement(getPassCard(childNames));
}

/** Returns the text that the visible QR encodes, or null. */
export function readQr() {
  const image = screen.queryByRole("img", { name: "Pickup QR code" });
  return image && image.findByType(QRCode).props.value;
}

/**
 * Returns the QR for a scan by the real server. The phone's clock stands still unless a test moves
 * it, so it first catches up with the real time that has passed since the last `serverTime`.
 */
export async function readQrForScan() {
  await advanceTime(jest.getRealSystemTime() - proxy.getLastServerTimeMs());
  return readQr();
}

export async function expectQrAccepted({ school, pass }) {
  const scan = await school.staff.scanQr(await readQrForScan());
  expect(scan.pass.id).toBe(pass.id);
}

/** Starts the app again without a network, and opens Mia's pass. */
export async function openPassAfterOfflineLaunch() {
  await enableAirplaneMode();
  await launchApp();
  expect(queryReadyBadge()).toBeOnTheScreen();
  await openPass();
}

export function queryOfflineBanner() {
  return screen.queryByText(/^Offline – pass status last checked /);
}

export function queryReadyBadge() {
  return screen.queryByText("Ready without signal");
}

export async function requestCode(phone) {
  await enterText("Mobile number", phone);
  await pressButton("Send code");
}

export async function signIn(phone) {
  await requestCode(phone);
  await enterText("6-digit code", await backend.readSignInCode(phone));
}

export async function submitSelfie() {
  await pressButton("Take photo");
  await pressButton("Use this photo");
}

export async function signOut() {
  await openTab("Settings");
  await pressButton("Sign out");
  await pressButton("Yes, sign out");
}
