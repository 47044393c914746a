import { detectDateOrder } from "@/utils/dateText";
import { detectDecimalSeparator } from "@/utils/money";

const DATE_FORMAT = {
  detectFormat: detectDateOrder,
  options: [
    { value: "dayFirst", label: "Day first" },
    { value: "monthFirst", label: "Month first" },
  ],
  getLocaleFormat: ({ regionCode }) => (regionCode === "US" ? "monthFirst" : "dayFirst"),
};

/** `detectFormat(cell, header)` returns the format that a cell proves, "ambiguous" or null. */
const FIELD_FORMATS = {
  purchaseDate: DATE_FORMAT,
  warrantyExpiry: DATE_FORMAT,
  ownershipStatusDate: DATE_FORMAT,
  price: {
    detectFormat: detectDecimalSeparator,
    options: [
      { value: ".", label: "Decimal point: 1,234.56" },
      { value: ",", label: "Decimal comma: 1.234,56" },
    ],
    getLocaleFormat: ({ decimalSeparator }) => (decimalSeparator === "," ? "," : "."),
  },
  warrantyLength: {
    detectFormat(cell, header) {
      if (!/^\d+$/.test(cell)) return null;
      return /month|year/i.exec(header)?.[0].toLowerCase() ?? "ambiguous";
    },
    options: [
      { value: "month", label: "Months" },
      { value: "year", label: "Years" },
    ],
    getLocaleFormat: () => "month",
  },
};

function collectEvidence({ index, header, field }, rows) {
  const provenFormats = new Set();
  let ambiguousCell = null;
  for (const { cells } of rows) {
    const format = cells[index] && FIELD_FORMATS[field].detectFormat(cells[index], header);
    if (format === "ambiguous") ambiguousCell ??= cells[index];
    else if (format) provenFormats.add(format);
  }
  return { provenFormats: [...provenFormats], ambiguousCell };
}

/**
 * Decides how to read a column from its own values. Returns `{ format, question }`, with a
 * `question` when a value could be read two ways and the others do not settle it. Until `answer`
 * is given, the locale's format stands in.
 */
export function resolveColumnFormat(column, { rows, answer, locale }) {
  const fieldFormat = FIELD_FORMATS[column.field];
  if (!fieldFormat) return {};
  const { provenFormats, ambiguousCell } = collectEvidence(column, rows);
  if (provenFormats.length === 1) return { format: provenFormats[0] };
  if (!ambiguousCell) return { format: null };
  const { header, field } = column;
  return {
    format: answer ?? fieldFormat.getLocaleFormat(locale),
    question: { field, header, example: ambiguousCell, options: fieldFormat.options },
  };
}
