import { InvalidBackupError } from "@/errors/fileErrors";
import * as attachmentRepository from "@/repositories/attachmentRepository";
import * as categoryRepository from "@/repositories/categoryRepository";
import * as itemRepository from "@/repositories/itemRepository";
import { createAttachmentFilePath } from "@/services/attachmentFileService";
import { readTextChunks } from "@/services/readTextChunks";
import { getFilePaths } from "@/utils/attachments";
import { createCheckpoint, processInBatches } from "@/utils/jobControl";
import { parseBackup } from "./parseBackup";
import { NO_STORED_RECORDS, planRestore } from "./planRestore";

const DECODED_BYTES_PER_BASE64_CHARACTER = 3 / 4;

async function loadStoredRecords(connection) {
  return {
    categories: await categoryRepository.listCategories(connection),
    itemVersions: await itemRepository.listItemVersions(connection),
    attachments: await attachmentRepository.listAllAttachments(connection),
  };
}

async function writeBackupRows(connection, { backup, replacesAll, passCheckpoint }) {
  const stored = await loadStoredRecords(connection);
  const plan = planRestore(backup, replacesAll ? NO_STORED_RECORDS : stored);
  if (replacesAll) {
    await itemRepository.deleteAllItems(connection);
    await categoryRepository.deleteAllCategories(connection);
  }
  await categoryRepository.upsertCategories(connection, plan.categories);
  await processInBatches(plan.items, { label: "Restoring items…", passCheckpoint }, (items) =>
    itemRepository.upsertItems(connection, items),
  );
  await attachmentRepository.upsertAttachments(connection, plan.attachments);
  await passCheckpoint();

  const usedFilePaths = new Set(getFilePaths(plan.attachments));
  const unusedFilePaths = getFilePaths([
    ...backup.attachments,
    ...(replacesAll ? stored.attachments : []),
  ]).filter((filePath) => !usedFilePaths.has(filePath));
  return { counts: plan.counts, unusedFilePaths };
}

/**
 * Staging writes a backup's attachments under new names, which no row refers to until
 * `applyBackup` commits. If the app is killed before that, the next launch removes them.
 */
export function createRestoreService(dependencies) {
  const { database, fileSystem, storageService, attachmentFileService } = dependencies;
  const { settingsService, reminderService } = dependencies;

  async function stageBackup(uri, job) {
    const passCheckpoint = createCheckpoint(job);
    const fileSize = await fileSystem.getFileSize(uri);
    await storageService.assertFreeSpace(fileSize * DECODED_BYTES_PER_BASE64_CHARACTER);
    const stagedFilePaths = [];

    async function storeAttachment({ mimeType }, base64) {
      const filePath = createAttachmentFilePath(mimeType);
      const targetUri = fileSystem.getDocumentUri(filePath);
      await storageService.runFileTask(targetUri, () => fileSystem.writeBase64(targetUri, base64));
      stagedFilePaths.push(filePath);
      return filePath;
    }

    const source = {
      fileSystem,
      uri,
      onBytesRead: (byteCount) =>
        passCheckpoint({ label: "Checking every record…", fraction: byteCount / fileSize }),
      createEncodingError: ({ isAtEnd }) =>
        new InvalidBackupError(isAtEnd ? "truncated" : "notUtf8"),
    };
    try {
      return await readTextChunks(source, (readChunk) => parseBackup(readChunk, storeAttachment));
    } catch (error) {
      await attachmentFileService.deleteFiles(stagedFilePaths);
      throw error;
    }
  }

  /** Returns what "Replace all" would remove, and what "Merge" would change. */
  async function previewRestore(backup) {
    const stored = await database.runRead(loadStoredRecords);
    return {
      storedItemCount: stored.itemVersions.length,
      storedAttachmentCount: stored.attachments.length,
      mergeCounts: planRestore(backup, stored).counts,
    };
  }

  /** Removes the staged files of a backup, except those that a restore has put to use. */
  function discardBackup(backup) {
    return attachmentFileService.deleteUnreferencedFiles(getFilePaths(backup.attachments));
  }

  /** `mode` is "replace" or "merge". Consumes the staged `backup`, and returns the counts. */
  async function applyBackup(backup, mode, job) {
    const options = {
      backup,
      replacesAll: mode === "replace",
      passCheckpoint: createCheckpoint(job),
    };
    const { counts, unusedFilePaths } = await database
      .runTransaction((connection) => writeBackupRows(connection, options))
      .catch(async (error) => {
        await discardBackup(backup);
        throw error;
      });

    await attachmentFileService.deleteFiles(unusedFilePaths);
    if (options.replacesAll) {
      // The records are committed, so a failure to store the settings is not a failed restore.
      await settingsService.restoreSettings(backup.settings, backup.exportedAt).catch(() => {});
    }
    await reminderService.reconcileReminders();
    return counts;
  }

  return { stageBackup, previewRestore, discardBackup, applyBackup };
}
