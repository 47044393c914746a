import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/common/AppText";
import { CONTENT_COLUMN, SPACING } from "@/constants/theme";

/** The padding that keeps a sheet's content above the keyboard and the home indicator. */
export function useSheetBottomPadding() {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return Math.max(keyboardHeight, useSafeAreaInsets().bottom) + SPACING.lg;
}

export function SheetTitle({ title }) {
  return (
    <AppText variant="titleLarge" role="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

/** Rows bring their own margins; other content sets `isPadded`. */
export function SheetContent({ title, isPadded, hasFooter = false, children }) {
  const paddingBottom = useSheetBottomPadding();
  return (
    <BottomSheetScrollView
      enableFooterMarginAdjustment={hasFooter}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_COLUMN}
    >
      <SheetTitle title={title} />
      <View style={[isPadded && styles.padded, { paddingBottom }]}>{children}</View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  title: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  padded: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md },
});
