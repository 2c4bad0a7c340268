import AsyncStorage from "@react-native-async-storage/async-storage";

import { createStorageEntry } from "@/lib/storage/storageEntry";

import { createSessionStore } from "./auth/session.store";
import { createSignInStore } from "./auth/signIn.store";
import { createClockStore } from "./clock/clock.store";
import { createConnectionStore } from "./connection/connection.store";
import { createEventStore } from "./events/events.store";
import { createInvitationStore } from "./invitations/invitations.store";
import { createPendingLinkStore } from "./invitations/pendingLink.store";
import { createLockStore } from "./lock/lock.store";
import { createPassStore } from "./passes/passes.store";
import { createSecretStore } from "./passes/secrets.store";
import { createPickupStore } from "./pickups/pickups.store";
import { createPreferenceStore } from "./preferences/preferences.store";
import { createProfileStore } from "./profile/profile.store";
import { createPushStore } from "./push/push.store";

export function createStores({ services, apiClient, reportError }) {
  const dependencies = {
    services,
    apiClient,
    reportError,
    createCacheEntry: (key, isValid) =>
      createStorageEntry({ storage: AsyncStorage, key, isValid, reportError }),
    createSecureEntry: (key, isValid) =>
      createStorageEntry({ storage: services.secureStorage, key, isValid, reportError }),
  };

  const connection = createConnectionStore();
  const preferences = createPreferenceStore(dependencies);
  const clock = createClockStore(dependencies);
  const pendingLink = createPendingLinkStore(dependencies);
  const push = createPushStore(dependencies);
  const profile = createProfileStore(dependencies);
  const pickups = createPickupStore(dependencies);
  const secrets = createSecretStore(dependencies);
  const passes = createPassStore(dependencies, { clock, secrets, pickups });
  const invitations = createInvitationStore(dependencies, { passes, profile });
  const lock = createLockStore(dependencies, { profile });
  const session = createSessionStore(dependencies, {
    accountStores: [profile, passes, pickups],
    onSessionEnd(endReason) {
      invitations.getState().clearInvitations();
      // After a 401, the user who tapped the link signs in again.
      if (endReason !== "unauthorized") pendingLink.getState().clearToken();
      push.getState().channel.unregister().catch(reportError);
    },
  });
  const signIn = createSignInStore(dependencies, { clock, session, profile, lock });
  const events = createEventStore(dependencies, { session, profile, passes, invitations, pickups });

  return {
    clock,
    connection,
    events,
    invitations,
    lock,
    passes,
    pendingLink,
    pickups,
    preferences,
    profile,
    push,
    secrets,
    session,
    signIn,
  };
}

/** Reads the persisted state. It makes no network request. */
export function restoreStores({ clock, pendingLink, preferences, session }) {
  return Promise.all(
    [clock, pendingLink, preferences, session].map((store) => store.getState().restoreState()),
  );
}
