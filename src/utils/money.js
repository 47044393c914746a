// `priceMinor` is hundredths of the main unit in every currency.
import { MAX_PRICE_MINOR } from "@/constants/limits";
import { memoizeByArguments } from "./memoize";

const CURRENCY_MARK =
  "[A-Z]{0,3}[$£¥\\u20a0-\\u20c0฿]|[A-Z]{3}|kr\\.?|Fr\\.?|zł|Kč|Ft|lei|[円元원]";
const CURRENCY_AFFIX = new RegExp(`^(?:${CURRENCY_MARK})|(?:${CURRENCY_MARK})$`, "g");
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}$/;

/** Reduces typed text to ASCII digits and separators. Arabic keypads type their own digits. */
function normalizeAmountText(text) {
  return text
    .normalize("NFKC")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, ".")
    .replace(/[\s'’\u066c]/g, "")
    .replace(CURRENCY_AFFIX, "");
}

/** Returns the index of the decimal separator in `amount`, or -1 for an integer. */
function findDecimalIndex(amount, decimalSeparator) {
  const lastIndex = Math.max(amount.lastIndexOf("."), amount.lastIndexOf(","));
  if (lastIndex === -1 || (amount.includes(".") && amount.includes(","))) return lastIndex;
  const isRepeated = amount.indexOf(amount[lastIndex]) !== lastIndex;
  const isGrouping = amount[lastIndex] !== decimalSeparator && GROUPED_INTEGER.test(amount);
  return isRepeated || isGrouping ? -1 : lastIndex;
}

/**
 * Parses a typed price into `{ priceMinor }` (null when empty) or `{ error }` with the user's text.
 * `decimalSeparator` decides only the ambiguous form: one separator before three digits.
 */
export function parsePriceMinor(text, decimalSeparator) {
  if (text.trim() === "") return { priceMinor: null };
  const amount = normalizeAmountText(text);
  if (/^[-−(].*\d/.test(amount)) return { error: "The price can't be negative" };
  if (!/^[\d.,]+$/.test(amount) || !/\d/.test(amount)) {
    return { error: "Enter the price as a number" };
  }

  const decimalIndex = findDecimalIndex(amount, decimalSeparator);
  const integerText = decimalIndex === -1 ? amount : amount.slice(0, decimalIndex);
  const fractionText = decimalIndex === -1 ? "" : amount.slice(decimalIndex + 1);
  const isGrouped =
    GROUPED_INTEGER.test(integerText) && !integerText.includes(amount[decimalIndex]);
  if (!/^\d*$/.test(integerText) && !isGrouped) {
    return { error: "Check the commas and points in the price" };
  }
  if (fractionText.length > 2) return { error: "Use at most 2 decimals" };

  const priceMinor = Number(integerText.replace(/[.,]/g, "") + fractionText.padEnd(2, "0"));
  return priceMinor > MAX_PRICE_MINOR ? { error: "The price is too large" } : { priceMinor };
}

/** Returns the decimal separator that `text` proves, "ambiguous", or null when it proves none. */
export function detectDecimalSeparator(text) {
  const amount = normalizeAmountText(text);
  const [pointIndex, commaIndex] = [".", ","].map((separator) =>
    findDecimalIndex(amount, separator),
  );
  if (!/^[\d.,]+$/.test(amount) || /^\d+$/.test(amount)) return null;
  if (pointIndex !== commaIndex) return "ambiguous";
  if (pointIndex !== -1) return amount[pointIndex];
  return amount.includes(".") ? "," : ".";
}

/** Formats `priceMinor` as plain digits that `parsePriceMinor` reads back unchanged. */
export function formatPriceDigits(priceMinor, decimalSeparator) {
  const digits = String(priceMinor).padStart(3, "0");
  return digits.slice(0, -2) + decimalSeparator + digits.slice(-2);
}

const getCurrencyFormat = memoizeByArguments(
  (languageTag, currency, fractionDigitCount) =>
    new Intl.NumberFormat(languageTag, {
      style: "currency",
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }),
);

/** Never rounds: hundredths are shown whenever they are not zero, even in JPY. */
export function formatMoney(priceMinor, currency, languageTag, { omitsZeroFraction } = {}) {
  const wholeAmountDigitCount = omitsZeroFraction ? 0 : undefined;
  const fractionDigitCount = priceMinor % 100 === 0 ? wholeAmountDigitCount : 2;
  return getCurrencyFormat(languageTag, currency, fractionDigitCount).format(priceMinor / 100);
}
