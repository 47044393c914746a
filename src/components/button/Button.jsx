import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from "@/constants/theme";
import { Touchable } from "./Touchable";

const VARIANTS = {
  filled: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "primaryContainer", foreground: "primary" },
  text: { foreground: "primary" },
  danger: { background: "errorContainer", foreground: "error" },
  dangerText: { foreground: "error" },
  media: { background: "mediaControl", foreground: "onMedia" },
};

/**
 * Unlike Paper's button, its label wraps at large text sizes. `size` is "compact" or "floating".
 */
export function Button({
  label,
  icon,
  variant = "filled",
  size,
  isBusy = false,
  disabled = isBusy,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant="titleMedium"
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADII.input },
  floating: { minHeight: 56, paddingHorizontal: 20, borderRadius: 18, boxShadow: SHADOWS.floating },
  label: { flexShrink: 1, textAlign: "center" },
});
