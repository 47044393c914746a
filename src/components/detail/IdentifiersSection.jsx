import { StyleSheet, View } from "react-native";
import { CopyButton } from "@/components/button/CopyButton";
import { Touchable } from "@/components/button/Touchable";
import { Card } from "@/components/card/Card";
import { DetailRow } from "@/components/card/DetailRow";
import { Section } from "@/components/card/Section";
import { Icon } from "@/components/common/Icon";
import { Plate, PlateLabel, SerialText } from "@/components/item/SerialPlate";
import { SPACING } from "@/constants/theme";

export function IdentifierRow({ icon, label, value }) {
  return (
    <DetailRow icon={icon} label={label} value={value} valueVariant="identifier">
      <CopyButton label={label} value={value} />
    </DetailRow>
  );
}

export function IdentifiersSection({ item: { serial, model, barcode }, onReadOut }) {
  if (!serial && !model && !barcode) return null;
  return (
    <Section title="Identifiers">
      <Card>
        {serial && (
          <Plate style={[styles.plate, !model && !barcode && styles.onlyPlate]}>
            <Touchable
              aria-label={`Read out serial number ${serial}`}
              style={styles.target}
              onPress={onReadOut}
            >
              <View style={styles.serial}>
                <PlateLabel />
                <SerialText serial={serial} />
              </View>
              <Icon name="arrow-expand" size={20} color="primary" />
            </Touchable>
            <CopyButton label="Serial number" value={serial} />
          </Plate>
        )}
        {model && <IdentifierRow icon="pound" label="Model" value={model} />}
        {barcode && <IdentifierRow icon="barcode" label="Barcode" value={barcode} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  plate: { margin: 10, marginBottom: 0 },
  onlyPlate: { marginBottom: 10 },
  target: { flex: 1, flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  serial: {
    flex: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
