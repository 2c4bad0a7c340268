import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import { AppProviders } from "@/providers/AppProviders";

SplashScreen.preventAutoHideAsync();

const routeContext = require.context("../app");

export function App({ services, apiUrl }) {
  return (
    <AppProviders services={services} apiUrl={apiUrl}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
