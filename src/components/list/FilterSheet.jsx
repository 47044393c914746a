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
import { Footer } from "@/components/layout/Footer";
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

function isRangeReversed({ purchasedFrom, purchasedTo }) {
  return Boolean(purchasedFrom && purchasedTo) && purchasedTo < purchasedFrom;
}

function FilterForm({ filters, onChange }) {
  const [isLocationSheetVisible, setIsLocationSheetVisible] = useState(false);
  const categories = useCategoriesQuery().data ?? [];
  const { location, purchasedFrom, purchasedTo } = filters;
  const updateFilter = (key, value) => onChange({ ...filters, [key]: value });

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
    <SheetContent title="Filters" isPadded hasFooter>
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
          error={isRangeReversed(filters) ? "This is before the first date" : undefined}
          onChange={(date) => updateFilter("purchasedTo", date)}
        />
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

export function FilterSheet({ isVisible, onClose }) {
  const appliedFilters = useItemListStore((state) => state.filters);
  const [editedFilters, setEditedFilters] = useState(null);
  const filters = editedFilters ?? appliedFilters;

  function closeSheet() {
    setEditedFilters(null);
    onClose();
  }

  function applyFilters(nextFilters) {
    setFilters(nextFilters);
    closeSheet();
  }

  const footer = (
    <Footer>
      <ColumnRow minWidth={70}>
        <Button label="Clear" variant="tonal" onPress={() => applyFilters(EMPTY_FILTERS)} />
        <Button
          label="Apply"
          disabled={isRangeReversed(filters)}
          onPress={() => applyFilters(filters)}
        />
      </ColumnRow>
    </Footer>
  );

  return (
    <Sheet isVisible={isVisible} onClose={closeSheet} footer={footer}>
      <FilterForm filters={filters} onChange={setEditedFilters} />
    </Sheet>
  );
}
