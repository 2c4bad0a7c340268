import { router } from "expo-router";

import { ROUTES } from "@/config/routes";

/** A screen opened by a link at launch has no screen beneath it. */
export function closeScreen(fallbackRoute = ROUTES.wallet) {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackRoute);
}

export function returnToWallet() {
  router.dismissTo(ROUTES.wallet);
}
