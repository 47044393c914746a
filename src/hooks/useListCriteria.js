import { useEffect, useMemo, useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { SEARCH_DEBOUNCE_MS } from "@/constants/limits";
import { useToday } from "@/contexts/TodayContext";
import { useSettings } from "./queries/settingsQueries";
import { useItemListStore } from "./store/useItemListStore";

/** Subscribes outside of rendering, so that a keystroke re-renders only the search bar. */
function useDebouncedSearchText() {
  const [searchText, setSearchText] = useState(useItemListStore.getState().searchText.trim());
  const setSearchTextLater = useDebouncedCallback(setSearchText, SEARCH_DEBOUNCE_MS);

  useEffect(
    () =>
      useItemListStore.subscribe((state, previousState) => {
        if (state.searchText === previousState.searchText) return;
        setSearchTextLater(state.searchText.trim());
        if (state.searchText === "") setSearchTextLater.flush();
      }),
    [setSearchTextLater],
  );

  return searchText;
}

/** Returns the `query` of `itemListService` for the list's current state. */
export function useListCriteria() {
  const searchText = useDebouncedSearchText();
  const filters = useItemListStore((state) => state.filters);
  const sort = useSettings().itemSort;
  const today = useToday();
  return useMemo(() => ({ searchText, filters, sort, today }), [searchText, filters, sort, today]);
}
