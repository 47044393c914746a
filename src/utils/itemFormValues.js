// Form values are an item's fields as the inputs hold them: "" for empty text, `price` and
// `quantity` as typed, and `warrantyYears` for the chosen warranty length, which is not stored.
import { formatPriceDigits } from "./money";

const SERIES_FIELDS = [
  "categoryId",
  "storageLocation",
  "purchasePlace",
  "purchaseDate",
  "currency",
];

export function toFormValues(item, decimalSeparator) {
  const priceMinor = item.priceMinor ?? null;
  return {
    id: item.id,
    name: item.name ?? "",
    brand: item.brand ?? "",
    model: item.model ?? "",
    serial: item.serial ?? "",
    barcode: item.barcode ?? "",
    categoryId: item.categoryId ?? null,
    purchaseDate: item.purchaseDate ?? null,
    purchasePlace: item.purchasePlace ?? "",
    price: priceMinor === null ? "" : formatPriceDigits(priceMinor, decimalSeparator),
    currency: item.currency,
    quantity: String(item.quantity ?? 1),
    warrantyExpiry: item.warrantyExpiry ?? null,
    warrantyYears: null,
    hasLifetimeWarranty: item.hasLifetimeWarranty ?? false,
    storageLocation: item.storageLocation ?? "",
    notes: item.notes ?? "",
    ownershipStatus: item.ownershipStatus ?? "owned",
    ownershipStatusDate: item.ownershipStatusDate ?? null,
    lookupSource: item.lookupSource ?? "none",
    attachments: item.attachments ?? [],
  };
}

/** The fields that "Save and add another" carries over to the next item. */
export function getSeriesFields(item) {
  return Object.fromEntries(SERIES_FIELDS.map((field) => [field, item[field]]));
}

/** The fields that "Duplicate" copies. The copy is a newly owned item. */
export function getDuplicateFields(item, attachments) {
  return { ...item, serial: null, ownershipStatus: null, ownershipStatusDate: null, attachments };
}
