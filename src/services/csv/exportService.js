import { lightFormat } from "date-fns/lightFormat";
import Papa from "papaparse";
import { OWNERSHIP_STATUS_LABELS } from "@/constants/item";
import { CSV_MIME_TYPE, SPREADSHEET_FIELDS } from "@/constants/spreadsheet";
import * as itemListRepository from "@/repositories/itemListRepository";
import * as itemRepository from "@/repositories/itemRepository";
import { createCheckpoint, processInBatches } from "@/utils/jobControl";
import { formatPriceDigits } from "@/utils/money";
import { escapeIdentifier, escapeText } from "./cellEscaping";

// Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
const BYTE_ORDER_MARK = "\ufeff";
const LINE_END = "\r\n";

const IDENTIFIER_FIELDS = ["model", "serial", "barcode"];
const IMPORT_ONLY_FIELDS = ["warrantyLength", "tags"];
const EXPORTED_FIELDS = Object.keys(SPREADSHEET_FIELDS).filter(
  (field) => !IMPORT_ONLY_FIELDS.includes(field),
);

function toCells(item, decimalSeparator) {
  const values = {
    ...item,
    category: item.categoryName,
    price: item.priceMinor === null ? null : formatPriceDigits(item.priceMinor, decimalSeparator),
    hasLifetimeWarranty: item.hasLifetimeWarranty ? "Yes" : null,
    ownershipStatus: OWNERSHIP_STATUS_LABELS[item.ownershipStatus],
    lookupSource: item.lookupSource === "lookup" ? item.lookupSource : null,
  };
  return EXPORTED_FIELDS.map((field) => {
    const text = String(values[field] ?? "");
    return IDENTIFIER_FIELDS.includes(field) ? escapeIdentifier(text) : escapeText(text);
  });
}

export function createExportService({ database, sharing, clock, locale, storageService }) {
  // Where the decimal separator is a comma, Excel expects semicolons between cells.
  const [decimalSeparator, delimiter] = locale.decimalSeparator === "," ? [",", ";"] : [".", ","];

  // LibreOffice splits on commas, semicolons and tabs at once, so a cell with one is quoted.
  const formatRows = (rows) =>
    Papa.unparse(rows, { delimiter, newline: LINE_END, quotes: (cell) => /[,;\t]/.test(cell) }) +
    LINE_END;

  async function writeRows(connection, { itemIds, writeText, passCheckpoint }) {
    const headers = EXPORTED_FIELDS.map((field) => SPREADSHEET_FIELDS[field].label);
    await writeText(BYTE_ORDER_MARK + formatRows([headers]));
    await processInBatches(
      itemIds,
      { label: "Writing rows…", passCheckpoint },
      async (batchIds) => {
        const items = await itemListRepository.listItemsByIds(connection, batchIds);
        await writeText(formatRows(items.map((item) => toCells(item, decimalSeparator))));
      },
    );
  }

  /** Exports `selectedIds`, or every item when they are omitted. Returns the file's URI. */
  function createSpreadsheet(selectedIds, job) {
    const fileName = `items-${lightFormat(clock.getNow(), "yyyyMMdd-HHmm")}.csv`;
    const passCheckpoint = createCheckpoint(job);
    return database.runRead(async (connection) => {
      const itemIds = selectedIds ?? (await itemRepository.listItemIds(connection));
      return storageService.createTextFile(fileName, (writeText) =>
        writeRows(connection, { itemIds, writeText, passCheckpoint }),
      );
    });
  }

  function shareSpreadsheet(uri) {
    return sharing.shareFile(uri, CSV_MIME_TYPE);
  }

  return { createSpreadsheet, shareSpreadsheet };
}
