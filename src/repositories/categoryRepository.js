import { foldText } from "@/utils/searchText";
import { getCaseKey } from "@/utils/text";
import { buildSelectList, buildUpsertSql } from "./sqlFragments";

const STORED_FIELDS = ["id", "name", "icon", "createdAt"];
const SELECT_SQL = `SELECT ${buildSelectList("categories", STORED_FIELDS)} FROM categories`;
const UPSERT_SQL = buildUpsertSql("categories", [...STORED_FIELDS, "nameKey", "searchText"]);

export function upsertCategories(connection, categories) {
  return connection.runStatementBatch(
    UPSERT_SQL,
    categories.map((category) => [
      ...STORED_FIELDS.map((field) => category[field]),
      getCaseKey(category.name),
      foldText(category.name),
    ]),
  );
}

export function listCategories(connection) {
  return connection.getAllRows(`${SELECT_SQL} ORDER BY search_text`);
}

export async function getCategoryById(connection, categoryId) {
  const [category] = await connection.getAllRows(`${SELECT_SQL} WHERE id = ?`, [categoryId]);
  return category ?? null;
}

export async function findCategoryByName(connection, name) {
  const [category] = await connection.getAllRows(`${SELECT_SQL} WHERE name_key = ?`, [
    getCaseKey(name),
  ]);
  return category ?? null;
}

export async function findCategoryIdsByTerm(connection, term) {
  const rows = await connection.getAllRows(
    "SELECT id FROM categories WHERE instr(search_text, ?)",
    [term],
  );
  return rows.map((row) => row.id);
}

/** Returns `{ categoryId, ownedCount, recordCount }` rows; a null id is Uncategorized. */
export function countItemsByCategory(connection) {
  return connection.getAllRows(
    `SELECT category_id AS categoryId, sum(ownership_status = 'owned') AS ownedCount,
       count(*) AS recordCount
     FROM items GROUP BY category_id`,
  );
}

export function deleteCategoryById(connection, categoryId) {
  return connection.runStatement("DELETE FROM categories WHERE id = ?", [categoryId]);
}

export function deleteAllCategories(connection) {
  return connection.runStatement("DELETE FROM categories");
}
