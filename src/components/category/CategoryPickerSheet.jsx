import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { OptionSheet } from "@/components/bottomSheet/OptionSheet";
import { Sheet } from "@/components/bottomSheet/Sheet";
import { IconTile } from "@/components/common/IconTile";
import { MenuRow } from "@/components/common/MenuRow";
import { UNCATEGORIZED_LABEL } from "@/constants/item";
import { SPACING } from "@/constants/theme";
import { useCategoriesQuery } from "@/hooks/queries/categoryQueries";
import { CategoryEditor } from "./CategoryEditor";
import { CategoryIcon } from "./CategoryIcon";
import { SuggestedCategories } from "./SuggestedCategories";

const ICON_SIZE = 32;

function toOption(category) {
  return {
    value: category?.id ?? null,
    label: category?.name ?? UNCATEGORIZED_LABEL,
    leading: <CategoryIcon category={category} size={ICON_SIZE} />,
    style: styles.row,
  };
}

/** `onSelect` receives a category id, or null for Uncategorized. */
export function CategoryPickerSheet(props) {
  const categories = useCategoriesQuery().data ?? [];
  const [isCreating, setIsCreating] = useState(false);

  function openEditor() {
    props.onClose();
    setIsCreating(true);
  }

  function selectCreatedCategory({ id }) {
    props.onClose();
    setIsCreating(false);
    props.onSelect(id);
  }

  return (
    <>
      <OptionSheet title="Category" options={[...categories, null].map(toOption)} {...props}>
        <MenuRow
          label="New category…"
          leading={<IconTile icon="plus" size={ICON_SIZE} />}
          tone="primary"
          trailingIcon={null}
          style={styles.row}
          onPress={openEditor}
        />
        <View style={styles.suggestions}>
          <SuggestedCategories categories={categories} onCreated={selectCreatedCategory} />
        </View>
      </OptionSheet>
      <Sheet isVisible={isCreating} onClose={() => setIsCreating(false)}>
        <CategoryEditor category={null} onSaved={selectCreatedCategory} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: SPACING.sm },
  suggestions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
