// Spreadsheet apps run a cell that starts with one of = + - @, and drop the leading zeros and the
// 16th and later digits of anything that looks like a number.
const FORMULA_START = /^'*[=+\-@]|^[\t\r]/;
const GUARDED_FORMULA_START = /^'+[=+\-@]/;
const NUMBER_LIKE = /^\d[\d.,/:eE+-]*$/;

/** An apostrophe that was already there gets a second one, so that `unguardText` is exact. */
export function guardText(text) {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** A leading tab keeps an identifier text, and the importer trims it. */
export function guardIdentifier(text) {
  return NUMBER_LIKE.test(text) ? `\t${text}` : guardText(text);
}

export function unguardText(text) {
  return GUARDED_FORMULA_START.test(text) ? text.slice(1) : text;
}
