import { useFieldFocus } from "@/hooks/form/useFieldFocus";
import { FormSection } from "./FormSection";
import { FormTextField } from "./FormTextField";
import { Suggestions } from "./Suggestions";

export function LocationFields() {
  const [isFocused, focusProps] = useFieldFocus();
  return (
    <FormSection title="Location and notes">
      <FormTextField name="storageLocation" label="Storage location" {...focusProps} />
      {isFocused && <Suggestions name="storageLocation" />}
      <FormTextField name="notes" label="Notes" multiline />
    </FormSection>
  );
}
