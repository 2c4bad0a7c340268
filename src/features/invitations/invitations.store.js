import { createStore } from "zustand/vanilla";

import { coalesceCalls } from "@/lib/async/coalesceCalls";

import { fetchInvitation, fetchInvitations, postAcceptance, postDecline } from "./invitations.api";

/** Answering an invitation needs the network, so none is cached. */
export function createInvitationStore({ apiClient, reportError }, { passes, profile }) {
  return createStore((set, get) => {
    function removeInvitation(token) {
      set({ invitations: get().invitations.filter((invitation) => invitation.token !== token) });
    }

    return {
      /** @type {import("@/lib/api/schema").Invitation[]} Sent by SMS and not yet answered. */
      invitations: [],

      refreshInvitations: coalesceCalls(async () => {
        const invitationsBeforeRequest = get().invitations;
        const { invitations } = await fetchInvitations(apiClient);
        if (get().invitations === invitationsBeforeRequest) set({ invitations });
      }),

      loadInvitation: (token) => fetchInvitation(apiClient, token),

      async acceptInvitation(token) {
        passes.getState().addPass(await postAcceptance(apiClient, token));
        removeInvitation(token);
        // The first accepted pass gives the account its name.
        profile.getState().refreshProfile().catch(reportError);
      },

      async declineInvitation(token) {
        await postDecline(apiClient, token);
        removeInvitation(token);
      },

      clearInvitations: () => set({ invitations: [] }),
    };
  });
}
