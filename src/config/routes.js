export const ROUTES = {
  signIn: "/sign-in",
  code: "/code",
  restoreAccount: "/restore-account",
  selfie: "/selfie",
  wallet: "/",
  history: "/history",
  settings: "/settings",
  retakeSelfie: "/retake-selfie",
  removePass: "/remove-pass",
};

export const HOME_ROUTES_BY_STAGE = {
  signedOut: ROUTES.signIn,
  profileMissing: ROUTES.restoreAccount,
  selfieMissing: ROUTES.selfie,
  ready: ROUTES.wallet,
};

export function getPassRoute(passId) {
  return { pathname: "/pass/[passId]", params: { passId } };
}

export function getInvitationRoute(token) {
  return { pathname: "/invite/[token]", params: { token } };
}
