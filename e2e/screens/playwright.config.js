const { defineConfig } = require("@playwright/test");
const baseConfig = require("../../playwright.config");
const { LONG_ROSTER } = require("./support/rosters");

const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
  keyboardHeight: 253,
};

module.exports = defineConfig({
  ...baseConfig,
  testDir: ".",
  timeout: 300_000,
  // Without motion, a scene is final as soon as it is rendered.
  use: { ...baseConfig.use, contextOptions: { reducedMotion: "reduce" } },
  projects: [
    { name: "light", use: { axeColorSchemes: ["dark", "light"] } },
    // The "light" project runs axe in both themes, which saves a second visit to every scene.
    { name: "dark", use: { colorScheme: "dark" }, testMatch: "screenshots.spec.js" },
    { name: "small", use: { ...SMALL_PHONE, locale: "es-US", roster: LONG_ROSTER } },
    { name: "large-text", use: { fontScale: 2 } },
  ],
});
