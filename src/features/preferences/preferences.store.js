import { createStore } from "zustand/vanilla";

import { SUPPORTED_LANGUAGES } from "./language";

const THEMES = ["auto", "light", "dark"];
const LANGUAGES = ["auto", ...SUPPORTED_LANGUAGES];

/** Preferences belong to the phone, so they outlive a sign-out. */
export function createPreferenceStore({ createCacheEntry }) {
  const cacheEntry = createCacheEntry(
    "preferences",
    ({ theme, language }) => THEMES.includes(theme) && LANGUAGES.includes(language),
  );

  return createStore((set, get) => ({
    theme: "auto",
    language: "auto",

    updatePreferences(changes) {
      set(changes);
      const { theme, language } = get();
      cacheEntry.write({ theme, language });
    },

    async restoreState() {
      set((await cacheEntry.read()) ?? {});
    },
  }));
}
