import { useMutation } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { isPdfAttachment } from "@/utils/attachments";
import { useDeleteAttachmentMutation } from "./queries/itemQueries";
import { confirmAction } from "./store/useFeedbackStore";

/** Actions on an attachment that is already saved. */
export function useAttachmentActions() {
  const { attachmentFileService } = useServices();
  const { mutate: deleteAttachment } = useDeleteAttachmentMutation();
  const openMutation = useMutation({ mutationFn: attachmentFileService.openAttachment });
  const shareMutation = useMutation({ mutationFn: attachmentFileService.shareAttachment });

  async function confirmDelete(attachment, onSuccess) {
    const isConfirmed = await confirmAction({
      title: `Delete this ${isPdfAttachment(attachment) ? "file" : "image"}?`,
      message: "It will be removed from this phone. This can't be undone.",
      confirmLabel: "Delete",
    });
    if (isConfirmed) deleteAttachment(attachment, { onSuccess });
  }

  return {
    openAttachment: openMutation.mutate,
    shareAttachment: shareMutation.mutate,
    confirmDelete,
  };
}
