import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from "@/constants/theme";
import { Touchable } from "./Touchable";

const VARIANTS = {
  plain: { foreground: "onSurface" },
  muted: { foreground: "onSurfaceVariant" },
  accent: { foreground: "primary" },
  surface: { background: "surface", foreground: "onSurface" },
  floating: { background: "primaryContainer", foreground: "primary" },
  media: { background: "mediaControl", foreground: "onMedia" },
  mediaActive: { background: "onMedia", foreground: "media" },
};

export function IconButton({ icon, label, variant = "plain", badgeCount = 0, ...touchableProps }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const fill = background && [styles.filled, { backgroundColor: colors[background] }];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, fill, styles[variant]]}
      {...touchableProps}
    >
      <Icon name={icon} color={foreground} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <AppText variant="labelMedium" color="onPrimary" allowFontScaling={false}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { borderRadius: MIN_TOUCH_SIZE / 2, marginHorizontal: SPACING.xs },
  floating: {
    width: 48,
    height: 48,
    marginHorizontal: 0,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.floating,
  },
  badge: {
    position: "absolute",
    top: 3,
    right: 1,
    width: 18,
    height: 18,
    borderRadius: 9,
    alignItems: "center",
    justifyContent: "center",
  },
});
