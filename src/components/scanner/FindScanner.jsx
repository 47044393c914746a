import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button/Button";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/common/AppText";
import { ItemSummary } from "@/components/item/ItemSummary";
import { SerialText } from "@/components/item/SerialPlate";
import { RETAIL_BARCODE_TYPES, SERIAL_BARCODE_TYPES } from "@/constants/scanner";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useSingleScan } from "@/hooks/useSingleScan";
import { getSerialCandidates } from "@/utils/gs1";
import { ScannerView } from "./ScannerView";

const BARCODE_TYPES = [...RETAIL_BARCODE_TYPES, ...SERIAL_BARCODE_TYPES];

function toScanResult({ type, data }) {
  if (RETAIL_BARCODE_TYPES.includes(type)) return { field: "barcode", value: data };
  return { field: "serial", value: getSerialCandidates(data)[0] ?? "" };
}

function MatchList({ items, onOpenItem }) {
  return items.map((item) => (
    <Touchable key={item.id} style={styles.match} onPress={() => onOpenItem(item.id)}>
      <ItemSummary item={item} match={item.serial && { label: "Serial", text: item.serial }} />
    </Touchable>
  ));
}

/** Opens the one item with the scanned code, lists several, or offers to add it. */
export function FindScanner({ onOpenItem, onAddItem, onEnterManually }) {
  const { itemListService } = useServices();
  const [matches, setMatches] = useState(null);
  const { code, handleCodeRead, resetScan } = useSingleScan(
    ({ data }) => itemListService.findItemsByCodes(getSerialCandidates(data)),
    (_code, items) => (items.length === 1 ? onOpenItem(items[0].id) : setMatches(items)),
  );

  function scanAgain() {
    setMatches(null);
    resetScan();
  }

  function renderPanel() {
    const scanResult = toScanResult(code);
    return (
      <>
        <AppText variant="titleMedium" role="heading">
          {matches.length > 0 ? `${matches.length} items have this code` : "No item has this code"}
        </AppText>
        <MatchList items={matches} onOpenItem={onOpenItem} />
        {matches.length === 0 && (
          <>
            <SerialText serial={scanResult.value} numberOfLines={2} />
            <Button label="Add as new item" icon="plus" onPress={() => onAddItem(scanResult)} />
          </>
        )}
        <Button label="Scan again" variant="tonal" onPress={scanAgain} />
      </>
    );
  }

  return (
    <ScannerView
      hint="Point at a barcode or serial"
      barcodeTypes={BARCODE_TYPES}
      isPaused={code !== null}
      onCodeRead={handleCodeRead}
      onEnterManually={onEnterManually}
      panel={matches && renderPanel()}
    />
  );
}

const styles = StyleSheet.create({
  match: { flexDirection: "row", paddingVertical: SPACING.xs },
});
