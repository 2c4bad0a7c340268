// Exports the production entry for iOS and Android, then checks each bundle's modules and size.

const fs = require("node:fs");
const path = require("node:path");
const { findExportViolations, formatMegabytes } = require("./exportRules");
const { NATIVE_EXPORT_DIRECTORY } = require("./paths");
const { runExpo } = require("./runExpo");
const { runMain } = require("./runMain");

function readExportFile(file) {
  return fs.readFileSync(path.join(NATIVE_EXPORT_DIRECTORY, file));
}

function readExport(platform) {
  const { bundle, assets } = JSON.parse(readExportFile("metadata.json")).fileMetadata[platform];
  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return {
    platform,
    sources: JSON.parse(readExportFile(`${bundle}.map`)).sources,
    byteCount: [...files].reduce((sum, file) => sum + readExportFile(file).length, 0),
  };
}

runMain(async () => {
  await runExpo(["export", "--source-maps", "--output-dir", NATIVE_EXPORT_DIRECTORY], {
    HOMETIME_API_URL: "https://hometime.example.com",
  });

  const platformExports = ["ios", "android"].map(readExport);
  for (const { platform, sources, byteCount } of platformExports) {
    console.log(
      `${platform}: ${sources.length} modules, ${formatMegabytes(byteCount)} with assets`,
    );
  }
  const violations = platformExports.flatMap(findExportViolations);
  if (violations.length > 0) throw new Error(violations.join("\n"));
});
