import { create } from "zustand";
import { EMPTY_FILTERS } from "@/constants/item";

/** `selectedIds` is a Set while selecting, and null otherwise. */
export const useItemListStore = create(() => ({
  searchText: "",
  filters: EMPTY_FILTERS,
  selectedIds: null,
}));

export function setSearchText(searchText) {
  useItemListStore.setState({ searchText });
}

export function setFilters(filters) {
  useItemListStore.setState({ filters });
}

export function removeCategoryFilter(categoryId) {
  const { filters } = useItemListStore.getState();
  setFilters({ ...filters, categoryIds: filters.categoryIds.filter((id) => id !== categoryId) });
}

/** Replaces the search, the filters and the selection with `filters` alone. */
export function resetItemList(filters = {}) {
  useItemListStore.setState({
    searchText: "",
    filters: { ...EMPTY_FILTERS, ...filters },
    selectedIds: null,
  });
}

export function selectItems(itemIds) {
  useItemListStore.setState({ selectedIds: new Set(itemIds) });
}

export function toggleItemSelection(itemId) {
  const selectedIds = new Set(useItemListStore.getState().selectedIds);
  if (!selectedIds.delete(itemId)) selectedIds.add(itemId);
  useItemListStore.setState({ selectedIds });
}

export function getSelectedItemIds() {
  return [...(useItemListStore.getState().selectedIds ?? [])];
}

export function endSelection() {
  useItemListStore.setState({ selectedIds: null });
}

export function useIsSelecting() {
  return useItemListStore((state) => state.selectedIds !== null);
}

export function useSelectedCount() {
  return useItemListStore((state) => state.selectedIds?.size ?? 0);
}
