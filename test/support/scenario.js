import { asyncStorage, secureStore } from "../fakes/storage";
import { backend, launchApp } from "./app";

let defaultSchoolPromise;

function createSchool(settings) {
  return backend.createSchool({ name: "Cedar Hill School", ...settings });
}

export function writeStoredValue(storage, key, data) {
  storage.items.set(key, JSON.stringify({ version: 1, data }));
}

export function readStoredValue(storage, key) {
  return JSON.parse(storage.items.get(key)).data;
}

/** Puts the session of `delegate` on the phone, so that the test's API client shares it. */
export async function storeSession(delegate) {
  writeStoredValue(secureStore, "session", { token: delegate.token, receivedAtMs: Date.now() });
  writeStoredValue(asyncStorage, "profile", await delegate.api.get("/me"));
}

/**
 * Returns a new family, whose child is Mia T., and a new delegate who is signed in on the phone.
 * Tests of one file share the school, unless they give `schoolSettings`.
 */
export async function createAccount({ schoolSettings, profile } = {}) {
  const school = await (schoolSettings
    ? createSchool(schoolSettings)
    : (defaultSchoolPromise ??= createSchool()));
  const [family, delegate] = await Promise.all([
    backend.createFamily(school),
    backend.createDelegate(),
  ]);
  if (profile) await delegate.updateProfile(profile);
  await storeSession(delegate);
  return { school, family, delegate };
}

/** Opens the Wallet of a new account with one pass. `passFields` describe that pass. */
export async function launchWithPass({ schoolSettings, profile, ...passFields } = {}) {
  const account = await createAccount({ schoolSettings, profile });
  const pass = await backend.createPass(account.family, account.delegate, passFields);
  await launchApp();
  return { ...account, pass };
}

/** Returns a new account with the `invitation` and `pass` that its delegate has yet to accept. */
export async function createInvitedAccount(passFields) {
  const account = await createAccount();
  const { family, delegate } = account;
  return { ...account, ...(await backend.createInvitation(family, delegate.phone, passFields)) };
}

/** Gives the delegate of `account` a pass from another family of the same school. */
export async function addPassFromFamily({ school, delegate }, familyData, passFields) {
  return backend.createPass(await backend.createFamily(school, familyData), delegate, passFields);
}

/** Opens the Selfie screen of a new delegate. */
export async function launchWithoutSelfie() {
  const delegate = await backend.signIn("delegate", await backend.allocatePhone());
  await storeSession(delegate);
  await launchApp();
  return delegate;
}

/** Staff scan the current QR of `pass`, which the phone need not show, and record the check. */
export async function recordPickup({ school, pass }, identityCheck = "passed") {
  return school.staff.recordPickup(await backend.buildQrPayload(pass.id), identityCheck);
}
