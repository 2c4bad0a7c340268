const MAX_ANDROID_EXPORT_BYTES = 7_500_000;

// A source map names each module by its path from the repository root.
const PRODUCTION_ENTRY = "/index.js";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|test)\/|\.test\.jsx?$/;

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns one message for each rule that the export of `platform` violates. */
function findExportViolations({ platform, sources, byteCount }) {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
  if (!sources.includes(PRODUCTION_ENTRY)) {
    violations.push(`The ${platform} bundle lacks the production entry ${PRODUCTION_ENTRY}`);
  }
  if (platform === "android" && byteCount >= MAX_ANDROID_EXPORT_BYTES) {
    const limit = formatMegabytes(MAX_ANDROID_EXPORT_BYTES);
    violations.push(`The android export is ${formatMegabytes(byteCount)}; the limit is ${limit}`);
  }
  return violations;
}

module.exports = { findExportViolations, formatMegabytes };
