import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/constants/theme";

/**
 * Gives its children equal columns, which stack when narrower than `minWidth` times the text scale.
 */
export function ColumnRow({ minWidth = 144, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { flexBasis: minWidth * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
