import { getBarcodeKey } from "@/utils/barcode";
import { getIdentifierKey } from "@/utils/searchText";
import { getCaseKey } from "@/utils/text";
import {
  ITEM_JSON_ARGUMENTS,
  selectItemObjects,
  toItemParameters,
  UPSERT_ITEM_SQL,
} from "./itemRows";
import { IN_JSON_ARRAY } from "./sqlFragments";

const SUGGESTION_COLUMNS = {
  brand: "brand",
  purchasePlace: "purchase_place",
  storageLocation: "storage_location",
};

function selectItems(connection, clauses, parameters) {
  const sql = `SELECT json_object(${ITEM_JSON_ARGUMENTS}) AS item FROM items ${clauses}`;
  return selectItemObjects(connection, sql, parameters);
}

async function selectItemIds(connection, clauses, parameters) {
  const rows = await connection.getAllRows(`SELECT id FROM items ${clauses}`, parameters);
  return rows.map((row) => row.id);
}

export function upsertItems(connection, items) {
  return connection.runStatementBatch(UPSERT_ITEM_SQL, items.map(toItemParameters));
}

/** Returns the items in the order of `itemIds`, and skips ids that do not exist. */
export function getItemsByIds(connection, itemIds) {
  return selectItems(
    connection,
    "JOIN json_each(?) AS ids ON items.id = ids.value ORDER BY ids.key",
    [JSON.stringify(itemIds)],
  );
}

export async function getItemById(connection, itemId) {
  const [item] = await selectItems(connection, "WHERE id = ?", [itemId]);
  return item ?? null;
}

/** Returns the id of every item, owned or not, in insertion order. */
export function listItemIds(connection) {
  return selectItemIds(connection, "ORDER BY rowid");
}

export function listOwnedItemIds(connection) {
  return selectItemIds(connection, "WHERE ownership_status = 'owned'");
}

export function listItemIdsByCategory(connection, categoryId) {
  return selectItemIds(connection, "WHERE category_id = ?", [categoryId]);
}

export function listItemVersions(connection) {
  return connection.getAllRows("SELECT id, updated_at AS updatedAt FROM items");
}

export function filterStoredIds(connection, itemIds) {
  return selectItemIds(connection, `WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(itemIds)]);
}

/** An item that was added after `timestamp` has been without a backup since its creation. */
export async function summarizeChangesSince(connection, timestamp) {
  const [summary] = await connection.getAllRows(
    `SELECT count(*) AS changedCount,
       min(iif(created_at > ?, created_at, updated_at)) AS firstChangeAt
     FROM items WHERE updated_at > ?`,
    [timestamp, timestamp],
  );
  return summary;
}

export function deleteAllItems(connection) {
  return connection.runStatement("DELETE FROM items");
}

export async function hasAnyItem(connection) {
  const rows = await connection.getAllRows("SELECT 1 FROM items LIMIT 1");
  return rows.length > 0;
}

export function deleteItemsByIds(connection, itemIds) {
  return connection.runStatement(`DELETE FROM items WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(itemIds),
  ]);
}

export async function findSerialDuplicate(connection, { id, serial, brand }) {
  const [item] = await selectItems(
    connection,
    "WHERE serial_key = ? AND brand_key = ? AND id <> ? LIMIT 1",
    [getIdentifierKey(serial), getCaseKey(brand ?? ""), id],
  );
  return item ?? null;
}

export async function findLatestItemByBarcode(connection, barcode, excludedItemId) {
  const [item] = await selectItems(
    connection,
    "WHERE barcode_key = ? AND id IS NOT ? ORDER BY updated_at DESC LIMIT 1",
    [getBarcodeKey(barcode), excludedItemId],
  );
  return item ?? null;
}

/** Returns `{ value, itemCount }` for each distinct value of `field`, most frequent first. */
export function countFieldValues(connection, field) {
  const column = SUGGESTION_COLUMNS[field];
  return connection.getAllRows(
    `SELECT ${column} AS value, count(*) AS itemCount FROM items
     WHERE ${column} IS NOT NULL GROUP BY 1 ORDER BY 2 DESC, 1`,
  );
}

/** Returns owned items whose warranty ends on or after `firstExpiry`, soonest first. */
export function listUpcomingExpiries(connection, firstExpiry, limit) {
  return connection.getAllRows(
    `SELECT id, name, warranty_expiry AS warrantyExpiry FROM items
     WHERE ownership_status = 'owned' AND warranty_sort_key BETWEEN ? AND '9999-12-31'
     ORDER BY warranty_sort_key, id LIMIT ?`,
    [firstExpiry, limit],
  );
}
