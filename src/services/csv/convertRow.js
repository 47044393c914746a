import { MAX_ITEM_NAME_LENGTH, MAX_NOTES_LENGTH } from "@/constants/limits";
import { addCalendarMonths } from "@/utils/calendarDate";
import { truncateText } from "@/utils/text";
import { calendarDateSchema } from "@/validation/commonSchemas";
import { itemEntrySchema } from "@/validation/itemSchema";
import { unescapeText } from "./cellEscaping";
import { parseCell } from "./cellParsers";

const COLUMN_SEPARATORS = { notes: "\n", storageLocation: " / " };

// The schema requires an id, which for most rows is derived from the validated fields.
const PENDING_ID = "pending";

/** Collects a row's `values` by field, the `sources` that they came from, and what is left over. */
function readCells(cells, columns) {
  const row = { values: {}, sources: {}, extraLines: [], rejections: [] };
  cells.forEach((rawCell, index) => {
    if (rawCell === "") return;
    const cell = unescapeText(rawCell);
    const column = columns[index];
    const source = { header: column.header, cell };
    const cellValues = column.field ? parseCell(cell, column) : { extraText: cell };
    if (!cellValues) row.rejections.push(source);
    for (const [field, value] of Object.entries(cellValues ?? {})) {
      if (field === "extraText") {
        row.extraLines.push(`${column.header}: ${value}`);
      } else {
        const isJoined = COLUMN_SEPARATORS[field] && row.values[field];
        row.values[field] = isJoined ? row.values[field] + COLUMN_SEPARATORS[field] + value : value;
        row.sources[field] = source;
      }
    }
  });
  return row;
}

function applyWarrantyLength({ values, sources, rejections }) {
  if (!values.warrantyMonths || values.warrantyExpiry || values.hasLifetimeWarranty) return;
  if (calendarDateSchema.safeParse(values.purchaseDate).success) {
    values.warrantyExpiry = addCalendarMonths(values.purchaseDate, values.warrantyMonths);
    sources.warrantyExpiry = sources.warrantyMonths;
  } else {
    rejections.push({
      ...sources.warrantyMonths,
      reason: "There is no purchase date to count from",
    });
  }
}

/** A row without a name is named after its brand and model, or its serial. */
function applyName({ values, sources, rejections }) {
  const name =
    values.name ?? ([values.brand, values.model].filter(Boolean).join(" ") || values.serial) ?? "";
  values.name = truncateText(name, MAX_ITEM_NAME_LENGTH);
  if (values.name !== name && sources.name) {
    rejections.push({
      ...sources.name,
      reason: `The name is shortened to ${MAX_ITEM_NAME_LENGTH} characters`,
    });
  }
}

/**
 * Validates as the form does, and rejects the cells at fault until the rest is valid. Returns null
 * when the name is at fault, since it is required.
 */
function validateValues({ values, sources, rejections }, defaultCurrency) {
  const fields = {
    ...values,
    id: PENDING_ID,
    notes: null,
    currency: values.currency ?? values.priceCurrency ?? defaultCurrency,
    ownershipStatus: values.ownershipStatus ?? (values.ownershipStatusDate && "sold"),
    warrantyExpiry: values.hasLifetimeWarranty ? null : values.warrantyExpiry,
  };
  for (;;) {
    const { data, error } = itemEntrySchema.safeParse(fields);
    if (data) return data;
    const [{ path, message }] = error.issues;
    if (path[0] === "name") return null;
    rejections.push({ ...sources[path[0]], reason: message });
    fields[path[0]] = null;
  }
}

/**
 * Converts a row to `{ entry, values, extraLines, problems }`. `entry` is null for a row with
 * nothing to name it by. A problem is `{ header, message }` in the user's words.
 */
export function convertRow(cells, { columns, defaultCurrency, keepsExtraColumns }) {
  const row = readCells(cells, columns);
  applyName(row);
  applyWarrantyLength(row);
  const entry = validateValues(row, defaultCurrency);
  if (!entry)
    return { entry, problems: [{ message: "The row has no name, so it is not imported" }] };

  const problems = row.rejections.map(({ header, cell, reason = "It can't be read" }) => ({
    header,
    message: `"${truncateText(cell, 40)}" goes to Notes. ${reason}`,
  }));
  if (!row.sources.name)
    problems.push({ message: `The row has no name, so it is named "${entry.name}"` });
  const notes = [
    row.values.notes,
    ...row.rejections.map(({ header, cell }) => `${header}: ${cell}`),
    ...(keepsExtraColumns ? row.extraLines : []),
  ]
    .filter(Boolean)
    .join("\n");
  if (notes.length > MAX_NOTES_LENGTH) {
    problems.push({
      message: `Notes would have ${notes.length} characters, so all after 4,000 is cut`,
    });
  }
  entry.notes = truncateText(notes, MAX_NOTES_LENGTH) || null;

  return { entry, values: row.values, extraLines: row.extraLines, problems };
}
