import { writeCacheFile } from "../../dev/fakes/fakeMedia";

export const EARLIER = "2026-01-01T00:00:00.000Z";
export const LATER = "2026-06-01T00:00:00.000Z";

// These builders hold only the fields that backup version 1 requires.
export function buildItemRecord(fields) {
  return {
    id: "item-1",
    name: "Drill",
    currency: "USD",
    createdAt: EARLIER,
    updatedAt: EARLIER,
    ...fields,
  };
}

export function buildCategoryRecord(fields) {
  return { id: "category-1", name: "Kitchen", createdAt: EARLIER, ...fields };
}

export function buildAttachmentRecord(fields) {
  return {
    id: "attachment-1",
    itemId: "item-1",
    kind: "receipt",
    filePath: "attachments/1.jpg",
    width: 4,
    height: 3,
    createdAt: EARLIER,
    sortOrder: 0,
    dataBase64: "/9j/4A==",
    ...fields,
  };
}

export function buildBackup(sections) {
  return {
    format: "serial-records",
    version: 1,
    exportedAt: LATER,
    settings: { defaultCurrency: "EUR", reminderLeadDays: 7 },
    categories: [],
    items: [],
    attachments: [],
    ...sections,
  };
}

/** `content` is text, bytes, or the sections of a backup. */
export async function restoreBackup(
  { fileSystem, restoreService },
  content,
  mode = "merge",
  job = undefined,
) {
  const isRaw = typeof content === "string" || ArrayBuffer.isView(content);
  const uri = writeCacheFile(
    fileSystem,
    "backup.json",
    isRaw ? content : JSON.stringify(buildBackup(content)),
  );
  try {
    return await restoreService.applyBackup(await restoreService.stageBackup(uri, job), mode, job);
  } finally {
    fileSystem.files.delete(uri);
  }
}

export async function createBackupText({ backupService, fileSystem }) {
  const { uri } = await backupService.createBackup();
  return new TextDecoder().decode(fileSystem.readFile(uri));
}
