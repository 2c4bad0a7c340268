import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Sheet } from "@/components/common/Sheet";
import { TextField } from "@/components/common/TextField";
import { Touchable } from "@/components/common/Touchable";
import { useTextFit } from "@/components/common/useTextFit";
import { getCountry } from "@/features/auth/countries";
import { updatePhoneInput } from "@/features/auth/phoneNumber";
import { useTheme } from "@/providers/ThemeProvider";
import { BUTTON_HEIGHT } from "@/theme/layout";

import { CountryPicker } from "./CountryPicker";

function CountryButton({ countryCode, onPress }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  // On a very narrow screen, TextField puts this button above the number.
  const { isVeryNarrow } = useTextFit();
  const { name, flag, prefix } = getCountry(countryCode, i18n.language);

  return (
    <Touchable
      aria-label={t("signIn.countryButton", { name, prefix })}
      onPress={onPress}
      style={styles.country}
    >
      <AppText variant="input">{`${flag} ${prefix}`}</AppText>
      <Icon name="chevron-down" size={18} />
      {!isVeryNarrow && (
        <View style={[styles.separator, { backgroundColor: colors.inputBorder }]} />
      )}
    </Touchable>
  );
}

/** `value` is a PhoneInput. */
export function PhoneField({ value, errorText, onChange, onSubmit }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);

  function selectCountry(country) {
    onChange(updatePhoneInput({ country, text: "" }, value.text));
    closePicker();
  }

  return (
    <>
      <TextField
        label={t("signIn.phoneLabel")}
        errorText={errorText}
        prefix={<CountryButton countryCode={value.country} onPress={() => setIsPickerOpen(true)} />}
        autoComplete="tel"
        inputMode="tel"
        value={value.text}
        onChangeText={(text) => onChange(updatePhoneInput(value, text))}
        onSubmitEditing={onSubmit}
      />
      <Sheet onClose={closePicker}>
        {isPickerOpen && (
          <CountryPicker
            selectedCode={value.country}
            onSelect={selectCountry}
            onClose={closePicker}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    alignItems: "center",
    flexDirection: "row",
    gap: 4,
    minHeight: BUTTON_HEIGHT,
    paddingLeft: 16,
  },
  separator: { height: 28, marginLeft: 6, width: 1 },
});
