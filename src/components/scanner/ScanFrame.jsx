import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";

const FRAME_WIDTH = 280;
const FRAME_HEIGHT = 190;
const FRAME_RADIUS = 24;
const SCRIM_WIDTH = 1000;
const LINE_TRAVEL = FRAME_HEIGHT / 2 - FRAME_RADIUS;
const SWEEP_DURATION_MS = 1600;

/** One bracket is drawn for the top left corner, and mirrored into the other three. */
const CORNER_STYLES = [
  { top: -2, left: -2 },
  { top: -2, right: -2, transform: [{ scaleX: -1 }] },
  { bottom: -2, left: -2, transform: [{ scaleY: -1 }] },
  { bottom: -2, right: -2, transform: [{ scale: -1 }] },
];

function SweepLine() {
  const color = useTheme().colors.mediaAccent;
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(isMotionReduced ? 0 : -LINE_TRAVEL);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return;
    offset.set(withRepeat(withTiming(LINE_TRAVEL, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [isMotionReduced, offset]);

  const glow = { backgroundColor: color, boxShadow: `0 0 12px 2px ${color}` };
  return <Animated.View style={[styles.line, glow, animatedStyle]} />;
}

export function ScanFrame({ hint, isPaused }) {
  const { colors } = useTheme();
  return (
    <View style={styles.overlay}>
      <View style={styles.frame}>
        <View style={[styles.scrim, { borderColor: colors.mediaScrim }]} />
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle, { borderColor: colors.onMedia }]} />
        ))}
        {!isPaused && <SweepLine />}
      </View>
      <AppText variant="labelLarge" color="onMedia" maxFontSizeMultiplier={1.1} style={styles.hint}>
        {hint ?? " "}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: 120,
    pointerEvents: "none",
  },
  frame: { width: FRAME_WIDTH, height: FRAME_HEIGHT, justifyContent: "center" },
  // A very wide border leaves a rounded window in the scrim.
  scrim: {
    position: "absolute",
    inset: -SCRIM_WIDTH,
    borderWidth: SCRIM_WIDTH,
    borderRadius: SCRIM_WIDTH + FRAME_RADIUS,
  },
  corner: {
    position: "absolute",
    width: 48,
    height: 48,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: FRAME_RADIUS + 2,
  },
  line: { height: 3, marginHorizontal: SPACING.lg, borderRadius: 2 },
  hint: { padding: SPACING.xl, textAlign: "center" },
});
