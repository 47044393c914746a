import Papa from "papaparse";
import { MAX_SPREADSHEET_COLUMNS, MAX_SPREADSHEET_ROWS } from "@/constants/spreadsheet";
import { InvalidSpreadsheetError } from "@/errors/fileErrors";
import { countKnownHeaders } from "./headers";

const DELIMITERS = [",", ";", "\t"];
const HEADER_SEARCH_ROW_COUNT = 50;
const ROWS_PER_STEP = 5000;

/** Without `fastMode: false`, Papa would split the whole text before it applies `preview`. */
function parseLeadingRows(text, delimiter, rowCount) {
  return Papa.parse(text, { delimiter, newline: "\n", preview: rowCount, fastMode: false });
}

function countFilledCells(cells) {
  return cells.filter((cell) => cell.trim() !== "").length;
}

function listHeaderCandidates(text, delimiter) {
  const rows = parseLeadingRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).data;
  const filledCounts = rows.map(countFilledCells);
  return rows.map((cells, rowIndex) => {
    const earlierCounts = filledCounts.slice(0, rowIndex).filter(Boolean);
    const knownCount = countKnownHeaders(cells.slice(0, MAX_SPREADSHEET_COLUMNS));
    // One known word below rows that are as wide is an item's value, such as the location "Store".
    const isAmongData = earlierCounts.some((count) => count >= Math.max(2, filledCounts[rowIndex]));
    return {
      delimiter,
      rowIndex,
      knownCount: knownCount === 1 && isAmongData ? 0 : knownCount,
      filledCount: filledCounts[rowIndex],
      titleRowCount: earlierCounts.length,
    };
  });
}

/** The header is the row with the most known headers, or else the first with two filled cells. */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(text, delimiter));
  const getScore = ({ knownCount, filledCount }) =>
    knownCount > 0 ? 2 + knownCount + knownCount / filledCount : Math.min(filledCount, 2);
  return candidates.sort(
    (first, second) => getScore(second) - getScore(first) || first.rowIndex - second.rowIndex,
  )[0];
}

/** People type a space after the delimiter, and Papa sees a quoted cell only at its very start. */
function trimBeforeQuotes(text, delimiter) {
  if (!text.includes(' "')) return text;
  const quotedCell = `(^|${delimiter}) *("[^"]*(?:""[^"]*)*") *(?=${delimiter}|$)`;
  return text.replace(new RegExp(quotedCell, "gm"), "$1$2");
}

/** Returns the non-empty rows from `rowIndex` on as `{ rowNumber, cells }`, with trimmed cells. */
async function parseRows(text, { delimiter, rowIndex: firstRowIndex }, passCheckpoint) {
  const rows = [];
  let rowCount = 0;
  for (let offset = 0; offset < text.length;) {
    await passCheckpoint({ label: "Reading rows…", fraction: offset / text.length });
    const { data, errors, meta } = parseLeadingRows(text.slice(offset), delimiter, ROWS_PER_STEP);
    if (errors.length > 0) {
      throw new InvalidSpreadsheetError("unclosedQuote", {
        rowNumber: rowCount + errors[0].row + 1,
      });
    }
    for (const rawCells of data) {
      rowCount += 1;
      const cells = rawCells.map((cell) => cell.trim());
      while (cells.at(-1) === "") cells.pop();
      if (cells.length > MAX_SPREADSHEET_COLUMNS)
        throw new InvalidSpreadsheetError("tooManyColumns");
      if (cells.length > 0 && rowCount > firstRowIndex) rows.push({ rowNumber: rowCount, cells });
    }
    if (rows.length - 1 > MAX_SPREADSHEET_ROWS) throw new InvalidSpreadsheetError("tooManyRows");
    offset = meta.truncated ? offset + meta.cursor : text.length;
  }
  return rows;
}

/** Returns `{ rows, columnCount, titleRowCount, hasKnownHeaders }`. The first row is the header. */
export async function parseSheet(fileText, passCheckpoint) {
  const text = fileText.replace(/\r\n?/g, "\n").replaceAll("\ufeff", "");
  if (!/[^\s,;"]/.test(text)) throw new InvalidSpreadsheetError("empty");
  const header = findHeader(text);
  const rows = await parseRows(trimBeforeQuotes(text, header.delimiter), header, passCheckpoint);
  if (rows.length === 0) throw new InvalidSpreadsheetError("empty");
  return {
    rows,
    columnCount: rows.reduce((count, { cells }) => Math.max(count, cells.length), 0),
    titleRowCount: header.titleRowCount,
    hasKnownHeaders: header.knownCount > 0,
  };
}
