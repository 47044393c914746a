import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ActionSheet } from "@/components/bottomSheet/ActionSheet";
import { OptionSheet, toOptions } from "@/components/bottomSheet/OptionSheet";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { SearchBar } from "@/components/input/SearchBar";
import { BAR_MAX_FONT_SCALE, Header, TabHeader } from "@/components/layout/Header";
import { ITEM_SORT_LABELS } from "@/constants/item";
import { CONTENT_COLUMN, SPACING } from "@/constants/theme";
import { useSelectAllMutation } from "@/hooks/queries/itemQueries";
import { useSettings, useUpdateSettingsMutation } from "@/hooks/queries/settingsQueries";
import {
  endSelection,
  selectItems,
  setSearchText,
  useIsSelecting,
  useItemListStore,
  useSelectedCount,
} from "@/hooks/store/useItemListStore";
import { useBackHandler } from "@/hooks/useBackHandler";
import { useSheetState } from "@/hooks/useSheetState";
import { countActiveFilters } from "@/utils/filters";
import { FilterSheet } from "./FilterSheet";

function ItemSearchBar() {
  const navigation = useNavigation();
  const searchText = useItemListStore((state) => state.searchText);
  return (
    <View style={styles.search}>
      <SearchBar
        label="Search items"
        placeholder="Name, serial, location…"
        value={searchText}
        onChangeText={setSearchText}
      >
        <IconButton
          icon="barcode-scan"
          label="Scan to find"
          variant="muted"
          onPress={() => navigation.navigate("Scanner", { purpose: "find" })}
        />
      </SearchBar>
    </View>
  );
}

function SelectionHeader({ onSelectAll }) {
  const selectedCount = useSelectedCount();
  useBackHandler(useIsFocused(), endSelection);
  return (
    <Header
      leading={<IconButton icon="close" label="End selection" onPress={endSelection} />}
      title={`${selectedCount.toLocaleString()} selected`}
    >
      <Button
        label="Select all"
        variant="text"
        size="compact"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        onPress={onSelectAll}
      />
    </Header>
  );
}

function BrowsingHeader({ filters, onSelectAll }) {
  const { itemSort } = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  const { openSheet, getSheetProps } = useSheetState();
  const filterCount = countActiveFilters(filters);

  return (
    <>
      <TabHeader title="Items">
        <IconButton icon="sort" label="Sort" onPress={() => openSheet("sort")} />
        <IconButton
          icon="filter-variant"
          label={filterCount > 0 ? `Filters, ${filterCount} active` : "Filters"}
          badgeCount={filterCount}
          onPress={() => openSheet("filters")}
        />
        <IconButton icon="dots-vertical" label="List menu" onPress={() => openSheet("menu")} />
      </TabHeader>
      <OptionSheet
        {...getSheetProps("sort")}
        title="Sort by"
        options={toOptions(ITEM_SORT_LABELS)}
        selectedValue={itemSort}
        onSelect={(sort) => updateSettings({ itemSort: sort })}
      />
      <FilterSheet {...getSheetProps("filters")} />
      <ActionSheet
        {...getSheetProps("menu")}
        title="Items"
        actions={[
          {
            icon: "checkbox-marked-circle-outline",
            label: "Select",
            description: "Report, export, move or delete several items",
            onPress: () => selectItems([]),
          },
          { icon: "check-all", label: "Select all", onPress: onSelectAll },
        ]}
      />
    </>
  );
}

export function ItemListHeader({ query }) {
  const { mutate: selectAll } = useSelectAllMutation();
  const HeaderBar = useIsSelecting() ? SelectionHeader : BrowsingHeader;
  return (
    <>
      <HeaderBar filters={query.filters} onSelectAll={() => selectAll(query)} />
      <ItemSearchBar />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
