import { foldText, getIdentifierKey, getSearchTerms } from "./searchText";

const EXCERPT_LEAD_LENGTH = 20;
const EXCERPT_LENGTH = 120;

/** The searched fields that a list row does not show, in order of preference. */
const HIDDEN_FIELDS = [
  { field: "serial", label: "Serial" },
  { field: "barcode", label: "Barcode" },
  { field: "storageLocation", label: "Location" },
  { field: "purchasePlace", label: "Purchased at" },
  { field: "notes", label: "Note" },
];

function containsTerm(field, value, term) {
  if (field === "serial" && getIdentifierKey(value).includes(term)) return true;
  if (field === "barcode") return value.includes(term.replace(/^0+(?=\d)/, ""));
  return foldText(value).includes(term);
}

/** Starts a few words before the word that holds `term`. */
function getExcerpt(value, term) {
  const words = value.trim().split(/\s+/);
  const matchIndex = Math.max(
    0,
    words.findIndex((word) => foldText(word).includes(term)),
  );
  const isNearStart = words.slice(0, matchIndex).join(" ").length <= EXCERPT_LEAD_LENGTH;
  const excerpt = isNearStart ? words.join(" ") : `…${words.slice(matchIndex - 1).join(" ")}`;
  return excerpt.slice(0, EXCERPT_LENGTH);
}

/** Returns `{ label, text }` for a field that the search matched and the row hides, or null. */
export function findHiddenMatch(item, searchText) {
  const { name, brand, model, categoryName } = item;
  const visibleText = foldText([name, brand, model, categoryName].join("\n"));
  const hiddenTerms = getSearchTerms(searchText).filter((term) => !visibleText.includes(term));
  for (const { field, label } of HIDDEN_FIELDS) {
    const value = item[field];
    const term = value && hiddenTerms.find((hiddenTerm) => containsTerm(field, value, hiddenTerm));
    if (term) return { label, text: getExcerpt(value, term) };
  }
  return null;
}
