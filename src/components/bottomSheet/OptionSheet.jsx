import { MenuRow } from "@/components/common/MenuRow";
import { Sheet } from "./Sheet";
import { SheetContent } from "./SheetContent";

/** Converts `{ value: label }` to `{ value, label }` options. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export function OptionRow({ option: { value, ...rowProps }, selectedValue, onSelect }) {
  const isSelected = value === selectedValue;
  return (
    <MenuRow
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? "primary" : undefined}
      trailingIcon={isSelected ? "check" : null}
      trailingColor="primary"
      onPress={() => onSelect(value)}
      {...rowProps}
    />
  );
}

/** A single choice among a few `options`. `children` follow the options. */
export function OptionSheet({ title, options, selectedValue, onSelect, children, ...sheetProps }) {
  function selectValue(value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <SheetContent title={title}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            selectedValue={selectedValue}
            onSelect={selectValue}
          />
        ))}
        {children}
      </SheetContent>
    </Sheet>
  );
}
