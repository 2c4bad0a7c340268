import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Sora_600SemiBold } from "@expo-google-fonts/sora/600SemiBold";
import { Sora_700Bold } from "@expo-google-fonts/sora/700Bold";
import Feather from "@expo/vector-icons/Feather";

export const FONT_SOURCES = {
  ...Feather.font,
  DMSans_400Regular,
  DMSans_700Bold,
  Sora_600SemiBold,
  Sora_700Bold,
};
