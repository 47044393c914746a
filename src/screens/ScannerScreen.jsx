import { BarcodeScanner } from "@/components/scanner/BarcodeScanner";
import { FindScanner } from "@/components/scanner/FindScanner";
import { SerialScanner } from "@/components/scanner/SerialScanner";
import { useDraftFactory } from "@/hooks/form/useDraftFactory";
import { setScanResult } from "@/hooks/store/useDraftStore";

/**
 * `purpose` is "add", "find", or the field of the draft `draftId` to fill: "barcode" or "serial".
 */
export function ScannerScreen({ route, navigation }) {
  const { purpose, draftId } = route.params;
  const { createNewDraft } = useDraftFactory();
  const closeScanner = () => navigation.goBack();

  function returnToForm(scanResult) {
    setScanResult({ ...scanResult, draftId });
    closeScanner();
  }

  function openPrefilledForm(scanResult) {
    const formParams = createNewDraft({ changes: { [scanResult.field]: scanResult.value } });
    setScanResult({ ...scanResult, ...formParams });
    navigation.replace("ItemForm", formParams);
  }

  switch (purpose) {
    case "add":
      return (
        <BarcodeScanner
          onScanned={openPrefilledForm}
          onEnterManually={() => navigation.replace("ItemForm", createNewDraft())}
        />
      );
    case "barcode":
      return <BarcodeScanner onScanned={returnToForm} onEnterManually={closeScanner} />;
    case "serial":
      return <SerialScanner onScanned={returnToForm} onEnterManually={closeScanner} />;
    default:
      return (
        <FindScanner
          onOpenItem={(itemId) => navigation.replace("ItemDetail", { itemId })}
          onAddItem={openPrefilledForm}
          onEnterManually={closeScanner}
        />
      );
  }
}
