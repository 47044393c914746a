/** Matches a list bound as one JSON array, which avoids SQLite's limit on variables. */
export const IN_JSON_ARRAY = "IN (SELECT value FROM json_each(?))";

function toColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Selects each camelCase field from the snake_case column of the same name. */
export function buildSelectList(table, fields) {
  return fields.map((field) => `${table}.${toColumnName(field)} AS ${field}`).join(", ");
}

/** Like `buildSelectList`, as the arguments of SQLite's `json_object`. */
export function buildJsonArguments(table, fields) {
  return fields.map((field) => `'${field}', ${table}.${toColumnName(field)}`).join(", ");
}

/** INSERT OR REPLACE would delete the row first, and cascade to its children. */
export function buildUpsertSql(table, fields) {
  const columns = fields.map(toColumnName);
  const assignments = columns
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${table} (${columns.join(", ")})
    VALUES (${columns.map(() => "?").join(", ")})
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`;
}
