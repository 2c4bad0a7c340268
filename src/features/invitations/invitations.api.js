/** @typedef {import("@/lib/api/schema").Invitation} Invitation */

function getInvitationPath(token) {
  return `/invitations/${encodeURIComponent(token)}`;
}

/** @returns {Promise<{invitations: Invitation[]}>} */
export function fetchInvitations(apiClient) {
  return apiClient.request({ url: "/invitations" });
}

/** @returns {Promise<Invitation>} */
export function fetchInvitation(apiClient, token) {
  return apiClient.request({ url: getInvitationPath(token) });
}

/** @returns {Promise<import("@/lib/api/schema").Pass>} */
export function postAcceptance(apiClient, token) {
  return apiClient.request({ method: "POST", url: `${getInvitationPath(token)}/accept` });
}

export function postDecline(apiClient, token) {
  return apiClient.request({ method: "POST", url: `${getInvitationPath(token)}/decline` });
}
