import { StyleSheet, Switch, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { ROW_LAYOUT, SPACING } from "@/constants/theme";

export function SwitchRow({ label, description, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="labelLarge">{label}</AppText>
        {description && <SecondaryText>{description}</SecondaryText>}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.onMedia}
        activeThumbColor={colors.onMedia}
        hitSlop={SPACING.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: ROW_LAYOUT,
  text: { flex: 1 },
});
