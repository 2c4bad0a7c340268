import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { THEMES } from "@/theme/colors";

import { usePreferenceStore } from "./appContext";

const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Follows the user's preference, unless `scheme` fixes the theme for a part of a screen. */
export function ThemeProvider({ scheme, children }) {
  const preference = usePreferenceStore((state) => state.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const preferredScheme = preference === "auto" ? systemScheme : preference;

  return <ThemeContext value={THEMES[scheme ?? preferredScheme]}>{children}</ThemeContext>;
}
