import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { IconButton } from "@/components/button/IconButton";
import { Icon } from "@/components/common/Icon";
import { FONTS, RADII, SPACING } from "@/constants/theme";

/** `children` is a trailing button, shown while the bar is empty. */
export function SearchBar({ label, placeholder = label, value, onChangeText, children }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.bar, surface]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        cursorColor={colors.primary}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value === "" ? (
        children
      ) : (
        <IconButton
          icon="close-circle"
          label="Clear text"
          variant="muted"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, fontFamily: FONTS.regular, fontSize: 15 },
});
