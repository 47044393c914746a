import * as itemRepository from "@/repositories/itemRepository";
import { splitIntoBatches } from "@/utils/array";
import { getNextUpdatedAt } from "@/utils/timestamp";

const BATCH_SIZE = 500;

/** Applies `changes` to each item and sets its `updatedAt`, inside the caller's transaction. */
export async function updateItemFields(connection, { itemIds, changes, now }) {
  for (const batchIds of splitIntoBatches(itemIds, BATCH_SIZE)) {
    const items = await itemRepository.getItemsByIds(connection, batchIds);
    await itemRepository.upsertItems(
      connection,
      items.map((item) => ({
        ...item,
        ...changes,
        updatedAt: getNextUpdatedAt(now, item.updatedAt),
      })),
    );
  }
}
