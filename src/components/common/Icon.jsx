import Feather from "@expo/vector-icons/Feather";

import { useTheme } from "@/providers/ThemeProvider";

/** Always decorative: the text or label beside it carries the meaning. */
export function Icon({ name, size = 20, color = "textPrimary" }) {
  const { colors } = useTheme();

  return <Feather aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
