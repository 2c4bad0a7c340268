import { StyleSheet } from "react-native";

import { Icon } from "@/components/common/Icon";
import { RADIUS } from "@/theme/layout";
import { getPassStyle } from "@/theme/passStyles";

import { PassGradient } from "./PassGradient";

export function PassTile({ type, isEnded }) {
  const passStyle = getPassStyle(type, isEnded);

  return (
    <PassGradient passStyle={passStyle} style={styles.tile}>
      <Icon name={passStyle.icon} color={passStyle.text} />
    </PassGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderRadius: RADIUS.tile,
    height: 44,
    justifyContent: "center",
    width: 44,
  },
});
