import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { FONTS, MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { Touchable } from "./Touchable";

/** With `isSelected` it is a checkbox, or the given `role`; without it, a button. */
export function Chip({ label, icon, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  const surface = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={label}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, surface]}>
        {icon && <Icon name={icon} size={16} color="primary" />}
        <AppText
          variant="bodyMedium"
          color={isSelected ? "primary" : "onSurface"}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1, fontFamily: FONTS.medium, fontSize: 14 },
});
