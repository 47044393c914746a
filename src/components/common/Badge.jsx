import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADII, SPACING } from "@/constants/theme";
import { AppText } from "./AppText";

/** `tone` is "primary", "success", "warning" or "error". Without one, the badge is neutral. */
export function Badge({ label, tone }) {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Container`] : colors.background;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="labelMedium" color={tone ?? "onSurfaceVariant"}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    borderRadius: RADII.badge,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
  },
});
