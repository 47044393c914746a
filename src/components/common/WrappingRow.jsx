import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";

/** Lays out chips, badges or buttons in a row that wraps at large text sizes. */
export function WrappingRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
});
