import { getBarcodeKey } from "@/utils/barcode";
import { buildSearchText, getIdentifierKey, getNaturalSortKey } from "@/utils/searchText";
import { getCaseKey } from "@/utils/text";
import { itemSchema } from "@/validation/itemSchema";
import { buildJsonArguments, buildUpsertSql } from "./sqlFragments";

/** Values of `warranty_sort_key` that sort after every date. */
const LIFETIME_WARRANTY_KEY = "lifetime";
export const NO_WARRANTY_KEY = "none";

const STORED_FIELDS = Object.keys(itemSchema.shape);

/** Columns that are computed from the item on every write. */
const DERIVED_FIELDS = {
  searchText: buildSearchText,
  nameSortKey: (item) => getNaturalSortKey(item.name),
  purchaseSortKey: (item) => item.purchaseDate ?? "",
  warrantySortKey: (item) =>
    item.hasLifetimeWarranty ? LIFETIME_WARRANTY_KEY : (item.warrantyExpiry ?? NO_WARRANTY_KEY),
  brandKey: (item) => getCaseKey(item.brand ?? ""),
  serialKey: (item) => item.serial && getIdentifierKey(item.serial),
  barcodeKey: (item) => item.barcode && getBarcodeKey(item.barcode),
  locationKey: (item) => item.storageLocation && getCaseKey(item.storageLocation),
};
const DERIVATIONS = Object.values(DERIVED_FIELDS);

export const ITEM_JSON_ARGUMENTS = buildJsonArguments("items", STORED_FIELDS);

export const UPSERT_ITEM_SQL = buildUpsertSql("items", [
  ...STORED_FIELDS,
  ...Object.keys(DERIVED_FIELDS),
]);

/** Returns the parameters of UPSERT_ITEM_SQL for an item that satisfies `itemSchema`. */
export function toItemParameters(item) {
  return [
    ...STORED_FIELDS.map((field) => item[field]),
    ...DERIVATIONS.map((deriveValue) => deriveValue(item)),
  ];
}

/**
 * Runs `sql`, which selects one `json_object` as `item`. A driver converts every selected value
 * separately, which for an item's many columns costs more than the query does.
 */
export async function selectItemObjects(connection, sql, parameters) {
  const rows = await connection.getAllRows(sql, parameters);
  return rows.map((row) => {
    const item = JSON.parse(row.item);
    item.hasLifetimeWarranty = item.hasLifetimeWarranty === 1;
    return item;
  });
}
