import { SPREADSHEET_FIELDS } from "@/constants/spreadsheet";
import { parseDateText } from "@/utils/dateText";
import { matchHeaders } from "./headers";

export function getDataRows(sheet, hasHeaderRow) {
  return hasHeaderRow ? sheet.rows.slice(1) : sheet.rows;
}

/** Returns `{ index, header, example }` for every column. A blank header gets a numbered name. */
export function describeColumns(sheet, hasHeaderRow) {
  const headers = hasHeaderRow ? sheet.rows[0].cells : [];
  const dataRows = getDataRows(sheet, hasHeaderRow);
  return Array.from({ length: sheet.columnCount }, (_, index) => ({
    index,
    header: headers[index] || `Column ${index + 1}`,
    example: dataRows.find(({ cells }) => cells[index])?.cells[index] ?? null,
  }));
}

/** Returns the import's initial choices. `columnFields` holds a field or null for each column. */
export function guessChoices(sheet) {
  const columns = describeColumns(sheet, true);
  const matchedFields = matchHeaders(columns.map(({ header }) => header));

  function refineField(field, index) {
    // Other programs number their rows from 1, so their ids would collide across files.
    if (field === "id" && !matchedFields.includes("createdAt")) return null;
    if (field === "tags" && matchedFields.includes("category")) return null;
    if (field !== "warrantyLength" || matchedFields.includes("warrantyExpiry")) return field;
    return parseDateText(columns[index].example ?? "", "dayFirst") ? "warrantyExpiry" : field;
  }

  return {
    hasHeaderRow: true,
    keepsExtraColumns: true,
    columnFields: matchedFields.map(refineField),
    answers: {},
  };
}

/** Assigns `field` to a column, and takes it from any other unless the field joins columns. */
export function assignColumnField(columnFields, columnIndex, field) {
  const isExclusive = field !== null && !SPREADSHEET_FIELDS[field].joinsColumns;
  return columnFields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return isExclusive && currentField === field ? null : currentField;
  });
}
