import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { OptionRow } from "@/components/common/OptionRow";
import { SheetHeader } from "@/components/common/SheetContent";
import { TextField } from "@/components/common/TextField";
import { useTextFit } from "@/components/common/useTextFit";
import { searchCountries } from "@/features/auth/countries";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { GUTTER } from "@/theme/layout";

export function CountryPicker({ selectedCode, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const { height } = useWindowDimensions();
  const { isShort } = useTextFit();
  const hasRoomForHeader = !(useIsKeyboardVisible() && isShort);
  const [query, setQuery] = useState("");
  const matches = searchCountries(query, i18n.language);
  const countries = [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];

  return (
    <View style={[styles.picker, { height }]}>
      <View style={styles.search}>
        {hasRoomForHeader && <SheetHeader title={t("signIn.countryTitle")} onClose={onClose} />}
        <TextField
          label={t("signIn.countrySearch")}
          autoCorrect={false}
          inputMode="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={countries}
        initialNumToRender={14}
        keyExtractor={(country) => country.code}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.empty}>
            {t("signIn.noCountry")}
          </AppText>
        }
        renderItem={({ item: country }) => (
          <OptionRow
            leading={
              <AppText aria-hidden variant="title">
                {country.flag}
              </AppText>
            }
            label={country.name}
            detail={country.prefix}
            isSelected={country.code === selectedCode}
            onPress={() => onSelect(country.code)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1 },
  search: { gap: 6, paddingBottom: 10, paddingHorizontal: GUTTER },
  empty: { padding: GUTTER },
});
