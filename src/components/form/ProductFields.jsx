import { useState } from "react";
import { useController } from "react-hook-form";
import { CategoryPickerSheet } from "@/components/category/CategoryPickerSheet";
import { ColumnRow } from "@/components/common/ColumnRow";
import { PickerField } from "@/components/input/PickerField";
import { useFieldFocus } from "@/hooks/form/useFieldFocus";
import { useCategoriesQuery } from "@/hooks/queries/categoryQueries";
import { FormSection } from "./FormSection";
import { FormTextField } from "./FormTextField";
import { Suggestions } from "./Suggestions";

function CategoryField() {
  const { field } = useController({ name: "categoryId" });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const category = useCategoriesQuery().data?.find(({ id }) => id === field.value);
  return (
    <>
      <PickerField
        label="Category"
        valueText={category?.name}
        onPress={() => setIsSheetVisible(true)}
      />
      <CategoryPickerSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}

export function ProductFields({ focusesName }) {
  const [isBrandFocused, brandFocusProps] = useFieldFocus();
  return (
    <FormSection title="Product">
      <FormTextField name="name" label="Name" autoFocus={focusesName} />
      <ColumnRow minWidth={124}>
        <FormTextField
          name="brand"
          label="Brand"
          autoCapitalize="words"
          autoCorrect={false}
          {...brandFocusProps}
        />
        <FormTextField name="model" label="Model" isIdentifier />
      </ColumnRow>
      {isBrandFocused && <Suggestions name="brand" />}
      <CategoryField />
    </FormSection>
  );
}
