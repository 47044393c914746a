import * as itemRepository from "@/repositories/itemRepository";
import { processInBatches } from "@/utils/jobControl";
import { getNextUpdatedAt } from "@/utils/timestamp";

/** Applies `changes` to each item and sets its `updatedAt`, inside the caller's transaction. */
export async function updateItemFields(connection, { itemIds, changes, now }) {
  await processInBatches(itemIds, {}, async (batchIds) => {
    const items = await itemRepository.getItemsByIds(connection, batchIds);
    await itemRepository.upsertItems(
      connection,
      items.map((item) => ({
        ...item,
        ...changes,
        updatedAt: getNextUpdatedAt(now, item.updatedAt),
      })),
    );
  });
}
