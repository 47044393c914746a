// Spreadsheet apps run a cell that starts with one of = + - @, and drop the leading zeros and the
// 16th and later digits of anything that looks like a number.
const FORMULA_START = /^'*[=+\-@]|^[\t\r]/;
const ESCAPED_FORMULA_START = /^'+[=+\-@]/;
const NUMBER_LIKE = /^\d[\d.,/:eE+-]*$/;

/** An apostrophe that was already there gets a second one, so that `unescapeText` is exact. */
export function escapeText(text) {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** A leading tab keeps an identifier text, and the importer trims it. */
export function escapeIdentifier(text) {
  return NUMBER_LIKE.test(text) ? `\t${text}` : escapeText(text);
}

export function unescapeText(text) {
  return ESCAPED_FORMULA_START.test(text) ? text.slice(1) : text;
}
