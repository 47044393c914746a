import { SearchableOptionSheet } from "@/components/bottomSheet/SearchableOptionSheet";
import { useFieldValuesQuery } from "@/hooks/queries/itemQueries";

/** Lists the storage locations in use, after a null option named `emptyLabel`. */
export function LocationSheet({ emptyLabel, allowsNewValue, ...sheetProps }) {
  const { data } = useFieldValuesQuery("storageLocation", { enabled: sheetProps.isVisible });
  const options = (data ?? []).map((value) => ({
    value,
    label: value,
    icon: "map-marker-outline",
  }));
  return (
    <SearchableOptionSheet
      title="Storage location"
      searchLabel={allowsNewValue ? "Search or type a new location" : "Search locations"}
      options={[{ value: null, label: emptyLabel, icon: "map-marker-off-outline" }, ...options]}
      createOption={
        allowsNewValue && ((value) => ({ value, label: `Use "${value}"`, icon: "plus" }))
      }
      {...sheetProps}
    />
  );
}
