import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { getDuplicateFields } from "@/utils/itemFormValues";
import { useDraftFactory } from "./form/useDraftFactory";
import { useDeleteItemsMutation, useUpdateItemsMutation } from "./queries/itemQueries";
import { confirmAction, showDialog, showSnackbar } from "./store/useFeedbackStore";

const RECEIPT_PROMPT = {
  title: "Copy the receipt too?",
  message: "The copy starts without the serial number and photos.",
  actions: [
    { label: "Copy receipt", value: "copy", variant: "filled" },
    { label: "Without receipt", value: "skip", variant: "tonal" },
    { label: "Cancel" },
  ],
};

export function useItemActions(item) {
  const navigation = useNavigation();
  const { attachmentFileService } = useServices();
  const { createNewDraft, createEditDraft } = useDraftFactory();
  const { mutate: updateItems } = useUpdateItemsMutation();
  const { mutate: deleteItems } = useDeleteItemsMutation();
  const { mutate: openDuplicate } = useMutation({
    mutationFn: attachmentFileService.copyAttachments,
    onSuccess: (attachments) =>
      navigation.push(
        "ItemForm",
        createNewDraft({ changes: getDuplicateFields(item, attachments) }),
      ),
  });

  function editItem() {
    // A second tap during the transition would open a second form.
    if (navigation.isFocused()) navigation.push("ItemForm", createEditDraft(item));
  }

  async function duplicateItem() {
    const receipts = item.attachments.filter(({ kind }) => kind === "receipt");
    const choice = receipts.length > 0 ? await showDialog(RECEIPT_PROMPT) : "skip";
    if (choice) openDuplicate(choice === "copy" ? receipts : []);
  }

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: `Delete ${item.name}?`,
      message:
        "The item and its images will be removed. To keep the record of something sold or lost, change its status instead.",
      confirmLabel: "Delete item",
    });
    if (!isConfirmed) return;
    deleteItems([item.id], {
      onSuccess() {
        navigation.goBack();
        showSnackbar("Item deleted");
      },
    });
  }

  return {
    editItem,
    duplicateItem,
    confirmDelete,
    changeStatus: (changes) => updateItems({ itemIds: [item.id], changes }),
  };
}
