import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, SPACING } from "@/constants/theme";

/** Holds a screen's main action above the home indicator, or above the keyboard. */
export function Footer({ children }) {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const surface = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - SPACING.md }}
      style={[styles.footer, surface, { paddingBottom }]}
    >
      <View style={styles.content}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACING.md },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
