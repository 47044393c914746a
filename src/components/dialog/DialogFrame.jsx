import { ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal, useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { RADII, SPACING } from "@/constants/theme";

/** Without `onDismiss`, neither the backdrop nor Android's back button closes it. */
export function DialogFrame({ title, onDismiss, children }) {
  const backgroundColor = useTheme().colors.surface;
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        style={styles.overlay}
        contentContainerStyle={[styles.dialog, { backgroundColor }]}
      >
        <ScrollView bounces={false}>
          <View role="alertdialog" aria-label={title} style={styles.content}>
            <AppText variant="titleLarge" role="heading">
              {title}
            </AppText>
            {children}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: SPACING.xl },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "100%",
    alignSelf: "center",
    borderRadius: RADII.sheet,
  },
  content: { padding: SPACING.xl, paddingBottom: SPACING.lg, gap: SPACING.md },
});
