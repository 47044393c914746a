import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, useTheme } from "react-native-paper";
import { RADII, SHADOWS, SPACING } from "@/constants/theme";

export function Card({ isPadded, style, children }) {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View style={[styles.card, isPadded && styles.padded, { backgroundColor }, style]}>
      {children}
    </View>
  );
}

/** A card with a divider between its rows. */
export function RowCard({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider horizontalInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: SHADOWS.card },
  padded: { padding: SPACING.md, gap: SPACING.sm },
});
