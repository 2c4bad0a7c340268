import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useReducedMotion } from "react-native-reanimated";

import { Toasts } from "@/components/common/Toasts";
import { CrashBoundary } from "@/components/fallback/CrashBoundary";
import { useAccountStage } from "@/features/auth/hooks/useAccountStage";
import { usePendingSignOut } from "@/features/auth/hooks/usePendingSignOut";
import { useNetworkMonitor } from "@/features/connection/hooks/useNetworkMonitor";
import { useLiveUpdates } from "@/features/events/hooks/useLiveUpdates";
import { useOfflinePrefetch } from "@/features/passes/hooks/useOfflineReadiness";
import { useLanguageSync } from "@/features/profile/hooks/useLanguageSync";
import { usePushRegistration } from "@/features/push/hooks/usePushRegistration";
import { useTheme } from "@/providers/ThemeProvider";

function SessionEffects() {
  useLiveUpdates();
  useOfflinePrefetch();
  useLanguageSync();
  usePushRegistration();
  return null;
}

// When a guard closes, the router falls back to the first screen that is still open.
function GuardedStack({ stage }) {
  const { colors } = useTheme();
  const screenOptions = {
    animation: useReducedMotion() ? "fade" : "default",
    contentStyle: { backgroundColor: colors.background },
    headerShown: false,
  };

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={stage === "ready"}>
        <Stack.Screen name="(app)" />
        <Stack.Screen name="(modals)/pass/[passId]" options={{ animation: "none" }} />
        <Stack.Screen name="(modals)/remove-pass" />
        <Stack.Screen name="(modals)/retake-selfie" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "signedOut"}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/code" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "selfieMissing"}>
        <Stack.Screen name="(auth)/selfie" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "profileMissing"}>
        <Stack.Screen name="(auth)/restore-account" />
      </Stack.Protected>
      <Stack.Screen name="(modals)/invite/[token]" />
    </Stack>
  );
}

export function RootNavigator() {
  const { scheme } = useTheme();
  const stage = useAccountStage();
  useNetworkMonitor();
  usePendingSignOut();

  return (
    <>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {/* Outside the boundary, so that a refetch can replace the data that crashed a screen. */}
      {stage !== "signedOut" && <SessionEffects />}
      <CrashBoundary>
        <GuardedStack stage={stage} />
      </CrashBoundary>
      <Toasts />
    </>
  );
}
