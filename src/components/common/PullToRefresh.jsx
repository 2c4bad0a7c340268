import { RefreshControl } from "react-native";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTheme } from "@/providers/ThemeProvider";

/** A list's refreshControl. Android passes the list itself in `controlProps`. */
export function PullToRefresh({ onRefresh, ...controlProps }) {
  const { colors } = useTheme();
  const refresh = useAsyncAction(onRefresh);

  return (
    <RefreshControl
      {...controlProps}
      colors={[colors.brand]}
      onRefresh={refresh.run}
      progressBackgroundColor={colors.surface}
      refreshing={refresh.isPending}
      tintColor={colors.brand}
    />
  );
}
