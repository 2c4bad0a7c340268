import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";

/** Space for the home indicator or navigation bar, unless the keyboard covers it. */
export function BottomInset() {
  const { bottom } = useSafeAreaInsets();

  return useIsKeyboardVisible() ? null : <View style={{ height: bottom }} />;
}
