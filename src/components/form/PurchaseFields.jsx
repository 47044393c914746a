import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { CurrencySheet } from "@/components/bottomSheet/CurrencySheet";
import { Button } from "@/components/button/Button";
import { ColumnRow } from "@/components/common/ColumnRow";
import { DateField } from "@/components/input/DateField";
import {
  FIELD_LABEL_OFFSET,
  LABEL_MAX_FONT_SCALE,
  useFieldHeight,
} from "@/components/input/fieldMetrics";
import { SPACING } from "@/constants/theme";
import { useToday } from "@/contexts/TodayContext";
import { useFieldFocus } from "@/hooks/form/useFieldFocus";
import { useWarrantyLength } from "@/hooks/form/useWarrantyLength";
import { FormSection } from "./FormSection";
import { FormTextField } from "./FormTextField";
import { Suggestions } from "./Suggestions";

function PurchaseDateField() {
  const purchaseDate = useWatch({ name: "purchaseDate" });
  const { setPurchaseDate } = useWarrantyLength();
  const fieldHeight = useFieldHeight();
  const today = useToday();
  return (
    <View style={styles.dateRow}>
      <View style={styles.dateField}>
        <DateField
          label="Purchase date"
          value={purchaseDate}
          warning={purchaseDate > today ? "This date is in the future" : undefined}
          onChange={setPurchaseDate}
        />
      </View>
      {purchaseDate !== today && (
        <Button
          label="Today"
          variant="tonal"
          size="compact"
          maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          style={{ minHeight: fieldHeight, marginTop: FIELD_LABEL_OFFSET }}
          onPress={() => setPurchaseDate(today)}
        />
      )}
    </View>
  );
}

function CurrencyButton() {
  const { field } = useController({ name: "currency" });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label={field.value}
        aria-label={`Currency, ${field.value}`}
        variant="text"
        size="compact"
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        onPress={() => setIsSheetVisible(true)}
      />
      <CurrencySheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}

export function PurchaseFields() {
  const [isPlaceFocused, placeFocusProps] = useFieldFocus();
  return (
    <FormSection title="Purchase">
      <PurchaseDateField />
      <ColumnRow>
        <FormTextField
          name="price"
          label="Price"
          keyboardType="decimal-pad"
          accessory={<CurrencyButton />}
        />
        <FormTextField
          name="quantity"
          label="Quantity"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </ColumnRow>
      <FormTextField
        name="purchasePlace"
        label="Purchased at"
        autoCapitalize="words"
        {...placeFocusProps}
      />
      {isPlaceFocused && <Suggestions name="purchasePlace" />}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  dateField: { flex: 1 },
});
