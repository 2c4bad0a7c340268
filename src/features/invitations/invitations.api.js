import { isPass } from "@/features/passes/passCache";
import { isArrayOf, isString } from "@/lib/storage/validation";

/** @typedef {import("@/lib/api/schema").Invitation} Invitation */

function isInvitation(value) {
  return isString(value?.token) && isPass(value.pass);
}

function getInvitationPath(token) {
  return `/invitations/${encodeURIComponent(token)}`;
}

/** @returns {Promise<{invitations: Invitation[]}>} */
export function fetchInvitations(apiClient) {
  return apiClient.request({
    url: "/invitations",
    isValid: ({ invitations }) => isArrayOf(invitations, isInvitation),
  });
}

/** @returns {Promise<Invitation>} */
export function fetchInvitation(apiClient, token) {
  return apiClient.request({ url: getInvitationPath(token), isValid: isInvitation });
}

/** @returns {Promise<import("@/lib/api/schema").Pass>} */
export function postAcceptance(apiClient, token) {
  return apiClient.request({
    method: "POST",
    url: `${getInvitationPath(token)}/accept`,
    isValid: isPass,
  });
}

export function postDecline(apiClient, token) {
  return apiClient.request({ method: "POST", url: `${getInvitationPath(token)}/decline` });
}
