import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/components/common/AppText";
import { SearchBar } from "@/components/input/SearchBar";
import { CONTENT_COLUMN, SPACING } from "@/constants/theme";
import { foldText } from "@/utils/searchText";
import { OptionRow } from "./OptionSheet";
import { Sheet } from "./Sheet";
import { SheetTitle, useSheetBottomPadding } from "./SheetContent";

function SearchableOptions({ title, searchLabel, options, createOption, ...rowProps }) {
  const [searchText, setSearchText] = useState("");
  const paddingBottom = useSheetBottomPadding();
  const term = foldText(searchText).trim();
  const matches = options.filter(({ label, description = "" }) =>
    foldText(`${label} ${description}`).includes(term),
  );
  const isNewValue = term !== "" && !matches.some(({ label }) => foldText(label) === term);
  const newOptions = createOption && isNewValue ? [createOption(searchText.trim())] : [];

  return (
    <>
      <SheetTitle title={title} />
      <View style={styles.padded}>
        <SearchBar label={searchLabel} value={searchText} onChangeText={setSearchText} />
      </View>
      <BottomSheetFlatList
        data={[...newOptions, ...matches]}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => <OptionRow option={item} {...rowProps} />}
        ListEmptyComponent={<SecondaryText style={styles.padded}>Nothing found</SecondaryText>}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[CONTENT_COLUMN, { paddingBottom }]}
      />
    </>
  );
}

/** A single choice among many `options`. `createOption(text)` offers the typed text as one more. */
export function SearchableOptionSheet({ isVisible, onClose, onSelect, ...listProps }) {
  function selectValue(value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} isFullHeight>
      <SearchableOptions {...listProps} onSelect={selectValue} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
