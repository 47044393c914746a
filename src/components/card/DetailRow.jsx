import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { SPACING } from "@/constants/theme";

/** An icon, a small label and a value. `children` is a trailing button. */
export function DetailRow({ icon, label, value, valueVariant = "labelLarge", children }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.text}>
        <SecondaryText variant="labelSmall">{label}</SecondaryText>
        <AppText variant={valueVariant} selectable>
          {value}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
});
