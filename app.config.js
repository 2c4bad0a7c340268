// Adds the values of one deployment to app.json. docs/release.md lists the variables.

const DEFAULT_APP_ID = "app.hometime.wallet";
const FIREBASE_PLUGINS = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];

function readHttpsUrl(variableName) {
  const value = process.env[variableName] ?? "";
  const url = URL.parse(value);
  if (url?.protocol !== "https:") {
    throw new Error(
      `${variableName} must be an https URL such as https://hometime.example.com, got "${value}"`,
    );
  }
  return url;
}

function readBuildNumber() {
  const value = process.env.HOMETIME_BUILD_NUMBER || "1";
  if (!/^[1-9]\d*$/.test(value)) {
    throw new Error(`HOMETIME_BUILD_NUMBER must be a positive integer, got "${value}"`);
  }
  return value;
}

module.exports = function createAppConfig({ config }) {
  const apiUrl = readHttpsUrl("HOMETIME_API_URL");
  const publicUrl = process.env.HOMETIME_PUBLIC_URL ? readHttpsUrl("HOMETIME_PUBLIC_URL") : apiUrl;
  const appId = process.env.HOMETIME_APP_ID || DEFAULT_APP_ID;
  const buildNumber = readBuildNumber();
  const iosFirebaseFile = process.env.HOMETIME_FIREBASE_IOS_FILE;
  const androidFirebaseFile = process.env.HOMETIME_FIREBASE_ANDROID_FILE;
  // The Firebase plugins make `expo prebuild` fail when their configuration file is missing.
  const firebasePlugins = iosFirebaseFile || androidFirebaseFile ? FIREBASE_PLUGINS : [];

  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: appId,
      buildNumber,
      googleServicesFile: iosFirebaseFile,
      associatedDomains: [`applinks:${publicUrl.hostname}`],
    },
    android: {
      ...config.android,
      package: appId,
      versionCode: Number(buildNumber),
      googleServicesFile: androidFirebaseFile,
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: [{ scheme: "https", host: publicUrl.hostname, pathPrefix: "/invite/" }],
        },
      ],
    },
    plugins: [...config.plugins, ...firebasePlugins],
    extra: { apiUrl: apiUrl.href.replace(/\/$/, "") },
  };
};
