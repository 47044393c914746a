import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADII, SPACING } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const TONE_ICONS = {
  primary: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
};

/** An inline message. `children` are its actions. */
export function Notice({ text, tone = "primary", children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <View style={styles.message}>
        <Icon name={TONE_ICONS[tone]} size={20} color={tone} />
        <AppText variant="bodyMedium" color={tone} style={styles.text} aria-live="polite">
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.input, padding: SPACING.md, gap: SPACING.xs },
  message: { flexDirection: "row", gap: SPACING.sm },
  text: { flex: 1 },
});
