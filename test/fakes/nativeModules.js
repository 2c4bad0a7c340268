const expoModulesCore = jest.requireMock("expo-modules-core");

// The preset imitates Expo Go; a release build has no such module.
const modulesByName = new Map([["ExpoGo", null]]);

for (const loaderName of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const loadPresetMock = expoModulesCore[loaderName];
  expoModulesCore[loaderName] = (name) =>
    modulesByName.has(name) ? modulesByName.get(name) : loadPresetMock(name);
}

/** Replaces the Swift or Kotlin module `name`, so that its package's JavaScript still runs. */
export function registerNativeModule(name, members) {
  const nativeModule = new expoModulesCore.NativeModule();
  modulesByName.set(name, Object.assign(nativeModule, { __expo_module_name__: name }, members));
  return nativeModule;
}
