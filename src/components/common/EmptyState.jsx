import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

/** Explains an empty, failed or finished state. `children` are its buttons. */
export function StateMessage({ icon, tone, illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconTile icon={icon} tone={tone} size={88} />}
      <View style={styles.text}>
        <AppText variant="headlineSmall" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** A StateMessage that fills the screen, and scrolls at large text sizes. */
export function EmptyState(props) {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <StateMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: "center", paddingBottom: 48 },
  container: {
    width: "100%",
    maxWidth: 380,
    alignSelf: "center",
    alignItems: "center",
    padding: SPACING.xl,
    gap: SPACING.xl,
  },
  text: { alignSelf: "stretch", gap: SPACING.sm },
  centered: { textAlign: "center" },
  actions: { alignSelf: "stretch", gap: SPACING.sm },
});
