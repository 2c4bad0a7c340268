const { defineConfig } = require("@playwright/test");
const which = require("which");
const { CAMERA_VIDEO_PATH } = require("./e2e/support/camera");

module.exports = defineConfig({
  testDir: "e2e",
  globalSetup: require.resolve("./e2e/support/globalSetup"),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: "en-US",
    permissions: ["camera", "clipboard-read", "clipboard-write"],
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH || "chromium"),
      args: [
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`,
      ],
    },
  },
  projects: [{ name: "flows", testMatch: "e2e/*.spec.js" }],
});
