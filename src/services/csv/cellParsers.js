import currencies from "currency-codes/data";
import { OWNERSHIP_STATUS_LABELS } from "@/constants/item";
import { detectDateOrder, parseDateText } from "@/utils/dateText";
import { detectDecimalSeparator, parsePriceMinor } from "@/utils/money";
import { categorySchema, isReservedCategoryName } from "@/validation/categorySchema";
import { timestampSchema } from "@/validation/commonSchemas";

const CURRENCY_CODES = new Set(currencies.map(({ code }) => code));

/** For a symbol that several currencies share, the owner's default wins, and else the first. */
const SYMBOL_CURRENCIES = {
  $: ["USD", "CAD", "AUD", "NZD", "MXN", "SGD", "HKD", "ARS", "CLP", "COP", "TWD"],
  US$: ["USD"],
  C$: ["CAD"],
  CA$: ["CAD"],
  A$: ["AUD"],
  AU$: ["AUD"],
  NZ$: ["NZD"],
  HK$: ["HKD"],
  MX$: ["MXN"],
  R$: ["BRL"],
  "€": ["EUR"],
  "£": ["GBP"],
  "¥": ["JPY", "CNY"],
  円: ["JPY"],
  元: ["CNY"],
  "₹": ["INR"],
  "₩": ["KRW"],
  "₽": ["RUB"],
  zł: ["PLN"],
  Kč: ["CZK"],
};
const CURRENCY_MARK = /[A-Z]{0,2}\$|[€£¥円元₹₩₽]|zł|Kč|(?:^|[^A-Za-z])([A-Z]{3})(?![A-Za-z])/;

const PLACEHOLDER = /^(?:[-–—?]+|n\/a|none|null|0001-01-01.*)$/i;
const LIFETIME = /^life ?time$/i;
const SCIENTIFIC_NOTATION = /^\d[.,]\d+E\+\d+$/i;
const WARRANTY_LENGTH =
  /^(\d{1,3})[ -]*(?:(y|yrs?|years?|jahre?|ans?)|(m|mos?|months?|monate?|mois))?$/i;

/** Returns the ISO code that `text` names or implies, or undefined. */
function detectCurrency(text, defaultCurrency) {
  const [mark, code] = CURRENCY_MARK.exec(text.normalize("NFKC")) ?? [];
  if (code) return CURRENCY_CODES.has(code) ? code : undefined;
  const candidates = SYMBOL_CURRENCIES[mark] ?? [];
  return candidates.includes(defaultCurrency) ? defaultCurrency : candidates[0];
}

/** Returns the strings of a cell that holds a JSON array, or null for any other cell. */
function parseJsonList(cell) {
  if (!/^\[(?:\s*".*"\s*)?\]$/s.test(cell)) return null;
  try {
    return JSON.parse(cell).map(String);
  } catch {
    return null;
  }
}

function parsePrice(cell, { format, header, defaultCurrency }) {
  const decimalSeparator = format ?? detectDecimalSeparator(cell);
  // Databases pad prices to three or four decimals.
  const unpaddedCell = cell.replace(/([.,])(\d{2})0+(?=\D*$)/, (match, separator, digits) =>
    separator === decimalSeparator ? separator + digits : match,
  );
  const { priceMinor, error } = parsePriceMinor(unpaddedCell, decimalSeparator);
  if (error) return null;
  // Homebox writes 0 for a price that was never entered.
  if (priceMinor === 0 && /^HB\./i.test(header)) return {};
  return {
    priceMinor,
    priceCurrency: detectCurrency(cell, defaultCurrency) ?? detectCurrency(header, defaultCurrency),
  };
}

function parseWarrantyLength(cell, { format }) {
  if (LIFETIME.test(cell)) return { hasLifetimeWarranty: true };
  const [, count, yearUnit, monthUnit] = WARRANTY_LENGTH.exec(cell) ?? [];
  if (!count) return null;
  const isYears = yearUnit || (!monthUnit && format === "year");
  return { warrantyMonths: Number(count) * (isYears ? 12 : 1) };
}

function parseCategory(cell) {
  if (isReservedCategoryName(cell)) return {};
  return categorySchema.shape.name.safeParse(cell).success ? { categoryName: cell } : null;
}

/** The first tag becomes the category. Several tags are also kept as an extra column. */
function parseTags(cell) {
  const tags = (parseJsonList(cell) ?? cell.split(/[;,]/)).map((tag) => tag.trim()).filter(Boolean);
  const category = tags.length === 0 ? {} : parseCategory(tags[0]);
  return category && tags.length > 1 ? { ...category, extraText: tags.join(", ") } : category;
}

function parseStatus(cell) {
  const [ownershipStatus] =
    Object.entries(OWNERSHIP_STATUS_LABELS).find(([, label]) =>
      [label, ...label.split(" or ")].some((word) => word.toLowerCase() === cell.toLowerCase()),
    ) ?? [];
  return ownershipStatus ? { ownershipStatus } : null;
}

function parseLifetime(cell) {
  if (/^(?:yes|y|true|1|x|ja|oui|wahr|vrai)$/i.test(cell)) return { hasLifetimeWarranty: true };
  return /^(?:no|n|false|0|nein|non|falsch|faux)$/i.test(cell) ? {} : null;
}

function parseCurrency(cell, { defaultCurrency }) {
  const currency = /^[a-z]{3}$/i.test(cell)
    ? cell.toUpperCase()
    : detectCurrency(cell, defaultCurrency);
  return currency ? { currency } : null;
}

function createDateParser(field) {
  return (cell, { format }) => {
    if (field === "warrantyExpiry" && LIFETIME.test(cell)) return { hasLifetimeWarranty: true };
    const calendarDate = parseDateText(cell, format ?? detectDateOrder(cell));
    return calendarDate && { [field]: calendarDate };
  };
}

function createTimestampParser(field) {
  return (cell) => {
    const timestamp = timestampSchema.safeParse(cell).data;
    return timestamp ? { [field]: timestamp } : null;
  };
}

/** Excel rounds a long number to this notation, and its other digits cannot be recovered. */
function createIdentifierParser(field) {
  return (cell) =>
    SCIENTIFIC_NOTATION.test(cell) ? null : { [field]: parseJsonList(cell)?.join(", ") ?? cell };
}

const TYPED_PARSERS = {
  barcode: createIdentifierParser("barcode"),
  purchaseDate: createDateParser("purchaseDate"),
  price: parsePrice,
  currency: parseCurrency,
  quantity: (cell) => ({ quantity: Number(cell.replace(/[.,]0{1,2}$|[.,\s](?=\d{3}$)/, "")) }),
  warrantyExpiry: createDateParser("warrantyExpiry"),
  warrantyLength: parseWarrantyLength,
  hasLifetimeWarranty: parseLifetime,
  ownershipStatus: parseStatus,
  ownershipStatusDate: createDateParser("ownershipStatusDate"),
  createdAt: createTimestampParser("createdAt"),
  updatedAt: createTimestampParser("updatedAt"),
};

const TEXT_PARSERS = {
  serial: createIdentifierParser("serial"),
  category: parseCategory,
  tags: parseTags,
};

/** Returns the values that a non-empty `cell` of `column` yields, or null when it is unreadable. */
export function parseCell(cell, column) {
  const { field } = column;
  if (TYPED_PARSERS[field]) return PLACEHOLDER.test(cell) ? {} : TYPED_PARSERS[field](cell, column);
  return TEXT_PARSERS[field] ? TEXT_PARSERS[field](cell) : { [field]: cell };
}
