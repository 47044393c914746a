import * as attachmentRepository from "@/repositories/attachmentRepository";
import * as categoryRepository from "@/repositories/categoryRepository";
import * as itemRepository from "@/repositories/itemRepository";
import { getFilePaths } from "@/utils/attachments";
import { getCaseKey } from "@/utils/text";
import { getNextUpdatedAt } from "@/utils/timestamp";
import { itemEntrySchema } from "@/validation/itemSchema";
import { updateItemFields } from "./updateItemFields";

/** Stores `attachments` as the item's complete, ordered list, and returns the removed ones. */
async function replaceAttachments(connection, itemId, attachments) {
  const retainedIds = new Set(attachments.map((attachment) => attachment.id));
  const storedAttachments = await attachmentRepository.listAttachmentsByItemIds(connection, [
    itemId,
  ]);
  const removedAttachments = storedAttachments.filter(({ id }) => !retainedIds.has(id));
  await attachmentRepository.deleteAttachmentsByIds(
    connection,
    removedAttachments.map(({ id }) => id),
  );
  await attachmentRepository.upsertAttachments(
    connection,
    attachments.map((attachment, sortOrder) => ({ ...attachment, itemId, sortOrder })),
  );
  return removedAttachments;
}

export function createItemService({ database, clock, attachmentFileService, reminderService }) {
  /** Commits `task`, then deletes the files of the attachments that it returns. */
  async function commitChange(task) {
    const removedAttachments = (await database.runTransaction(task)) ?? [];
    await attachmentFileService.deleteFiles(getFilePaths(removedAttachments));
    await reminderService.reconcileReminders();
  }

  /** Returns the item with its `category` and `attachments`, or null. */
  function getItemById(itemId) {
    return database.runRead(async (connection) => {
      const item = await itemRepository.getItemById(connection, itemId);
      if (!item) return null;
      return {
        ...item,
        category: await categoryRepository.getCategoryById(connection, item.categoryId),
        attachments: await attachmentRepository.listAttachmentsByItemIds(connection, [itemId]),
      };
    });
  }

  /** Inserts or updates by `id`. The files of `attachments` must already be stored. */
  async function saveItem({ attachments = [], ...fields }) {
    const entry = itemEntrySchema.parse(fields);
    await commitChange(async (connection) => {
      const storedItem = await itemRepository.getItemById(connection, entry.id);
      // A restored draft can refer to a category that no longer exists.
      const category = await categoryRepository.getCategoryById(connection, entry.categoryId);
      const updatedAt = getNextUpdatedAt(clock.getNow(), storedItem?.updatedAt);
      const createdAt = storedItem?.createdAt ?? updatedAt;
      await itemRepository.upsertItems(connection, [
        { ...entry, categoryId: category?.id ?? null, createdAt, updatedAt },
      ]);
      return replaceAttachments(connection, entry.id, attachments);
    });
    return entry;
  }

  function updateItemsByIds(itemIds, changes) {
    return commitChange((connection) =>
      updateItemFields(connection, { itemIds, changes, now: clock.getNow() }),
    );
  }

  function deleteItemsByIds(itemIds) {
    return commitChange(async (connection) => {
      const attachments = await attachmentRepository.listAttachmentsByItemIds(connection, itemIds);
      await itemRepository.deleteItemsByIds(connection, itemIds);
      return attachments;
    });
  }

  function deleteAttachment(attachment) {
    return commitChange(async (connection) => {
      await attachmentRepository.deleteAttachmentsByIds(connection, [attachment.id]);
      const itemIds = [attachment.itemId];
      await updateItemFields(connection, { itemIds, changes: {}, now: clock.getNow() });
      return [attachment];
    });
  }

  async function findSerialDuplicate(entry) {
    if (!entry.serial) return null;
    return database.runRead((connection) => itemRepository.findSerialDuplicate(connection, entry));
  }

  /** Returns the values of `field` in use, most frequent first, one spelling for each. */
  async function listFieldValues(field) {
    const rows = await database.runRead((connection) =>
      itemRepository.countFieldValues(connection, field),
    );
    const valuesByKey = new Map();
    for (const { value } of rows) {
      const key = getCaseKey(value);
      if (key && !valuesByKey.has(key)) valuesByKey.set(key, value.trim());
    }
    return [...valuesByKey.values()];
  }

  return {
    getItemById,
    saveItem,
    updateItemsByIds,
    deleteItemsByIds,
    deleteAttachment,
    findSerialDuplicate,
    listFieldValues,
  };
}
