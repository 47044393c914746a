import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Plate, PlateLabel, SerialText } from "@/components/item/SerialPlate";
import { SPACING } from "@/constants/theme";
import { useFileScreenOpener } from "@/hooks/useFileScreenOpener";

function PlateIllustration() {
  const backgroundColor = useTheme().colors.primaryContainer;
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor }]}>
      <Plate style={styles.plate}>
        <View style={styles.plateText}>
          <PlateLabel allowFontScaling={false} />
          <SerialText serial="SN-0001" allowFontScaling={false} />
        </View>
      </Plate>
    </View>
  );
}

export function EmptyCollection({ onScan, onAddManually }) {
  const openFileScreen = useFileScreenOpener();
  return (
    <EmptyState
      illustration={<PlateIllustration />}
      title="No items yet"
      message="Serial numbers, receipts and warranties, ready for a repair or a claim."
    >
      <Button label="Scan barcode" icon="barcode-scan" onPress={onScan} />
      <Button label="Add manually" variant="tonal" onPress={onAddManually} />
      <View>
        <Button
          label="Restore from backup"
          variant="text"
          size="compact"
          onPress={() => openFileScreen("Restore")}
        />
        <Button
          label="Import spreadsheet"
          variant="text"
          size="compact"
          onPress={() => openFileScreen("Import")}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 176,
    height: 176,
    borderRadius: 88,
    alignItems: "center",
    justifyContent: "center",
  },
  plate: {
    width: 204,
    transform: [{ rotate: "-6deg" }],
    boxShadow: "0 6px 14px rgba(6, 34, 44, 0.16)",
  },
  plateText: { flex: 1, padding: SPACING.md },
});
