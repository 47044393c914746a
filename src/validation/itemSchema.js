import { z } from "zod";
import { OWNERSHIP_STATUS_LABELS } from "@/constants/item";
import { MAX_ITEM_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_QUANTITY } from "@/constants/limits";
import { hasBarcodeLength, removeBarcodeSeparators } from "@/utils/barcode";
import {
  calendarDateSchema,
  currencySchema,
  idSchema,
  makeOptional,
  textSchema,
  timestampSchema,
} from "./commonSchemas";

const BARCODE_MESSAGE = "A barcode has 8, 12 or 13 digits";
const QUANTITY_MESSAGE = "Enter a whole number from 1 to 99,999";

/** What the database may hold. Restore validates against this and no stricter rule. */
export const itemSchema = z.object({
  id: idSchema,
  name: textSchema
    .min(1, "Enter a name")
    .max(MAX_ITEM_NAME_LENGTH, `Use at most ${MAX_ITEM_NAME_LENGTH} characters`),
  brand: makeOptional(textSchema),
  model: makeOptional(textSchema),
  serial: makeOptional(textSchema),
  barcode: makeOptional(z.string().regex(/^\d+$/, BARCODE_MESSAGE)),
  categoryId: makeOptional(idSchema),
  purchaseDate: makeOptional(calendarDateSchema),
  purchasePlace: makeOptional(textSchema),
  priceMinor: makeOptional(z.int().min(0)),
  currency: currencySchema,
  quantity: makeOptional(
    z.int(QUANTITY_MESSAGE).min(1, QUANTITY_MESSAGE).max(MAX_QUANTITY, QUANTITY_MESSAGE),
    1,
  ),
  warrantyExpiry: makeOptional(calendarDateSchema),
  hasLifetimeWarranty: makeOptional(z.boolean(), false),
  storageLocation: makeOptional(textSchema),
  notes: makeOptional(textSchema.max(MAX_NOTES_LENGTH, "Use at most 4,000 characters")),
  ownershipStatus: makeOptional(z.enum(Object.keys(OWNERSHIP_STATUS_LABELS)), "owned"),
  ownershipStatusDate: makeOptional(calendarDateSchema),
  lookupSource: makeOptional(z.enum(["none", "lookup"]), "none"),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

function trimBefore(schema) {
  return z.preprocess((value) => (typeof value === "string" ? value.trim() : value), schema);
}

const { shape } = itemSchema;

/** The fields of an item that a person enters, in the form or in a spreadsheet. */
export const itemEntryFields = {
  ...itemSchema.omit({ createdAt: true, updatedAt: true }).shape,
  name: trimBefore(shape.name),
  brand: trimBefore(shape.brand),
  model: trimBefore(shape.model),
  serial: trimBefore(shape.serial),
  purchasePlace: trimBefore(shape.purchasePlace),
  storageLocation: trimBefore(shape.storageLocation),
  notes: trimBefore(shape.notes),
  barcode: z.preprocess(
    (value) => value && removeBarcodeSeparators(value),
    shape.barcode.refine((barcode) => !barcode || hasBarcodeLength(barcode), BARCODE_MESSAGE),
  ),
};

export const warrantyOrderCheck = z.refine(
  ({ purchaseDate, warrantyExpiry }) =>
    !purchaseDate || !warrantyExpiry || warrantyExpiry >= purchaseDate,
  { path: ["warrantyExpiry"], error: "The warranty can't end before the purchase date" },
);

export const itemEntrySchema = z.object(itemEntryFields).check(warrantyOrderCheck);
