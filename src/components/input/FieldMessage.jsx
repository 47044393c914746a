import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";

/** An error blocks saving, and a warning does not. */
export function FieldMessage({ error, warning }) {
  const text = error ?? warning;

  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <AppText variant="bodySmall" color={error ? "error" : "warning"} style={styles.message}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
