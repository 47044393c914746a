import { useState } from "react";
import { ActionSheet } from "@/components/bottomSheet/ActionSheet";
import { Sheet } from "@/components/bottomSheet/Sheet";
import { Button } from "@/components/button/Button";
import { RowCard } from "@/components/card/Card";
import { CategoryEditor } from "@/components/category/CategoryEditor";
import { CategoryRow } from "@/components/category/CategoryRow";
import { SuggestedCategories } from "@/components/category/SuggestedCategories";
import { StateMessage } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { SkeletonRows } from "@/components/common/SkeletonRows";
import { FLOATING_ACTIONS_HEIGHT, FloatingActions } from "@/components/layout/FloatingActions";
import { TabHeader } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { UNCATEGORIZED_LABEL } from "@/constants/item";
import {
  useCategoriesQuery,
  useCategoryCountsQuery,
  useDeleteCategoryMutation,
} from "@/hooks/queries/categoryQueries";
import { confirmAction } from "@/hooks/store/useFeedbackStore";
import { removeCategoryFilter, resetItemList } from "@/hooks/store/useItemListStore";
import { useSheetState } from "@/hooks/useSheetState";
import { formatCount } from "@/utils/text";

// With this many categories of their own, an owner no longer needs suggestions.
const SUGGESTION_THRESHOLD = 5;

function getDeletePrompt(category, recordCount) {
  const title = `Delete ${category.name}?`;
  if (recordCount === 0)
    return { title, message: "This category has no items.", confirmLabel: "Delete" };
  return {
    title,
    message: `Move its ${formatCount(recordCount, "item")} to "${UNCATEGORIZED_LABEL}"? No item is deleted.`,
    confirmLabel: "Move items and delete",
  };
}

function CategoryList({ categories, countsById, onShowItems, onOpenMenu }) {
  const renderRow = (category) => (
    <CategoryRow
      key={category?.id}
      category={category}
      itemCount={countsById.get(category?.id ?? null)?.ownedCount ?? 0}
      onPress={() => onShowItems(category?.id ?? null)}
      onOpenMenu={() => onOpenMenu(category)}
    />
  );

  return (
    <ScrollContent bottomSpace={FLOATING_ACTIONS_HEIGHT}>
      {categories.length > 0 ? (
        <RowCard>{categories.map(renderRow)}</RowCard>
      ) : (
        <StateMessage
          icon="shape-outline"
          title="No categories yet"
          message="Group your items to find them faster and to total them for a claim."
        />
      )}
      {countsById.has(null) && <RowCard>{renderRow(null)}</RowCard>}
      {categories.length < SUGGESTION_THRESHOLD && <SuggestedCategories categories={categories} />}
    </ScrollContent>
  );
}

export function CategoriesScreen({ navigation }) {
  const categoriesQuery = useCategoriesQuery();
  const countsQuery = useCategoryCountsQuery();
  const { mutate: deleteCategory } = useDeleteCategoryMutation();
  const { openSheet, getSheetProps } = useSheetState();
  const [editedCategory, setEditedCategory] = useState(null);
  const failedQuery = [categoriesQuery, countsQuery].find((query) => query.isError);
  const editorProps = getSheetProps("editor");

  function openSheetFor(sheetName, category) {
    setEditedCategory(category);
    openSheet(sheetName);
  }

  function showItems(categoryId) {
    resetItemList({ categoryIds: [categoryId] });
    navigation.navigate("Items");
  }

  async function confirmDelete() {
    const recordCount = countsQuery.data.get(editedCategory.id)?.recordCount ?? 0;
    if (!(await confirmAction(getDeletePrompt(editedCategory, recordCount)))) return;
    deleteCategory(editedCategory.id, { onSuccess: () => removeCategoryFilter(editedCategory.id) });
  }

  function renderContent() {
    if (failedQuery) return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
    if (!categoriesQuery.data || !countsQuery.data) return <SkeletonRows />;
    return (
      <CategoryList
        categories={categoriesQuery.data}
        countsById={countsQuery.data}
        onShowItems={showItems}
        onOpenMenu={(category) => openSheetFor("menu", category)}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title="Categories" />
      {renderContent()}
      <FloatingActions>
        <Button
          label="New category"
          icon="plus"
          size="floating"
          onPress={() => openSheetFor("editor", null)}
        />
      </FloatingActions>
      <ActionSheet
        {...getSheetProps("menu")}
        title={editedCategory?.name}
        actions={[
          {
            icon: "pencil-outline",
            label: "Rename or change icon",
            onPress: () => openSheet("editor"),
          },
          { icon: "trash-can-outline", label: "Delete", tone: "error", onPress: confirmDelete },
        ]}
      />
      <Sheet {...editorProps}>
        <CategoryEditor category={editedCategory} onSaved={editorProps.onClose} />
      </Sheet>
    </Screen>
  );
}
