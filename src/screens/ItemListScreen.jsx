import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { ErrorState } from "@/components/common/ErrorState";
import { SkeletonRows } from "@/components/common/SkeletonRows";
import { FloatingActions } from "@/components/layout/FloatingActions";
import { TabHeader } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { EmptyCollection } from "@/components/list/EmptyCollection";
import { ItemList } from "@/components/list/ItemList";
import { ItemListHeader } from "@/components/list/ItemListHeader";
import { SelectionActions } from "@/components/list/SelectionActions";
import { useDraftFactory } from "@/hooks/form/useDraftFactory";
import { useHasAnyItemQuery } from "@/hooks/queries/itemQueries";
import { useIsSelecting } from "@/hooks/store/useItemListStore";
import { useListCriteria } from "@/hooks/useListCriteria";

function Collection({ onScan, onAddManually }) {
  const query = useListCriteria();
  const isSelecting = useIsSelecting();
  return (
    <>
      <ItemListHeader query={query} />
      <ItemList query={query} />
      {isSelecting ? (
        <SelectionActions />
      ) : (
        <FloatingActions>
          <IconButton
            icon="barcode-scan"
            label="Scan barcode"
            variant="floating"
            onPress={onScan}
          />
          <Button label="Add" icon="plus" size="floating" onPress={onAddManually} />
        </FloatingActions>
      )}
    </>
  );
}

export function ItemListScreen({ navigation }) {
  const { data: hasAnyItem, error, refetch } = useHasAnyItemQuery();
  const { createNewDraft } = useDraftFactory();
  const addProps = {
    onScan: () => navigation.navigate("Scanner", { purpose: "add" }),
    // A second tap during the transition would replace the first draft.
    onAddManually: () =>
      navigation.isFocused() && navigation.navigate("ItemForm", createNewDraft()),
  };

  if (hasAnyItem) {
    return (
      <Screen>
        <Collection {...addProps} />
      </Screen>
    );
  }

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return hasAnyItem === false ? <EmptyCollection {...addProps} /> : <SkeletonRows />;
  }

  return (
    <Screen>
      <TabHeader title="Items" />
      {renderContent()}
    </Screen>
  );
}
