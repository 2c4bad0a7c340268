const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const playwrightPlugin = require("eslint-plugin-playwright");
const globals = require("globals");

const JEST_FILES = ["**/*.test.{js,jsx}", "test/**/*.{js,jsx}"];
const SHARED_DIRECTORIES = ["src/providers", "src/hooks", "src/theme", "src/i18n", "src/config"];

const LAYER_MESSAGE = "Imports run app → components → features → lib.";
const SHARED_MESSAGE = "Only app/, src/components and the hooks of a feature import this module.";

// A file in `target` must not import a file in `from`.
const IMPORT_ZONES = [
  { target: "src", from: "app", message: LAYER_MESSAGE },
  { target: "src/features", from: "src/components", message: LAYER_MESSAGE },
  {
    target: ["src/lib", "src/services"],
    from: ["src/components", "src/features"],
    message: LAYER_MESSAGE,
  },
  { target: "src/lib", from: SHARED_DIRECTORIES, message: SHARED_MESSAGE },
  { target: "src/features/*/*.js", from: SHARED_DIRECTORIES, message: SHARED_MESSAGE },
  {
    target: ".",
    from: ["dev", "e2e", "test"],
    message: "A release must build without dev/, e2e/ and test/.",
  },
];

module.exports = defineConfig([
  globalIgnores(["android", "ios", "build", "coverage", "**/.expo", "**/*.d.ts"]),
  expoConfig,
  {
    files: ["**/*.{js,jsx}"],
    settings: {
      "import/internal-regex": "^@/",
      "import/resolver": { typescript: { project: "jsconfig.json" } },
    },
    rules: {
      "import/default": "error",
      "import/named": "error",
      "import/no-extraneous-dependencies": ["error", { packageDir: __dirname }],
      "prefer-const": "error",
    },
  },
  {
    files: ["index.js", "app.config.js", "{app,src,scripts}/**/*.{js,jsx}"],
    ignores: JEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }] },
  },
  {
    files: ["*.config.js", "{dev,e2e,scripts}/**/*.js", ...JEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: { "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "fc.assert"] }] },
  },
  {
    files: ["e2e/**/*.js"],
    extends: [playwrightPlugin.configs["flat/recommended"]],
    rules: {
      // A Playwright fixture destructures its first parameter and calls a function named `use`.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "react-hooks/rules-of-hooks": "off",
    },
  },
]);
