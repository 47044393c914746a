import { lightFormat } from "date-fns/lightFormat";
import {
  BACKUP_FORMAT,
  BACKUP_MIME_TYPE,
  BACKUP_PROMPT_DAYS,
  BACKUP_VERSION,
} from "@/constants/backup";
import * as attachmentRepository from "@/repositories/attachmentRepository";
import * as categoryRepository from "@/repositories/categoryRepository";
import * as itemRepository from "@/repositories/itemRepository";
import { countDaysBetween, toCalendarDate } from "@/utils/calendarDate";
import { createCheckpoint, processInBatches } from "@/utils/jobControl";

const BASE64_CHARACTERS_PER_BYTE = 4 / 3;
const ESTIMATED_ITEM_BYTES = 1000;

/** Returns the JSON of `object` without its closing brace, so that more properties can follow. */
function stringifyOpenObject(object) {
  return JSON.stringify(object).slice(0, -1);
}

export function createBackupService(dependencies) {
  const { database, fileSystem, sharing, clock, storageService, settingsService } = dependencies;

  /** Leaves out the attachments whose file is missing. */
  async function measureAttachments(attachments, passCheckpoint) {
    const presentAttachments = [];
    let byteCount = 0;
    for (const attachment of attachments) {
      await passCheckpoint();
      const fileSize = await fileSystem.getFileSize(fileSystem.getDocumentUri(attachment.filePath));
      if (fileSize) presentAttachments.push(attachment);
      byteCount += fileSize ?? 0;
    }
    return { presentAttachments, byteCount };
  }

  async function writeItems(connection, { itemIds, writeText, passCheckpoint }) {
    let separator = "\n";
    await processInBatches(
      itemIds,
      { label: "Saving items…", passCheckpoint },
      async (batchIds) => {
        const items = await itemRepository.getItemsByIds(connection, batchIds);
        await writeText(separator + items.map((item) => JSON.stringify(item)).join(",\n"));
        separator = ",\n";
      },
    );
  }

  async function writeAttachments({ attachments, writeText, passCheckpoint }) {
    for (const [index, attachment] of attachments.entries()) {
      const label = `Saving attachment ${index + 1} of ${attachments.length}…`;
      await passCheckpoint({ label, fraction: index / attachments.length });
      const base64 = await fileSystem.readBase64(fileSystem.getDocumentUri(attachment.filePath));
      await writeText(
        `${index === 0 ? "" : ","}\n${stringifyOpenObject(attachment)},"dataBase64":"`,
      );
      // Written apart from its record, because JSON.stringify and concatenation would copy it.
      await writeText(base64);
      await writeText('"}');
    }
  }

  async function writeBackupFile(connection, passCheckpoint) {
    const now = clock.getNow();
    const header = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      exportedAt: now.toISOString(),
      settings: await settingsService.getPortableSettings(),
      categories: await categoryRepository.listCategories(connection),
    };
    const itemIds = await itemRepository.listItemIds(connection);
    const allAttachments = await attachmentRepository.listAllAttachments(connection);
    const { presentAttachments: attachments, byteCount } = await measureAttachments(
      allAttachments,
      passCheckpoint,
    );
    await storageService.assertFreeSpace(
      byteCount * BASE64_CHARACTERS_PER_BYTE + itemIds.length * ESTIMATED_ITEM_BYTES,
    );

    const fileName = `items-backup-${lightFormat(now, "yyyyMMdd-HHmm")}.json`;
    const uri = await storageService.createTextFile(fileName, async (writeText) => {
      await writeText(`${stringifyOpenObject(header)},\n"items":[`);
      await writeItems(connection, { itemIds, writeText, passCheckpoint });
      await writeText('],\n"attachments":[');
      await writeAttachments({ attachments, writeText, passCheckpoint });
      await writeText("]}\n");
    });

    return {
      uri,
      fileName,
      exportedAt: header.exportedAt,
      itemCount: itemIds.length,
      attachmentCount: attachments.length,
      missingAttachmentCount: allAttachments.length - attachments.length,
    };
  }

  /** Holds the database's queue throughout, so that no edit lands in the middle of the file. */
  function createBackup(job) {
    return database.runRead((connection) => writeBackupFile(connection, createCheckpoint(job)));
  }

  function shareBackup({ uri }) {
    return sharing.shareFile(uri, BACKUP_MIME_TYPE);
  }

  /** `isOverdue` is set once a change, and any dismissal of the prompt, is 30 days old. */
  async function getBackupStatus({ lastBackupAt, backupPromptDismissedAt, today }) {
    const { changedCount, firstChangeAt } = await database.runRead((connection) =>
      itemRepository.summarizeChangesSince(connection, lastBackupAt ?? ""),
    );
    const isOld = (timestamp) =>
      countDaysBetween(toCalendarDate(new Date(timestamp)), today) >= BACKUP_PROMPT_DAYS;
    const isDismissed = backupPromptDismissedAt !== null && !isOld(backupPromptDismissedAt);
    return { changedCount, isOverdue: changedCount > 0 && isOld(firstChangeAt) && !isDismissed };
  }

  return { createBackup, shareBackup, getBackupStatus };
}
