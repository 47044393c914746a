import { useNavigation } from "@react-navigation/native";
import { ActionSheet } from "@/components/bottomSheet/ActionSheet";
import { Button } from "@/components/button/Button";
import { CategoryPickerSheet } from "@/components/category/CategoryPickerSheet";
import { ColumnRow } from "@/components/common/ColumnRow";
import { StatusSheet } from "@/components/item/StatusSheet";
import { Footer } from "@/components/layout/Footer";
import { useDeleteItemsMutation, useUpdateItemsMutation } from "@/hooks/queries/itemQueries";
import { useExportSpreadsheetMutation } from "@/hooks/queries/spreadsheetQueries";
import { confirmAction, showSnackbar } from "@/hooks/store/useFeedbackStore";
import { endSelection, getSelectedItemIds, useSelectedCount } from "@/hooks/store/useItemListStore";
import { useSheetState } from "@/hooks/useSheetState";
import { formatCount } from "@/utils/text";
import { LocationSheet } from "./LocationSheet";

export function SelectionActions() {
  const navigation = useNavigation();
  const selectedCount = useSelectedCount();
  const updateMutation = useUpdateItemsMutation();
  const deleteMutation = useDeleteItemsMutation();
  const { mutate: exportSpreadsheet } = useExportSpreadsheetMutation();
  const { openSheet, getSheetProps } = useSheetState();
  const countText = formatCount(selectedCount, "item");
  const isBusy = updateMutation.isPending || deleteMutation.isPending;
  const isDisabled = selectedCount === 0 || isBusy;

  function finishSelection(message) {
    endSelection();
    showSnackbar(message);
  }

  function updateItems(changes) {
    updateMutation.mutate(
      { itemIds: getSelectedItemIds(), changes },
      { onSuccess: () => finishSelection(`${countText} updated`) },
    );
  }

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: `Delete ${countText}?`,
      message: "Their records and images will be removed from this phone. This can't be undone.",
      confirmLabel: `Delete ${countText}`,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(getSelectedItemIds(), {
      onSuccess: () => finishSelection(`${countText} deleted`),
    });
  }

  return (
    <Footer>
      <ColumnRow minWidth={130}>
        <Button
          label="Actions"
          icon="dots-horizontal"
          variant="tonal"
          isBusy={isBusy}
          disabled={isDisabled}
          onPress={() => openSheet("menu")}
        />
        <Button
          label="Report"
          icon="file-document-outline"
          disabled={isDisabled}
          onPress={() => navigation.navigate("Report", { scope: "selection" })}
        />
      </ColumnRow>
      <ActionSheet
        {...getSheetProps("menu")}
        title={countText}
        actions={[
          { icon: "shape-outline", label: "Change category", onPress: () => openSheet("category") },
          {
            icon: "map-marker-outline",
            label: "Change location",
            onPress: () => openSheet("location"),
          },
          { icon: "swap-horizontal", label: "Change status", onPress: () => openSheet("status") },
          {
            icon: "table-arrow-right",
            label: "Export spreadsheet",
            onPress: () => exportSpreadsheet(getSelectedItemIds()),
          },
          { icon: "trash-can-outline", label: "Delete", tone: "error", onPress: confirmDelete },
        ]}
      />
      <CategoryPickerSheet
        {...getSheetProps("category")}
        onSelect={(categoryId) => updateItems({ categoryId })}
      />
      <LocationSheet
        {...getSheetProps("location")}
        emptyLabel="No location"
        allowsNewValue
        onSelect={(storageLocation) => updateItems({ storageLocation })}
      />
      <StatusSheet {...getSheetProps("status")} onSubmit={updateItems} />
    </Footer>
  );
}
