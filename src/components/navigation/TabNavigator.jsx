import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarText } from "@/components/common/BarText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { usePendingLink } from "@/features/invitations/hooks/usePendingLink";
import { usePushMessages } from "@/features/push/hooks/usePushMessages";
import { useTheme } from "@/providers/ThemeProvider";

const TABS = {
  index: { icon: "credit-card", labelKey: "wallet.title" },
  history: { icon: "clock", labelKey: "history.title" },
  settings: { icon: "settings", labelKey: "settings.title" },
};

function BottomTabs({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "brand" : "textSecondary";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={TABS[route.name].icon} size={24} color={color} />
            <BarText variant="captionStrong" color={color}>
              {t(TABS[route.name].labelKey)}
            </BarText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator() {
  // Both navigate, so they start only once the signed-in routes exist.
  usePendingLink();
  usePushMessages();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabs {...props} />}>
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: "row" },
  tab: {
    alignItems: "center",
    flex: 1,
    gap: 2,
    paddingBottom: 6,
    paddingHorizontal: 4,
    paddingTop: 10,
  },
});
