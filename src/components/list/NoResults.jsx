import { Button } from "@/components/button/Button";
import { StateMessage } from "@/components/common/EmptyState";
import { EMPTY_FILTERS, OWNERSHIP_STATUS_LABELS } from "@/constants/item";
import { resetItemList, setFilters, setSearchText } from "@/hooks/store/useItemListStore";
import { countActiveFilters, hasListCriteria } from "@/utils/filters";

const FORMER_STATUSES = Object.keys(OWNERSHIP_STATUS_LABELS).filter((status) => status !== "owned");

export function NoResults({ query }) {
  if (!hasListCriteria(query)) {
    return (
      <StateMessage
        icon="archive-outline"
        title="Nothing owned right now"
        message="All your items are marked as sold, lost or disposed."
      >
        <Button
          label="Show them"
          variant="tonal"
          onPress={() => resetItemList({ ownershipStatuses: FORMER_STATUSES })}
        />
      </StateMessage>
    );
  }

  const isSearching = query.searchText !== "";
  const message = isSearching
    ? "Check the spelling, or try fewer words."
    : "Try removing a filter.";
  return (
    <StateMessage icon="magnify" title="No matching items" message={message}>
      {isSearching && (
        <Button label="Clear search" variant="tonal" onPress={() => setSearchText("")} />
      )}
      {countActiveFilters(query.filters) > 0 && (
        <Button label="Clear filters" variant="tonal" onPress={() => setFilters(EMPTY_FILTERS)} />
      )}
    </StateMessage>
  );
}
