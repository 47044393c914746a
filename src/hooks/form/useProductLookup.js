import { useRef, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useServices } from "@/contexts/ServicesContext";
import { useScanResult } from "@/hooks/store/useDraftStore";
import { showErrorDialog } from "@/hooks/store/useFeedbackStore";
import { isValidBarcode, removeBarcodeSeparators } from "@/utils/barcode";

/** `outcome` is null, `{ status: "pending" }`, or an outcome of `lookupService`. */
export function useProductLookup(draftId) {
  const { getValues, setValue, setError, trigger } = useFormContext();
  const { lookupService } = useServices();
  const [outcome, setOutcome] = useState(null);
  const requestCountRef = useRef(0);

  const getBarcode = () => removeBarcodeSeparators(getValues("barcode"));

  /** Also drops the result of a lookup that is still running. */
  function clearOutcome() {
    requestCountRef.current += 1;
    setOutcome(null);
  }

  function applyOutcome(nextOutcome) {
    const emptyEntries = Object.entries(nextOutcome?.fields ?? {}).filter(
      ([field, value]) => value && !getValues(field)?.trim(),
    );
    for (const [field, value] of emptyEntries) setValue(field, value, { shouldValidate: true });
    if (nextOutcome?.status === "found" && emptyEntries.length > 0)
      setValue("lookupSource", "lookup");
    setOutcome(nextOutcome && { ...nextOutcome, filledFieldCount: emptyEntries.length });
  }

  async function runLookup(findProduct) {
    requestCountRef.current += 1;
    const requestNumber = requestCountRef.current;
    try {
      const nextOutcome = await findProduct(getBarcode(), getValues("id"));
      if (requestNumber === requestCountRef.current) applyOutcome(nextOutcome);
    } catch (error) {
      clearOutcome();
      showErrorDialog(error);
    }
  }

  async function lookUpProduct() {
    if (getBarcode() === "") {
      setError("barcode", { message: "Type or scan a barcode first" });
    } else if (await trigger("barcode")) {
      setOutcome({ status: "pending" });
      await runLookup(lookupService.lookUpProduct);
    }
  }

  /** Reads only the collection, so typing a barcode never causes a network request. */
  function handleBarcodeChange() {
    clearOutcome();
    if (isValidBarcode(getBarcode())) runLookup(lookupService.findOwnedProduct);
  }

  useScanResult(draftId, "barcode", ({ value, lookupOutcome }) => {
    clearOutcome();
    setValue("barcode", value, { shouldValidate: true });
    applyOutcome(lookupOutcome);
  });

  return { outcome, lookUpProduct, handleBarcodeChange };
}
