import BottomSheet, { BottomSheetBackdrop, BottomSheetFooter } from "@gorhom/bottom-sheet";
import { createContext, use, useEffect, useLayoutEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDebounce } from "use-debounce";
import { RADII, SPACING } from "@/constants/theme";
import { useBackHandler } from "@/hooks/useBackHandler";

const ANIMATION_CONFIG = { duration: 220 };
const FULL_HEIGHT_SNAP_POINTS = ["100%"];

// The library takes a footer component and not an element, and remounts it when that changes.
const FooterContext = createContext(null);

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
      accessibilityHint="Closes this sheet"
    />
  );
}

function SheetBackground({ style }) {
  const backgroundColor = useTheme().colors.surface;
  return <View style={[style, styles.background, { backgroundColor }]} />;
}

function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.outlineVariant }]} />;
}

function SheetFooter(props) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

function MountedSheet({ isVisible, onClose, isFullHeight, footer, children }) {
  const sheetRef = useRef(null);
  const topInset = useSafeAreaInsets().top + SPACING.xl;
  useBackHandler(isVisible, onClose);

  useEffect(() => {
    if (isVisible) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isVisible]);

  return (
    <View
      aria-modal={isVisible}
      aria-hidden={!isVisible}
      role="dialog"
      aria-label="Sheet"
      style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
      onAccessibilityEscape={onClose}
    >
      <FooterContext value={footer}>
        <BottomSheet
          ref={sheetRef}
          // The default would make VoiceOver treat the whole sheet as one element.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={topInset}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={footer && SheetFooter}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </FooterContext>
    </View>
  );
}

/**
 * A modal bottom sheet. Its children mount on opening, so their state starts fresh each time.
 * They render in a portal, outside the navigation and form contexts. `footer` does not scroll.
 */
export function Sheet(props) {
  const [wasVisible] = useDebounce(props.isVisible, ANIMATION_CONFIG.duration);

  // Runs before the portal mounts the content, so a field in the sheet can still take the focus.
  useLayoutEffect(() => {
    if (!props.isVisible) return undefined;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [props.isVisible]);

  if (!props.isVisible && !wasVisible) return null;
  return (
    <Portal>
      <MountedSheet {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: "none" },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: "none",
  },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: 2, marginVertical: 10 },
});
