export function countActiveFilters(filters) {
  return [
    filters.categoryIds.length > 0,
    filters.warrantyStates.length > 0,
    filters.ownershipStatuses.length > 0,
    filters.location !== null,
    filters.purchasedFrom !== null || filters.purchasedTo !== null,
  ].filter(Boolean).length;
}

/** Whether a search or a filter restricts the list. */
export function hasListCriteria({ searchText, filters }) {
  return searchText.trim() !== "" || countActiveFilters(filters) > 0;
}
