export { RootNavigator as default } from "@/components/navigation/RootNavigator";

// A link at launch opens above the tabs, which handle push taps and are where Back leads.
export const unstable_settings = { anchor: "(app)" };
