import { getCaseKey } from "@/utils/text";
import { isReservedCategoryName } from "@/validation/categorySchema";

/** The stored records that "Replace all" merges into. */
export const NO_STORED_RECORDS = { categories: [], itemVersions: [], attachments: [] };

/** Returns the categories to add, and the id on this device for each category id in the file. */
function mergeCategories(fileCategories, storedCategories) {
  const storedIds = new Set(storedCategories.map(({ id }) => id));
  const idsByNameKey = new Map(storedCategories.map(({ id, name }) => [getCaseKey(name), id]));
  const addedCategories = [];
  const localIds = new Map();
  for (const category of fileCategories) {
    const nameKey = getCaseKey(category.name);
    if (storedIds.has(category.id)) {
      localIds.set(category.id, category.id);
    } else if (!isReservedCategoryName(category.name)) {
      if (!idsByNameKey.has(nameKey)) {
        idsByNameKey.set(nameKey, category.id);
        addedCategories.push(category);
      }
      localIds.set(category.id, idsByNameKey.get(nameKey));
    }
  }
  return { addedCategories, localIds };
}

/** Returns the new attachments of `itemIds`, ordered after those that each item already has. */
function mergeAttachments(fileAttachments, storedAttachments, itemIds) {
  const storedIds = new Set(storedAttachments.map(({ id }) => id));
  // Stored attachments are sorted by `sortOrder`, so each item's last one sets its entry.
  const lastSortOrders = new Map(
    storedAttachments.map(({ itemId, sortOrder }) => [itemId, sortOrder]),
  );
  return fileAttachments
    .filter(({ id, itemId }) => itemIds.has(itemId) && !storedIds.has(id))
    .map((attachment) => {
      const offset = (lastSortOrders.get(attachment.itemId) ?? -1) + 1;
      return { ...attachment, sortOrder: attachment.sortOrder + offset };
    });
}

/** Returns the rows that merging `backup` into `stored` writes, and their `counts`. */
export function planRestore(backup, stored) {
  const { addedCategories, localIds } = mergeCategories(backup.categories, stored.categories);
  const storedUpdateTimes = new Map(
    stored.itemVersions.map(({ id, updatedAt }) => [id, updatedAt]),
  );
  const items = backup.items
    .filter(({ id, updatedAt }) => updatedAt > (storedUpdateTimes.get(id) ?? ""))
    .map((item) => ({ ...item, categoryId: localIds.get(item.categoryId) ?? null }));
  const itemIds = new Set(items.map(({ id }) => id));
  const attachments = mergeAttachments(backup.attachments, stored.attachments, itemIds);
  const updatedItemCount = items.filter(({ id }) => storedUpdateTimes.has(id)).length;

  return {
    categories: addedCategories,
    items,
    attachments,
    counts: {
      addedItemCount: items.length - updatedItemCount,
      updatedItemCount,
      unchangedItemCount: backup.items.length - items.length,
      addedAttachmentCount: attachments.length,
    },
  };
}
