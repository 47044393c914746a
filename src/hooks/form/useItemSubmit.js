import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useSaveItemMutation } from "@/hooks/queries/itemQueries";
import { useNotificationRequest } from "@/hooks/queries/reminderQueries";
import { confirmAction, showDialog, showErrorDialog } from "@/hooks/store/useFeedbackStore";
import { BARCODE_CHECK_MESSAGE, isValidBarcode } from "@/utils/barcode";

/** Returns `submitItem(entry, onSaved)`, which asks about doubtful values before saving. */
export function useItemSubmit({ initialValues }, closeDraft) {
  const navigation = useNavigation();
  const { itemService } = useServices();
  const { mutateAsync: saveItem } = useSaveItemMutation();
  const requestNotificationsFor = useNotificationRequest();
  const isSubmittingRef = useRef(false);

  async function confirmBarcode({ barcode }) {
    if (!barcode || barcode === initialValues.barcode || isValidBarcode(barcode)) return true;
    return confirmAction({
      title: BARCODE_CHECK_MESSAGE,
      message: `The last digit of ${barcode} doesn't match the others, so one may be mistyped.`,
      confirmLabel: "Save anyway",
      cancelLabel: "Keep editing",
      variant: "tonal",
    });
  }

  async function confirmSerial(entry) {
    const { serial, brand } = initialValues;
    if (entry.serial === serial && (entry.brand ?? "") === brand) return true;
    const duplicate = await itemService.findSerialDuplicate(entry);
    if (!duplicate) return true;
    const choice = await showDialog({
      title: "An item with this serial exists",
      message: `${duplicate.name} has the serial ${duplicate.serial}.`,
      actions: [
        { label: "Open it", value: "open", variant: "filled" },
        { label: "Save anyway", value: "save", variant: "tonal" },
        { label: "Keep editing" },
      ],
    });
    if (choice === "open") navigation.push("ItemDetail", { itemId: duplicate.id });
    return choice === "save";
  }

  return async function submitItem(entry, onSaved) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      if (!(await confirmBarcode(entry)) || !(await confirmSerial(entry))) return;
      await saveItem(entry);
      await closeDraft();
      onSaved(entry);
      requestNotificationsFor([entry]);
    } catch (error) {
      showErrorDialog(error);
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
