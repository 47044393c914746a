import { useNavigation } from "@react-navigation/native";
import { useFormContext, useWatch } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { SPACING } from "@/constants/theme";
import { useFieldFocus } from "@/hooks/form/useFieldFocus";
import { useProductLookup } from "@/hooks/form/useProductLookup";
import { useScanResult } from "@/hooks/store/useDraftStore";
import { BARCODE_CHECK_MESSAGE, hasWrongCheckDigit } from "@/utils/barcode";
import { FormSection } from "./FormSection";
import { FormTextField } from "./FormTextField";
import { LookupStatus } from "./LookupStatus";

function ScanButton({ label, purpose, draftId }) {
  const navigation = useNavigation();

  function openScanner() {
    Keyboard.dismiss();
    navigation.navigate("Scanner", { purpose, draftId });
  }

  return <IconButton icon="barcode-scan" label={label} variant="accent" onPress={openScanner} />;
}

function SerialField({ draftId }) {
  const { setValue } = useFormContext();
  useScanResult(draftId, "serial", ({ value }) => setValue("serial", value));
  return (
    <FormTextField
      name="serial"
      label="Serial number"
      isIdentifier
      accessory={<ScanButton label="Scan serial number" purpose="serial" draftId={draftId} />}
    />
  );
}

function BarcodeField({ draftId, onAddPhoto }) {
  const { outcome, lookUpProduct, handleBarcodeChange } = useProductLookup(draftId);
  const [isFocused, focusProps] = useFieldFocus();
  const barcode = useWatch({ name: "barcode" });
  const showsWarning = hasWrongCheckDigit(barcode, { isComplete: !isFocused });

  return (
    <>
      <FormTextField
        name="barcode"
        label="Barcode"
        isIdentifier
        keyboardType="number-pad"
        warning={showsWarning ? BARCODE_CHECK_MESSAGE : undefined}
        onChangeText={handleBarcodeChange}
        {...focusProps}
        accessory={
          <>
            <Button
              label="Look up"
              variant="text"
              size="compact"
              maxFontSizeMultiplier={1}
              disabled={outcome?.status === "pending"}
              style={styles.lookUpButton}
              onPress={lookUpProduct}
            />
            <ScanButton label="Scan barcode" purpose="barcode" draftId={draftId} />
          </>
        }
      />
      {outcome && <LookupStatus outcome={outcome} onAddPhoto={onAddPhoto} />}
    </>
  );
}

export function IdentifierFields({ draftId, onAddPhoto }) {
  return (
    <FormSection title="Identifiers">
      <SerialField draftId={draftId} />
      <BarcodeField draftId={draftId} onAddPhoto={onAddPhoto} />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  lookUpButton: { paddingLeft: SPACING.xs, paddingRight: 0 },
});
