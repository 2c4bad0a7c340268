import { createFakeState } from "./fakeState";
import { registerNativeModule } from "./nativeModules";

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function createStorageState() {
  return createFakeState(() => ({ items: new Map(), canRead: true, canWrite: true }));
}

export const asyncStorage = createStorageState();
export const secureStore = createStorageState();
export const keychain = createFakeState(() => ({ accessibilityLevels: new Set() }));

async function readItem({ items, canRead }, key) {
  if (!canRead) throw new Error("Could not decrypt the value");
  return items.get(key) ?? null;
}

async function writeItem({ items, canWrite }, key, value) {
  if (!canWrite) throw new Error("No space left on device");
  if (value === null) items.delete(key);
  else items.set(key, value);
}

jest.doMock("@react-native-async-storage/async-storage", () => ({
  getItem: (key) => readItem(asyncStorage, key),
  setItem: (key, value) => writeItem(asyncStorage, key, value),
  removeItem: (key) => writeItem(asyncStorage, key, null),
}));

registerNativeModule("ExpoSecureStore", {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  getValueWithKeyAsync: (key) => readItem(secureStore, key),
  setValueWithKeyAsync(value, key, { keychainAccessible }) {
    keychain.accessibilityLevels.add(keychainAccessible);
    return writeItem(secureStore, key, value);
  },
  deleteValueWithKeyAsync: (key) => writeItem(secureStore, key, null),
});
