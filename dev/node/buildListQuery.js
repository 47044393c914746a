import { EMPTY_FILTERS } from "@/constants/item";

/** Returns a `query` for `itemListService`: the default list on `today`, with overrides. */
export function buildListQuery(today, { filters, ...overrides } = {}) {
  return {
    searchText: "",
    sort: "name",
    today,
    filters: { ...EMPTY_FILTERS, ...filters },
    ...overrides,
  };
}
