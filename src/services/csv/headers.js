import { SPREADSHEET_FIELDS } from "@/constants/spreadsheet";
import { getIdentifierKey } from "@/utils/searchText";

/** "#" becomes "no", so that "Item #" differs from "Item". A unit in brackets is dropped. */
export function getHeaderKey(header) {
  const bareHeader = header.replace(/^\s*HB\./i, "").replace(/[([][^()[\]]{0,40}[)\]]/g, "");
  return getIdentifierKey(bareHeader.replaceAll("#", "no"));
}

const FIELD_HEADER_KEYS = Object.entries(SPREADSHEET_FIELDS).map(([field, { label, synonyms }]) => [
  field,
  [label, ...synonyms.split(",")].map(getHeaderKey).filter(Boolean),
]);

/** Returns the field that each header most likely feeds, or null for it. */
export function matchHeaders(headers) {
  const headerKeys = headers.map(getHeaderKey);
  const columnFields = headers.map(() => null);
  for (const [field, synonymKeys] of FIELD_HEADER_KEYS) {
    const freeIndexes = synonymKeys
      .map((synonymKey) => headerKeys.indexOf(synonymKey))
      .filter((index) => index !== -1 && columnFields[index] === null);
    const claimedIndexes = SPREADSHEET_FIELDS[field].joinsColumns
      ? freeIndexes
      : freeIndexes.slice(0, 1);
    for (const index of claimedIndexes) columnFields[index] = field;
  }
  return columnFields;
}

export function countKnownHeaders(cells) {
  return matchHeaders(cells).filter(Boolean).length;
}
