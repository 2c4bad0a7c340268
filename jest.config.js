function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{app,src,test}/**/*.test.{js,jsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    resolver: "react-native-worklets/jest/resolver",
    // The presets select the browser builds, which cannot open sockets in Node.
    moduleNameMapper: { "^axios$": require.resolve("axios"), "^ws$": require.resolve("ws") },
  };
}

module.exports = {
  globalSetup: "<rootDir>/test/globalSetup.js",
  globalTeardown: "<rootDir>/test/globalTeardown.js",
  maxWorkers: 2,
  // Each app test file loads the whole app, and a worker keeps much of that memory.
  workerIdleMemoryLimit: "600MB",
  testTimeout: 120_000,
  projects: [
    createAppProject("ios"),
    createAppProject("android"),
    {
      displayName: "node",
      transform: {},
      testMatch: ["<rootDir>/*.test.js", "<rootDir>/{dev,scripts}/**/*.test.js"],
    },
  ],
};
