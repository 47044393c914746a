import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

/** `fraction` is from 0 to 1, and `color` is the name of a theme color. */
export function ProgressBar({ label, fraction, color = "primary" }) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: "hidden" },
  fill: { height: "100%", borderRadius: 3 },
});
