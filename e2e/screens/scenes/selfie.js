const FIRST_SELFIE_SCENES = {
  "selfie-camera": async ({ app, backend, launchApp }) => {
    await launchApp("/", await backend.signIn("delegate", await backend.allocatePhone()));
    await app.getButton("selfie.shutter").click({ trial: true });
    return app.getHeading("selfie.title");
  },
  "selfie-review": async ({ app }) => {
    await app.takePhoto();
    return app.getButton("selfie.confirm");
  },
  "selfie-uploading": async ({ app, network }) => {
    await network.holdRequests(/selfie/);
    await app.getButton("selfie.confirm").click();
    await network.reportUploadProgress(60);
    return app.getButton("selfie.uploading", { percent: 60 });
  },
  "selfie-upload-failed": async ({ network, getText }) => {
    await network.timeOutRequests();
    return getText("errors.timeout");
  },
  "selfie-camera-failed": async ({ app, device, page }) => {
    await device.disableCamera();
    await page.reload();
    return app.getHeading("selfie.cameraFailedTitle");
  },
  "selfie-camera-denied": async ({ app, page }) => {
    await page.context().clearPermissions();
    // Chromium denies every permission that a grant omits.
    await page.context().grantPermissions([]);
    await page.reload();
    return app.getHeading("selfie.deniedTitle");
  },
};

export const SELFIE_SEQUENCES = [FIRST_SELFIE_SCENES];
