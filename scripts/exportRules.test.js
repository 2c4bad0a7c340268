const { findExportViolations } = require("./exportRules");

const VALID_EXPORT = {
  platform: "android",
  sources: ["/index.js", "/src/App.jsx", "/node_modules/expo/src/dev/index.js"],
  byteCount: 7_000_000,
};

test("accepts an export of product code and libraries", () => {
  expect(findExportViolations(VALID_EXPORT)).toEqual([]);
});

test.each(["/dev/standIns/pushChannel.js", "/test/setup.js", "/app/index.test.jsx"])(
  "reports the module %s",
  (source) => {
    const sources = [...VALID_EXPORT.sources, source];

    expect(findExportViolations({ ...VALID_EXPORT, sources })).toEqual([
      `The android bundle contains ${source}`,
    ]);
  },
);

test("reports a source map whose paths do not start at the repository root", () => {
  const sources = ["/hometime/index.js", "/hometime/dev/index.js"];

  expect(findExportViolations({ ...VALID_EXPORT, sources })).toEqual([
    "The android bundle lacks the production entry /index.js",
  ]);
});

test("reports an Android export over the size limit", () => {
  expect(findExportViolations({ ...VALID_EXPORT, byteCount: 7_600_000 })).toEqual([
    "The android export is 7.60 MB; the limit is 7.50 MB",
  ]);
});
