// Reads dates as people and spreadsheets spell them. `order` is "dayFirst" or "monthFirst".
import { addCalendarDays } from "./calendarDate";
import { foldText } from "./searchText";

const TIME_SUFFIX = /(?:T|,? +)\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[.日]?|(\d{2})(\d{2}))$/;
const YEAR_LAST = /^(\d{1,2})[-/. ] ?(\d{1,2})[-/. ] ?(\d{4}|\d{2})$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/;
const DAY_THEN_MONTH = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]+)[-/., ]+(\d{4}|\d{2})$/;
const MONTH_THEN_DAY = /^([a-z]+)[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d{2})$/;

// A date cell without a date format is saved as its day count. These cover 1954 to 2064.
const SERIAL_DAY_COUNT = /^[2-5]\d{4}$/;
const SERIAL_EPOCH = "1899-12-30";
const TWO_DIGIT_YEAR_PIVOT = 50;

/** English, German, French and Spanish month names, by folded prefix. */
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^(feb|fev)/,
  /^(mar|mrz)/,
  /^(apr|avr|abr)/,
  /^(may|mai)/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|aou|ago)/,
  /^sep/,
  /^(oct|okt)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

function expandYear(year) {
  if (year.length === 4) return year;
  return `${Number(year) < TWO_DIGIT_YEAR_PIVOT ? "20" : "19"}${year}`;
}

function joinDateParts(year, month, day) {
  return `${expandYear(year)}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
}

function parseNamedMonthDate(text) {
  const foldedText = foldText(text).replace(WEEKDAY_PREFIX, "");
  const dayFirstMatch = DAY_THEN_MONTH.exec(foldedText);
  const match = dayFirstMatch ?? MONTH_THEN_DAY.exec(foldedText);
  if (!match) return null;
  const [day, monthName] = dayFirstMatch ? [match[1], match[2]] : [match[2], match[1]];
  const month = MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName)) + 1;
  return month === 0 ? null : joinDateParts(match[3], month, day);
}

/** Returns "YYYY-MM-DD", which the item schema then checks against the calendar, or null. */
export function parseDateText(text, order) {
  const dateText = text.replace(TIME_SUFFIX, "");
  const yearFirst = YEAR_FIRST.exec(dateText);
  if (yearFirst) {
    return joinDateParts(yearFirst[1], yearFirst[2] ?? yearFirst[4], yearFirst[3] ?? yearFirst[5]);
  }
  const yearLast = YEAR_LAST.exec(dateText);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return order === "dayFirst"
      ? joinDateParts(year, second, first)
      : joinDateParts(year, first, second);
  }
  if (SERIAL_DAY_COUNT.test(dateText)) return addCalendarDays(SERIAL_EPOCH, Number(dateText));
  return parseNamedMonthDate(dateText);
}

/** Returns the order that `text` proves, "ambiguous", or null when the order does not matter. */
export function detectDateOrder(text) {
  const match = YEAR_LAST.exec(text.replace(TIME_SUFFIX, ""));
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  if (first === second || (first > 12 && second > 12)) return null;
  if (first > 12) return "dayFirst";
  return second > 12 ? "monthFirst" : "ambiguous";
}
