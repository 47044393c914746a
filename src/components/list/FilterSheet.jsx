import { useState } from "react";
import { toOptions } from "@/components/bottomSheet/OptionSheet";
import { Sheet } from "@/components/bottomSheet/Sheet";
import { SheetContent } from "@/components/bottomSheet/SheetContent";
import { Button } from "@/components/button/Button";
import { Section } from "@/components/card/Section";
import { ColumnRow } from "@/components/common/ColumnRow";
import { ChipGroup } from "@/components/input/ChipGroup";
import { DateField } from "@/components/input/DateField";
import { PickerField } from "@/components/input/PickerField";
import {
  EMPTY_FILTERS,
  OWNERSHIP_STATUS_LABELS,
  UNCATEGORIZED_LABEL,
  WARRANTY_STATE_LABELS,
} from "@/constants/item";
import { useCategoriesQuery } from "@/hooks/queries/categoryQueries";
import { setFilters, useItemListStore } from "@/hooks/store/useItemListStore";
import { toggleValue } from "@/utils/array";
import { LocationSheet } from "./LocationSheet";

function FilterForm({ onClose }) {
  const [filters, setPendingFilters] = useState(useItemListStore.getState().filters);
  const [isLocationSheetVisible, setIsLocationSheetVisible] = useState(false);
  const categories = useCategoriesQuery().data ?? [];
  const { location, purchasedFrom, purchasedTo } = filters;
  const isRangeReversed = Boolean(purchasedFrom && purchasedTo) && purchasedTo < purchasedFrom;

  const updateFilter = (key, value) =>
    setPendingFilters((current) => ({ ...current, [key]: value }));

  function applyFilters(nextFilters) {
    setFilters(nextFilters);
    onClose();
  }

  const renderChips = (title, key, options) => (
    <Section title={title}>
      <ChipGroup
        options={options}
        selectedValues={filters[key]}
        onPress={(value) => updateFilter(key, toggleValue(filters[key], value))}
      />
    </Section>
  );

  return (
    <SheetContent title="Filters" isPadded>
      {renderChips("Warranty", "warrantyStates", toOptions(WARRANTY_STATE_LABELS))}
      {renderChips("Category", "categoryIds", [
        ...categories.map(({ id, name }) => ({ value: id, label: name })),
        { value: null, label: UNCATEGORIZED_LABEL },
      ])}
      {renderChips("Status", "ownershipStatuses", toOptions(OWNERSHIP_STATUS_LABELS))}
      <PickerField
        label="Storage location"
        valueText={location}
        onPress={() => setIsLocationSheetVisible(true)}
        onClear={() => updateFilter("location", null)}
      />
      <ColumnRow minWidth={164}>
        <DateField
          label="Purchased from"
          value={purchasedFrom}
          onChange={(date) => updateFilter("purchasedFrom", date)}
        />
        <DateField
          label="Purchased to"
          value={purchasedTo}
          error={isRangeReversed ? "This is before the first date" : undefined}
          onChange={(date) => updateFilter("purchasedTo", date)}
        />
      </ColumnRow>
      <ColumnRow minWidth={100}>
        <Button label="Clear" variant="tonal" onPress={() => applyFilters(EMPTY_FILTERS)} />
        <Button label="Apply" disabled={isRangeReversed} onPress={() => applyFilters(filters)} />
      </ColumnRow>
      <LocationSheet
        isVisible={isLocationSheetVisible}
        onClose={() => setIsLocationSheetVisible(false)}
        emptyLabel="Any location"
        selectedValue={location}
        onSelect={(value) => updateFilter("location", value)}
      />
    </SheetContent>
  );
}

export function FilterSheet(sheetProps) {
  return (
    <Sheet {...sheetProps}>
      <FilterForm onClose={sheetProps.onClose} />
    </Sheet>
  );
}
