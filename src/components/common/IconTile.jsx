import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Icon } from "./Icon";

/** An icon on a tint. `tone` is "primary", "success", "warning" or "error"; `hue` overrides it. */
export function IconTile({ icon, size = 40, tone = "primary", hue }) {
  const { colors, dark } = useTheme();
  const [backgroundColor, color] =
    hue === undefined
      ? [colors[`${tone}Container`], colors[tone]]
      : [`hsl(${hue}, ${dark ? "38%, 18%" : "68%, 93%"})`, `hsl(${hue}, 62%, ${dark ? 70 : 33}%)`];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size / 4) + 12} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
