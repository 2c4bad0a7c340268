/** The server's final answers about an invitation. Any other error can be retried. */
export const INVITATION_REFUSALS = {
  notFound: { icon: "link", tone: "warning", adviceKey: "accept.advice.notFound" },
  wrongNumber: { icon: "smartphone", tone: "warning", adviceKey: "accept.advice.wrongNumber" },
  passRevoked: { icon: "slash", tone: "neutral", adviceKey: "gate.askForNewPass" },
  alreadyAccepted: { icon: "check", tone: "success", adviceKey: "accept.advice.alreadyAccepted" },
  invitationDeclined: { icon: "x-circle", tone: "neutral", adviceKey: "gate.askForNewPass" },
  invitationExpired: { icon: "clock", tone: "warning", adviceKey: "accept.advice.expired" },
};

export function isInvitationRefusal(error) {
  return error !== null && error.code in INVITATION_REFUSALS;
}
