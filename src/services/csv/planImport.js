import { v5 as createNameBasedUuid } from "uuid";
import { processInBatches } from "@/utils/jobControl";
import { resolveColumnFormat } from "./columnFormats";
import { describeColumns, getDataRows } from "./columns";
import { convertRow } from "./convertRow";
import { getHeaderKey } from "./headers";

const ROW_ID_NAMESPACE = "6f1d3c0e-5a57-4c0b-9d3e-8b7a2f4e9c11";

const TOTAL_LABEL =
  /^(?:(?:grand |sub-? ?)?totals?(?: (?:cost|value|price|amount|claim))?|sum|summe|gesamt):?$/i;
const RULER_CELL = /^(?:[-=_*`]{3,})?$/;
const ITEM_ONLY_FIELDS = ["id", "brand", "model", "serial", "purchaseDate"];

/** Cells that mark a row as a folder or a location in Sortly's and Homebox's exports, by header. */
const CONTAINER_MARKERS = new Map([
  ["entrytype", /^folder$/i],
  ["url", /^\/location\/|^https?:\/\/[^/]+\/location\//],
]);

/** Returns a predicate for the rows that are not items: totals, rulers, containers, headers. */
function createNonItemPredicate(columns) {
  const itemOnlyColumns = columns.filter(({ field }) => ITEM_ONLY_FIELDS.includes(field));
  const markerColumns = columns
    .map(({ index, header }) => ({ index, pattern: CONTAINER_MARKERS.get(getHeaderKey(header)) }))
    .filter(({ pattern }) => pattern);

  const isTotalRow = (cells) =>
    TOTAL_LABEL.test(cells.find(Boolean)) &&
    itemOnlyColumns.every(({ index }) => !cells[index] || TOTAL_LABEL.test(cells[index]));

  return (cells) =>
    isTotalRow(cells) ||
    cells.every((cell) => RULER_CELL.test(cell)) ||
    markerColumns.some(({ index, pattern }) => pattern.test(cells[index] ?? "")) ||
    (cells.length > 1 && cells.every((cell, index) => cell === columns[index].header));
}

/**
 * Returns `getRowId(row)`. A row keeps its own id unless an earlier row has it. Otherwise its id
 * comes from its parsed content and how often that content has occurred, so that the same file,
 * even saved in another form, gives the same ids, and two identical rows give two.
 */
function createRowIdGenerator() {
  const ownIds = new Set();
  const occurrenceCounts = new Map();
  return function getRowId({ values, extraLines }) {
    if (values.id && !ownIds.has(values.id)) {
      ownIds.add(values.id);
      return values.id;
    }
    const content = JSON.stringify([values, extraLines]);
    const occurrenceIndex = occurrenceCounts.get(content) ?? 0;
    occurrenceCounts.set(content, occurrenceIndex + 1);
    return createNameBasedUuid(`${occurrenceIndex}${content}`, ROW_ID_NAMESPACE);
  };
}

/**
 * Converts the sheet under the owner's `choices`, without writing anything. Returns `entries`,
 * `problems` with their `rowNumber`, the `questions` that the file raises, and `nonItemRowCount`.
 */
export async function planImport(sheet, choices, { locale, defaultCurrency, passCheckpoint }) {
  const { hasHeaderRow, columnFields, keepsExtraColumns, answers } = choices;
  const mappedColumns = describeColumns(sheet, hasHeaderRow).map((column) => ({
    ...column,
    field: columnFields[column.index],
    defaultCurrency,
  }));
  const dataRows = getDataRows(sheet, hasHeaderRow);
  const isNonItemRow = createNonItemPredicate(mappedColumns);
  const rows = dataRows.filter(({ cells }) => !isNonItemRow(cells));
  const columns = mappedColumns.map((column) => ({
    ...column,
    ...resolveColumnFormat(column, { rows, answer: answers[column.field], locale }),
  }));

  const headerCellCount = hasHeaderRow ? sheet.rows[0].cells.length : Infinity;
  const getRowId = createRowIdGenerator();
  const entries = [];
  const problems = [];

  function addRow({ rowNumber, cells }) {
    const row = convertRow(cells, { columns, defaultCurrency, keepsExtraColumns });
    if (cells.length > headerCellCount) {
      problems.push({
        rowNumber,
        message: "The row has more cells than the header, so check its fields",
      });
    }
    for (const problem of row.problems) problems.push({ rowNumber, ...problem });
    if (!row.entry) return;
    const { categoryName, createdAt, updatedAt } = row.values;
    entries.push({ ...row.entry, id: getRowId(row), categoryName, createdAt, updatedAt });
  }

  await processInBatches(rows, { label: "Checking rows…", passCheckpoint }, (batch) =>
    batch.forEach(addRow),
  );

  return {
    entries,
    problems,
    questions: columns.map(({ question }) => question).filter(Boolean),
    nonItemRowCount: sheet.titleRowCount + dataRows.length - rows.length,
  };
}

export function formatProblem({ rowNumber, header, message }) {
  return `Row ${rowNumber}${header ? `, ${header}` : ""}: ${message}.`;
}
