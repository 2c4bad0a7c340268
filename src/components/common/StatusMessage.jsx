import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { useTextFit } from "./useTextFit";

/** A centred, announced explanation of an empty, blocked or failed state. */
export function StatusMessage({ icon, tone, title, body, isProminent, style, children }) {
  const { isShort } = useTextFit();
  useAnnouncement([title, body].filter(Boolean).join("\n"));

  return (
    <View style={[styles.message, style]}>
      <IconTile icon={icon} tone={tone} size={isShort ? "medium" : "large"} isRound={isProminent} />
      <AppText
        role="heading"
        variant={isProminent && !isShort ? "display" : "title"}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {body && (
        <AppText color="textSecondary" align="center" style={styles.text}>
          {body}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: "center",
    flexGrow: 1,
    gap: 8,
    justifyContent: "center",
    paddingVertical: 8,
  },
  title: { marginTop: 10, maxWidth: "100%" },
  text: { maxWidth: 312, width: "100%" },
  actions: { alignItems: "center", gap: 20, marginTop: 16, maxWidth: "100%" },
});
