import { getFilePaths } from "@/utils/attachments";
import { createTaskQueue } from "@/utils/taskQueue";

const STORAGE_KEY = "drafts";

/** Persists unsaved forms, so that they survive the system ending the app. */
export function createDraftService({ settingsStorage, attachmentFileService }) {
  const enqueueTask = createTaskQueue();

  async function listDrafts() {
    return JSON.parse((await settingsStorage.getItem(STORAGE_KEY)) ?? "[]");
  }

  function replaceDraft(draftId, replacements) {
    return enqueueTask(async () => {
      const otherDrafts = (await listDrafts()).filter(({ id }) => id !== draftId);
      await settingsStorage.setItem(STORAGE_KEY, JSON.stringify([...otherDrafts, ...replacements]));
    });
  }

  function saveDraft(draft) {
    return replaceDraft(draft.id, [draft]);
  }

  /** Also deletes the files that only this draft refers to. */
  async function deleteDraft(draft) {
    await replaceDraft(draft.id, []);
    await attachmentFileService.deleteUnreferencedFiles(getFilePaths(draft.values.attachments));
  }

  async function listDraftFilePaths() {
    return (await listDrafts()).flatMap(({ values }) => getFilePaths(values.attachments));
  }

  return { listDrafts, saveDraft, deleteDraft, listDraftFilePaths };
}
