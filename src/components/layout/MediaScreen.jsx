import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/button/IconButton";
import { CONTENT_COLUMN, SPACING, THEMES } from "@/constants/theme";
import { Header } from "./Header";

/** A full-screen camera or image, always dark, with a Close button and controls drawn over it. */
export function MediaScreen({ title, headerAction, footer, children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  const closeButton = (
    <IconButton icon="close" label="Close" variant="media" onPress={() => navigation.goBack()} />
  );

  return (
    <ThemeProvider theme={THEMES.dark}>
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        {children}
        <View style={[styles.bar, { top: 0, paddingTop: top }, title && styles.scrim]}>
          <Header leading={closeButton} title={title} titleVariant="titleMedium">
            {headerAction}
          </Header>
        </View>
        <View style={[styles.bar, { bottom }]}>
          <View style={styles.footer}>{footer}</View>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: THEMES.dark.colors.media },
  bar: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  scrim: { backgroundColor: THEMES.dark.colors.mediaScrim },
  footer: { ...CONTENT_COLUMN, padding: SPACING.lg, gap: SPACING.sm, pointerEvents: "box-none" },
});
