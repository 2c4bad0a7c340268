import { screen } from "@testing-library/react-native";

import { biometrics } from "../fakes/biometrics";
import { camera } from "../fakes/camera";
import { DOCUMENT_DIRECTORY, fileSystem } from "../fakes/fileSystem";
import { PERMISSIONS } from "../fakes/permissions";
import { proxy } from "../support/app";
import { moveToBackground, moveToForeground, rejectPrompt } from "../support/phone";
import { launchWithoutSelfie, launchWithPass } from "../support/scenario";
import {
  doubleTapButton,
  getButton,
  openTab,
  pressButton,
  queryHeading,
  submitSelfie,
} from "../support/screen";

const UPLOAD_ROUTE = "PUT /me/selfie";

describe("the first selfie", () => {
  test("comes from the front camera, is shrunk, and leaves no temporary file", async () => {
    const delegate = await launchWithoutSelfie();
    await pressButton("Take photo");
    await pressButton("Retake");

    await submitSelfie();

    expect(camera.photos).toEqual(["front", "front"]);
    expect(camera.resizes.at(-1)).toEqual({ height: 1024 });
    expect((await delegate.api.get("/me")).selfieUrl).not.toBeNull();
    expect([...fileSystem.files.keys()]).toEqual([expect.stringContaining(DOCUMENT_DIRECTORY)]);
  });

  test("shows the upload's progress, and ignores a second tap", async () => {
    await launchWithoutSelfie();
    proxy.holdResponses(UPLOAD_ROUTE);
    await pressButton("Take photo");

    await doubleTapButton("Use this photo");

    expect(screen.getByRole("progressbar", { name: "Uploading… 100%" })).toBeOnTheScreen();
    expect(proxy.countRequests(UPLOAD_ROUTE)).toBe(1);
  });

  test("is kept for a retry when the upload fails", async () => {
    await launchWithoutSelfie();
    const removeFault = proxy.dropRequests(UPLOAD_ROUTE);
    await submitSelfie();
    expect(screen.getByText(/^We couldn't connect/)).toBeOnTheScreen();

    removeFault();
    await pressButton("Try again");

    expect(queryHeading("Wallet")).toBeOnTheScreen();
  });
});

describe("the camera", () => {
  test("starts on return from the system settings", async () => {
    camera.permission = PERMISSIONS.blocked;
    await launchWithoutSelfie();

    await moveToBackground();
    camera.permission = PERMISSIONS.granted;
    await moveToForeground();

    expect(getButton("Take photo")).toBeEnabled();
  });

  test("is requested again when a one-time permission has ended", async () => {
    camera.permission = { ...PERMISSIONS.deniedOnce, canAskAgain: true };

    await launchWithoutSelfie();

    expect(getButton("Take photo")).toBeEnabled();
  });

  test("is requested only once per visit", async () => {
    camera.userAnswer = PERMISSIONS.deniedOnce;
    await launchWithoutSelfie();

    await moveToBackground();
    await moveToForeground();

    expect(camera.promptCount).toBe(1);
  });

  test("offers a retry when it fails to start", async () => {
    camera.canStart = false;
    await launchWithoutSelfie();
    expect(queryHeading("The camera didn't start")).toBeOnTheScreen();

    camera.canStart = true;
    await pressButton("Try again");

    expect(getButton("Take photo")).toBeEnabled();
  });
});

describe("a retake", () => {
  async function startRetake() {
    await openTab("Settings");
    await pressButton(/^Retake selfie/);
    expect(screen.getByText(/will ask for your photo ID/)).toBeOnTheScreen();
    await pressButton("Open camera");
  }

  test("replaces the stored selfie after a warning", async () => {
    await launchWithPass();
    const [previousUri] = fileSystem.files.keys();

    await startRetake();
    await submitSelfie();

    const { uri } = screen.getByLabelText("Your photo").props.source;
    expect(uri).not.toBe(previousUri);
    expect([...fileSystem.files.keys()]).toEqual([uri]);
  });

  test("is guarded by the lock", async () => {
    await launchWithPass({ profile: { biometricLock: true } });

    await startRetake();
    expect(biometrics.prompt).not.toBeNull();
    await rejectPrompt();

    expect(queryHeading("Your photo is locked")).toBeOnTheScreen();
    expect(camera.promptCount).toBe(0);
  });
});
