// Exports the dev/ project for the browser. Playwright tests this export.

const { WEB_EXPORT_DIRECTORY } = require("./paths");
const { runExpo } = require("./runExpo");
const { runMain } = require("./runMain");

runMain(() =>
  runExpo(["export", "--platform", "web", "--output-dir", WEB_EXPORT_DIRECTORY, "dev"]),
);
