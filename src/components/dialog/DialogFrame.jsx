import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Modal, Portal, useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { RADII, SPACING } from "@/constants/theme";

const MAX_HEIGHT_FRACTION = 0.8;

/** Without `onDismiss`, neither the backdrop nor Android's back button closes it. */
export function DialogFrame({ title, onDismiss, children }) {
  const backgroundColor = useTheme().colors.surface;
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        style={styles.overlay}
        contentContainerStyle={styles.surface}
      >
        {/* On iOS, Paper paints its own surface in an outer layer that ignores maximum sizes. */}
        <ScrollView bounces={false} style={[styles.dialog, { backgroundColor, maxHeight }]}>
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
  surface: { borderRadius: RADII.sheet, shadowColor: "transparent" },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 400,
    alignSelf: "center",
    borderRadius: RADII.sheet,
  },
  content: { padding: SPACING.xl, paddingBottom: SPACING.lg, gap: SPACING.md },
});
