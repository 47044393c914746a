import { useController, useWatch } from "react-hook-form";
import { ChipGroup } from "@/components/input/ChipGroup";
import { DateField } from "@/components/input/DateField";
import { useWarrantyLength } from "@/hooks/form/useWarrantyLength";
import { formatCount } from "@/utils/text";
import { FormSection } from "./FormSection";

const LIFETIME = "lifetime";
const LENGTH_OPTIONS = [
  ...[1, 2, 3, 5].map((years) => ({ value: years, label: formatCount(years, "year") })),
  { value: LIFETIME, label: "Lifetime" },
];

export function WarrantyFields() {
  const { field, fieldState } = useController({ name: "warrantyExpiry" });
  const [years, isLifetime] = useWatch({ name: ["warrantyYears", "hasLifetimeWarranty"] });
  const { setWarranty } = useWarrantyLength();
  const selectedLength = isLifetime ? LIFETIME : years;

  function toggleLength(length) {
    if (length === selectedLength) setWarranty({});
    else if (length === LIFETIME) setWarranty({ isLifetime: true });
    else setWarranty({ years: length });
  }

  return (
    <FormSection title="Warranty">
      <ChipGroup
        options={LENGTH_OPTIONS}
        selectedValues={[selectedLength]}
        onPress={toggleLength}
      />
      {!isLifetime && (
        <DateField
          label="Warranty expiry"
          value={field.value}
          error={fieldState.error?.message}
          onChange={(expiry) => setWarranty({ expiry })}
        />
      )}
    </FormSection>
  );
}
