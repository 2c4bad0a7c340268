import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { getErrorText } from "@/i18n/errorText";
import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** `palette` is `{accent, tint, border}`, like a theme's tone. */
export function Banner({ icon, title, text, palette, role }) {
  const { accent, tint, border = "transparent" } = palette;

  return (
    <View role={role} style={[styles.banner, { backgroundColor: tint, borderColor: border }]}>
      <Icon isInline name={icon} size={18} color={accent} />
      <AppText variant="secondary" color={accent}>
        {title && (
          <AppText variant="secondaryStrong" color={accent}>
            {title}
          </AppText>
        )}
        {title && text && " "}
        {text}
      </AppText>
    </View>
  );
}

/** A banner that the screen reader announces when it appears. */
export function Notice({ tone, icon = "alert-circle", title, text }) {
  const { tones } = useTheme();
  useAnnouncement([title, text].filter(Boolean).join(" "));

  return <Banner role="alert" icon={icon} title={title} text={text} palette={tones[tone]} />;
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }) {
  const { t } = useTranslation();

  return error ? <Notice tone="danger" text={getErrorText(error, t)} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
});
