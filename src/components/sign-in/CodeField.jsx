import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { CODE_LENGTH, updateCodeInput } from "@/features/auth/signInCode";
import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

/** One invisible input over six cells, because autofill and paste fill a single input. */
export function CodeField({ value, isRejected, onChange }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getCellStyle(index) {
    if (isRejected) return { borderColor: colors.danger };
    if (isFocused && index === value.length) return { borderColor: colors.brand, borderWidth: 2 };
    return { borderColor: colors.inputBorder };
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, { backgroundColor: colors.surface }, getCellStyle(index)]}
          >
            <AppText variant="title">{value[index] ?? " "}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("code.label")}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={scheme}
        onBlur={() => setIsFocused(false)}
        onChangeText={(text) => onChange(updateCodeInput(value, text))}
        onFocus={() => setIsFocused(true)}
        style={styles.input}
        value={value}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", gap: 8 },
  cell: {
    alignItems: "center",
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    flex: 1,
    justifyContent: "center",
    minHeight: 62,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    color: "transparent",
    height: "100%",
    opacity: 0.02,
    position: "absolute",
    width: "100%",
  },
});
