import { useRef } from "react";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Button } from "@/components/button/Button";
import { AppText } from "@/components/common/AppText";
import { RETAIL_BARCODE_TYPES } from "@/constants/scanner";
import { useServices } from "@/contexts/ServicesContext";
import { useSingleScan } from "@/hooks/useSingleScan";
import { ScannerView } from "./ScannerView";

/**
 * Reads a product barcode and looks it up. `onScanned` gets a null outcome when that is skipped.
 */
export function BarcodeScanner({ onScanned, onEnterManually }) {
  const { lookupService } = useServices();
  const isFinishedRef = useRef(false);

  function finishScan({ data }, lookupOutcome) {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    onScanned({ field: "barcode", value: data, lookupOutcome });
  }

  const { code, handleCodeRead } = useSingleScan(
    ({ data }) => lookupService.lookUpProduct(data),
    finishScan,
  );

  return (
    <ScannerView
      hint="Point at the product's barcode"
      barcodeTypes={RETAIL_BARCODE_TYPES}
      isPaused={code !== null}
      onCodeRead={handleCodeRead}
      onEnterManually={onEnterManually}
      panel={
        code && (
          <>
            <ActivityIndicator aria-label="Looking up" />
            <AppText variant="titleMedium" aria-live="polite" style={styles.status}>
              Looking up {code.data}…
            </AppText>
            <Button label="Skip" variant="tonal" onPress={() => finishScan(code, null)} />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { textAlign: "center" },
});
