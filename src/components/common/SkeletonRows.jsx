import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Card } from "@/components/card/Card";
import { CONTENT_COLUMN, RADII, SPACING } from "@/constants/theme";

const BAR_WIDTHS = ["62%", "48%", "70%", "54%", "40%"];

export function SkeletonRows() {
  const fill = { backgroundColor: useTheme().colors.outlineVariant };
  return (
    <View style={styles.container} accessible role="progressbar" aria-label="Loading">
      <Card>
        {BAR_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.thumbnail, fill]} />
            <View style={styles.bars}>
              <View style={[styles.bar, fill, { width }]} />
              <View style={[styles.bar, fill, styles.shortBar]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, padding: SPACING.lg },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: 60, height: 60, borderRadius: RADII.button },
  bars: { flex: 1, gap: SPACING.sm },
  bar: { height: 12, borderRadius: 6 },
  shortBar: { width: "30%" },
});
