import { StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, SPACING } from "@/constants/theme";

/** The space that a list leaves below its last row, so that these buttons never hide it. */
export const FLOATING_ACTIONS_HEIGHT = 148;

export function FloatingActions({ children }) {
  return (
    <View style={styles.overlay}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  column: {
    ...CONTENT_COLUMN,
    alignItems: "flex-end",
    gap: SPACING.md,
    padding: SPACING.lg,
    pointerEvents: "box-none",
  },
});
