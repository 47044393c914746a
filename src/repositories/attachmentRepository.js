import { attachmentSchema } from "@/validation/attachmentSchema";
import { buildSelectList, buildUpsertSql, IN_JSON_ARRAY } from "./sqlFragments";

const STORED_FIELDS = [...Object.keys(attachmentSchema.shape), "filePath"];
const SELECT_SQL = `SELECT ${buildSelectList("attachments", STORED_FIELDS)} FROM attachments`;
const ORDER_SQL = "ORDER BY item_id, sort_order, rowid";
const UPSERT_SQL = buildUpsertSql("attachments", STORED_FIELDS);

export function upsertAttachments(connection, attachments) {
  return connection.runStatementBatch(
    UPSERT_SQL,
    attachments.map((attachment) => STORED_FIELDS.map((field) => attachment[field])),
  );
}

export function listAllAttachments(connection) {
  return connection.getAllRows(`${SELECT_SQL} ${ORDER_SQL}`);
}

export function listAttachmentsByItemIds(connection, itemIds) {
  return connection.getAllRows(`${SELECT_SQL} WHERE item_id ${IN_JSON_ARRAY} ${ORDER_SQL}`, [
    JSON.stringify(itemIds),
  ]);
}

export function deleteAttachmentsByIds(connection, attachmentIds) {
  return connection.runStatement(`DELETE FROM attachments WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(attachmentIds),
  ]);
}

/** Returns the members of `filePaths` that no attachment row refers to. */
export async function filterUnreferencedFilePaths(connection, filePaths) {
  const rows = await connection.getAllRows(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM attachments WHERE file_path = value)`,
    [JSON.stringify(filePaths)],
  );
  return rows.map((row) => row.value);
}
