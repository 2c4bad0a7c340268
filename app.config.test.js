const createAppConfig = require("./app.config");
const { expo: staticConfig } = require("./app.json");

function buildConfig(variables) {
  jest.replaceProperty(process, "env", {
    HOMETIME_API_URL: "https://api.example.com",
    ...variables,
  });
  return createAppConfig({ config: staticConfig });
}

afterEach(() => jest.restoreAllMocks());

test("gives the app HOMETIME_API_URL without a trailing slash", () => {
  const config = buildConfig({ HOMETIME_API_URL: "https://example.com/api/" });

  expect(config.extra.apiUrl).toBe("https://example.com/api");
});

test.each([
  ["HOMETIME_API_URL", undefined],
  ["HOMETIME_API_URL", "api.example.com"],
  ["HOMETIME_API_URL", "http://api.example.com"],
  ["HOMETIME_PUBLIC_URL", "http://example.com"],
  ["HOMETIME_BUILD_NUMBER", "1.2"],
])("refuses %s=%s and names the variable", (variableName, value) => {
  expect(() => buildConfig({ [variableName]: value })).toThrow(variableName);
});

test.each([
  [undefined, "api.example.com"],
  ["https://passes.example.com", "passes.example.com"],
])("with HOMETIME_PUBLIC_URL=%s, claims the invitation links of %s", (publicUrl, host) => {
  const { ios, android } = buildConfig({ HOMETIME_PUBLIC_URL: publicUrl });

  expect(ios.associatedDomains).toEqual([`applinks:${host}`]);
  expect(android.intentFilters[0].data).toEqual([
    { scheme: "https", host, pathPrefix: "/invite/" },
  ]);
});

test("uses HOMETIME_APP_ID on both platforms", () => {
  const { ios, android } = buildConfig({ HOMETIME_APP_ID: "org.district.pickup" });

  expect(ios.bundleIdentifier).toBe("org.district.pickup");
  expect(android.package).toBe("org.district.pickup");
});

test("omits the Firebase plugins without a Firebase file", () => {
  expect(buildConfig().plugins).toEqual(staticConfig.plugins);
});

test("adds the Firebase plugins with a Firebase file", () => {
  const config = buildConfig({ HOMETIME_FIREBASE_ANDROID_FILE: "./google-services.json" });

  expect(config.android.googleServicesFile).toBe("./google-services.json");
  expect(config.plugins).toContain("@react-native-firebase/crashlytics");
});
