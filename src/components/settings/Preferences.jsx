import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { OptionRow } from "@/components/common/OptionRow";
import { SheetContent } from "@/components/common/SheetContent";
import { usePreferenceStore } from "@/providers/appContext";

import { MenuItem } from "./MenuItem";

const AUTO_OPTION = {
  icon: "smartphone",
  labelKey: "preferences.auto",
  detailKey: "preferences.autoDetail",
};

const PREFERENCES = {
  theme: {
    icon: "sun",
    titleKey: "preferences.theme",
    options: {
      auto: AUTO_OPTION,
      light: { icon: "sun", labelKey: "preferences.light" },
      dark: { icon: "moon", labelKey: "preferences.dark" },
    },
  },
  language: {
    icon: "globe",
    titleKey: "preferences.language",
    options: {
      auto: AUTO_OPTION,
      en: { icon: "globe", labelKey: "preferences.english" },
      es: { icon: "globe", labelKey: "preferences.spanish" },
    },
  },
};

export function PreferenceItem({ name, onPress }) {
  const { t } = useTranslation();
  const value = usePreferenceStore((state) => state[name]);
  const { icon, titleKey, options } = PREFERENCES[name];

  return (
    <MenuItem
      icon={icon}
      tone="neutral"
      title={t(titleKey)}
      value={t(options[value].labelKey)}
      onPress={onPress}
    />
  );
}

export function PreferencePicker({ name, onClose }) {
  const { t } = useTranslation();
  const selectedValue = usePreferenceStore((state) => state[name]);
  const updatePreferences = usePreferenceStore((state) => state.updatePreferences);
  const { titleKey, options } = PREFERENCES[name];

  function selectValue(value) {
    updatePreferences({ [name]: value });
    onClose();
  }

  return (
    <SheetContent title={t(titleKey)} onClose={onClose}>
      <View role="radiogroup" aria-label={t(titleKey)}>
        <Card color="surfaceRaised">
          {Object.entries(options).map(([value, { icon, labelKey, detailKey }]) => (
            <OptionRow
              key={value}
              leading={<Icon name={icon} color="textSecondary" />}
              label={t(labelKey)}
              detail={detailKey && t(detailKey)}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </Card>
      </View>
    </SheetContent>
  );
}
