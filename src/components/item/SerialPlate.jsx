import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, Text, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { RADII, SPACING } from "@/constants/theme";

/** Digits take the accent color, so that 0 and O differ. */
export function SerialText({ serial, style, ...textProps }) {
  const digitStyle = { color: useTheme().colors.primary };
  return (
    <AppText variant="identifier" style={[styles.serial, style]} {...textProps}>
      {serial.split(/(\d+)/).map((segment, index) => (
        <Text key={index} style={index % 2 === 1 && digitStyle}>
          {segment}
        </Text>
      ))}
    </AppText>
  );
}

export function PlateLabel(textProps) {
  return (
    <SecondaryText variant="labelMedium" style={styles.label} {...textProps}>
      SERIAL NUMBER
    </SecondaryText>
  );
}

/** A brushed metal plate with a rivet at each end. */
export function Plate({ style, children }) {
  const { colors } = useTheme();
  const rivet = <View style={[styles.rivet, { backgroundColor: colors.outline }]} />;
  return (
    <LinearGradient
      colors={[colors.plateStart, colors.plateEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.plate, style]}
    >
      {rivet}
      {children}
      {rivet}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 10,
    borderRadius: RADII.input,
  },
  rivet: { width: 7, height: 7, borderRadius: 4, opacity: 0.7 },
  label: { fontSize: 11, letterSpacing: 0.8 },
  serial: { fontSize: 20, lineHeight: 20 + SPACING.sm },
});
