import { Chip } from "@/components/button/Chip";
import { WrappingRow } from "@/components/common/WrappingRow";

/** `onPress` receives the pressed option's value. `role` is "checkbox" or "radio". */
export function ChipGroup({ options, selectedValues, role = "checkbox", onPress }) {
  return (
    <WrappingRow>
      {options.map(({ value, label }) => (
        <Chip
          key={String(value)}
          role={role}
          label={label}
          isSelected={selectedValues.includes(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </WrappingRow>
  );
}
