import { useEffect, useEffectEvent, useState } from "react";
import { PDF_MIME_TYPE } from "@/constants/files";
import { MAX_ATTACHMENT_COUNT } from "@/constants/limits";
import { usePlatform } from "@/contexts/PlatformContext";
import { useServices } from "@/contexts/ServicesContext";
import { confirmAction, showDialog, showErrorDialog } from "@/hooks/store/useFeedbackStore";

const PERMISSION_MESSAGES = {
  camera: {
    title: "Camera access is off",
    message: "To photograph items and receipts, allow the camera for Nameplate in Settings.",
  },
  library: {
    title: "Photo access is off",
    message: "To add pictures from your library, allow photos for Nameplate in Settings.",
  },
};

/**
 * Adds attachments to the form. `progress` is `{ doneCount, totalCount }` during an import. Each
 * `add…` function resolves to the ids that it added, and reports its own errors.
 */
export function useAttachmentImport({ getValues, setValue }, { persistDraft, isDraftClosed }) {
  const { imagePicker, linking, appState } = usePlatform();
  const { attachmentFileService, storageService } = useServices();
  const [progress, setProgress] = useState(null);

  const getFreeCount = () => Math.max(0, MAX_ATTACHMENT_COUNT - getValues("attachments").length);

  function setAttachments(attachments) {
    setValue("attachments", attachments);
    return persistDraft();
  }

  async function appendAttachment(attachment) {
    if (isDraftClosed()) await attachmentFileService.deleteFiles([attachment.filePath]);
    else await setAttachments([...getValues("attachments"), attachment]);
  }

  /**
   * One at a time, since each decoded photo takes about 50 MB. One failure does not stop the rest.
   */
  async function importSources(sources, importSource) {
    const addedIds = [];
    for (const [doneCount, source] of sources.entries()) {
      setProgress({ doneCount, totalCount: sources.length });
      try {
        const attachment = await importSource(source);
        await appendAttachment(attachment);
        addedIds.push(attachment.id);
      } catch (error) {
        showErrorDialog(error);
      }
    }
    setProgress(null);
    return addedIds;
  }

  /** Android's older pickers ignore the selection limit. */
  async function importImages(uris) {
    const excessUris = uris.slice(getFreeCount());
    if (excessUris.length > 0) showLimitDialog();
    await Promise.all(excessUris.map(storageService.discardFile));
    return importSources(uris.slice(0, getFreeCount()), attachmentFileService.importImage);
  }

  function showLimitDialog() {
    const message = `An item can have ${MAX_ATTACHMENT_COUNT} attachments. Remove one to add another.`;
    showDialog({ title: "Attachment limit reached", message });
  }

  async function pickImages(launchPicker, permissionMessage) {
    const { status, uris } = await launchPicker(getFreeCount());
    if (status === "unavailable") {
      showDialog({
        title: "No camera found",
        message: "Choose a picture from your library instead.",
      });
    } else if (status === "denied") {
      const options = { ...permissionMessage, confirmLabel: "Open Settings", variant: "filled" };
      if (await confirmAction(options)) linking.openSettings();
    }
    return importImages(uris);
  }

  async function pickPdf() {
    const file = await storageService.pickFile(PDF_MIME_TYPE);
    return importSources(file ? [file] : [], attachmentFileService.importPdf);
  }

  async function addAttachments(pickSources) {
    if (getFreeCount() === 0) {
      showLimitDialog();
      return [];
    }
    // Android may end the app while a picker is in front of it.
    await persistDraft();
    return pickSources().catch((error) => {
      showErrorDialog(error);
      return [];
    });
  }

  async function removeAttachment({ id, filePath }) {
    await setAttachments(getValues("attachments").filter((attachment) => attachment.id !== id));
    await attachmentFileService.deleteUnreferencedFiles([filePath]);
  }

  const importPendingImages = useEffectEvent(async () => {
    const uris = await imagePicker.takePendingUris();
    if (uris.length > 0) await importImages(uris);
  });

  useEffect(() => {
    const recoverImages = () => importPendingImages().catch(showErrorDialog);
    recoverImages();
    return appState.subscribeToForeground(recoverImages);
  }, [appState]);

  return {
    progress,
    setAttachments,
    removeAttachment,
    addFromCamera: () =>
      addAttachments(() => pickImages(imagePicker.takePhoto, PERMISSION_MESSAGES.camera)),
    addFromLibrary: () =>
      addAttachments(() => pickImages(imagePicker.pickFromLibrary, PERMISSION_MESSAGES.library)),
    addFromFile: () => addAttachments(pickPdf),
    addFromUrl: (url) =>
      addAttachments(() => importSources([url], attachmentFileService.importImageFromUrl)),
  };
}
