import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";
import { BUTTON_HEIGHT, RADIUS } from "@/theme/layout";
import { MAX_FONT_SCALE, TEXT_STYLES } from "@/theme/typography";

import { AppText } from "./AppText";
import { Notice } from "./Notice";
import { useTextFit } from "./useTextFit";

/** A labelled input with its error beneath. `prefix` is drawn inside the border, before the text. */
export function TextField({ label, errorText, prefix, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const { isVeryNarrow } = useTextFit();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.brand : colors.inputBorder;
  const borderColor = errorText ? colors.danger : validBorderColor;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          !isVeryNarrow && styles.row,
          { backgroundColor: colors.surface, borderColor },
        ]}
      >
        {prefix}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onBlur={() => setIsFocused(false)}
          onFocus={() => setIsFocused(true)}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.brand}
          style={[styles.input, !isVeryNarrow && styles.rowInput, { color: colors.textPrimary }]}
          {...inputProps}
        />
      </View>
      {errorText && <Notice tone="danger" text={errorText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  label: { paddingHorizontal: 4 },
  box: { borderRadius: RADIUS.button, borderWidth: 1.5 },
  row: { alignItems: "center", flexDirection: "row" },
  rowInput: { flex: 1 },
  input: {
    ...TEXT_STYLES.input,
    minHeight: BUTTON_HEIGHT,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingHorizontal: 14,
  },
});
