import { foldText } from "./searchText";

const MAX_SUGGESTION_COUNT = 6;

/** Returns the first `values` that have a word starting with `typedText`, except for itself. */
export function filterSuggestions(values, typedText) {
  const prefix = ` ${foldText(typedText).trim()}`;
  return values
    .filter((value) => value !== typedText && ` ${foldText(value)}`.includes(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}
