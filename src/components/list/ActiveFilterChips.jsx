import { Chip } from "@/components/button/Chip";
import { WrappingRow } from "@/components/common/WrappingRow";
import {
  OWNERSHIP_STATUS_LABELS,
  UNCATEGORIZED_LABEL,
  WARRANTY_STATE_LABELS,
} from "@/constants/item";
import { useCategoriesQuery } from "@/hooks/queries/categoryQueries";
import { setFilters, useItemListStore } from "@/hooks/store/useItemListStore";
import { useFormatters } from "@/hooks/useFormatters";
import { toggleValue } from "@/utils/array";

/** Names each active filter. A tap removes it. */
export function ActiveFilterChips() {
  const filters = useItemListStore((state) => state.filters);
  const categories = useCategoriesQuery().data ?? [];
  const { formatDate } = useFormatters();

  const describeList = (key, getLabel) =>
    filters[key].map((value) => ({
      label: getLabel(value),
      removal: { [key]: toggleValue(filters[key], value) },
    }));
  const describeValue = (key, getLabel) =>
    filters[key] ? [{ label: getLabel(filters[key]), removal: { [key]: null } }] : [];
  const getCategoryName = (categoryId) =>
    categories.find(({ id }) => id === categoryId)?.name ?? UNCATEGORIZED_LABEL;

  const chips = [
    ...describeList("warrantyStates", (state) => `Warranty: ${WARRANTY_STATE_LABELS[state]}`),
    ...describeList("categoryIds", getCategoryName),
    ...describeList("ownershipStatuses", (status) => OWNERSHIP_STATUS_LABELS[status]),
    ...describeValue("location", (location) => `Location: ${location}`),
    ...describeValue("purchasedFrom", (date) => `From ${formatDate(date)}`),
    ...describeValue("purchasedTo", (date) => `To ${formatDate(date)}`),
  ];
  if (chips.length === 0) return null;

  return (
    <WrappingRow>
      {chips.map(({ label, removal }, index) => (
        <Chip
          key={index}
          label={label}
          icon="close"
          aria-label={`Remove filter ${label}`}
          onPress={() => setFilters({ ...filters, ...removal })}
        />
      ))}
    </WrappingRow>
  );
}
