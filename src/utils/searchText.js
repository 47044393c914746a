import { getBarcodeKey } from "./barcode";

// Omits U+0345, the Greek iota subscript, whose upper case is the letter iota.
const COMBINING_ACCENTS = /[\u0300-\u0344\u0346-\u036f]/g;
const PUNCTUATION = /[\s!-/:-@[-`{-~\u00b7\u2010-\u205e]/g;

// Letters that Unicode does not decompose, and the final sigma, whose case depends on position.
const LETTER_FOLDS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "\u0345": "ι",
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join("")}]`, "g");

/** Removes case and accents. SQLite folds ASCII only, so folded text is stored when writing. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_ACCENTS, "")
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter]);
}

/** Key for comparing serial and model numbers regardless of case and punctuation. */
export function getIdentifierKey(identifier) {
  const foldedIdentifier = foldText(identifier).trim();
  return foldedIdentifier.replace(PUNCTUATION, "") || foldedIdentifier;
}

/** Key whose binary order is natural order: each number is prefixed with its digit count. */
export function getNaturalSortKey(text) {
  return foldText(text)
    .trim()
    .replace(/0*(\d+)/g, (_, digits) => String(digits.length).padStart(3, "0") + digits);
}

export function getSearchTerms(searchText) {
  return [...new Set(foldText(searchText).split(/\s+/).filter(Boolean))];
}

/** Terms contain no whitespace, so a match never spans the newline between two fields. */
export function buildSearchText(item) {
  const fields = [
    item.name,
    item.brand,
    item.model,
    item.serial,
    item.barcode,
    item.purchasePlace,
    item.storageLocation,
    item.notes,
  ];
  return [
    foldText(fields.filter(Boolean).join("\n")),
    item.serial && getIdentifierKey(item.serial),
    item.model && getIdentifierKey(item.model),
    item.barcode && getBarcodeKey(item.barcode),
  ]
    .filter(Boolean)
    .join("\n");
}
