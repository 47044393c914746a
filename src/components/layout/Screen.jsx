import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Keeps content below the status bar. The tab bar or the content handles the bottom inset. */
export function Screen({ background = "background", children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, insets, { backgroundColor: colors[background] }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
