import * as fc from "fast-check";
import { ATTACHMENT_KIND_LABELS, OWNERSHIP_STATUS_LABELS } from "@/constants/item";

const SPECIAL_FRAGMENTS = [
  '"',
  "\\",
  ",",
  ";",
  "\t",
  "\n",
  "'",
  "=",
  "-",
  "@",
  "<b>",
  "0",
  "é",
  "炊",
  "😀",
  "a",
  " ",
];

const textArbitrary = fc.string({
  unit: fc.constantFrom(...SPECIAL_FRAGMENTS),
  minLength: 1,
  maxLength: 10,
});
const instantArbitrary = fc.date({
  min: new Date("1990-01-01"),
  max: new Date("2040-01-01"),
  noInvalidDate: true,
});
const timestampArbitrary = instantArbitrary.map((date) => date.toISOString());
const dateArbitrary = timestampArbitrary.map((timestamp) => timestamp.slice(0, 10));

/** Few distinct ids, so that two collections overlap. */
const createIdArbitrary = (prefix) => fc.nat(5).map((number) => `${prefix}-${number}`);

export const itemArbitrary = fc.record({
  id: createIdArbitrary("item"),
  name: textArbitrary,
  brand: fc.option(textArbitrary),
  model: fc.option(textArbitrary),
  serial: fc.option(textArbitrary),
  barcode: fc.option(fc.stringMatching(/^\d{12,13}$/)),
  categoryId: fc.option(createIdArbitrary("category")),
  purchaseDate: fc.option(dateArbitrary),
  purchasePlace: fc.option(textArbitrary),
  priceMinor: fc.option(fc.nat()),
  currency: fc.constantFrom("USD", "EUR", "JPY"),
  quantity: fc.integer({ min: 1, max: 99_999 }),
  warrantyExpiry: fc.option(dateArbitrary),
  hasLifetimeWarranty: fc.boolean(),
  storageLocation: fc.option(textArbitrary),
  notes: fc.option(textArbitrary),
  ownershipStatus: fc.constantFrom(...Object.keys(OWNERSHIP_STATUS_LABELS)),
  ownershipStatusDate: fc.option(dateArbitrary),
  lookupSource: fc.constantFrom("none", "lookup"),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
});

const categoryArbitrary = fc.record({
  id: createIdArbitrary("category"),
  name: fc.oneof(textArbitrary, fc.constantFrom("Kitchen", "KITCHEN", "Uncategorized")),
  icon: fc.option(textArbitrary),
  createdAt: timestampArbitrary,
});

const attachmentArbitrary = fc.record({
  id: createIdArbitrary("attachment"),
  itemId: createIdArbitrary("item"),
  kind: fc.constantFrom(...Object.keys(ATTACHMENT_KIND_LABELS)),
  mimeType: fc.constantFrom("image/jpeg", "application/pdf"),
  fileName: fc.option(textArbitrary),
  width: fc.nat(2048),
  height: fc.nat(2048),
  createdAt: timestampArbitrary,
  sortOrder: fc.nat(3),
  dataBase64: fc.uint8Array({ minLength: 1 }).map((bytes) => Buffer.from(bytes).toString("base64")),
});

export function createRecordsArbitrary(recordArbitrary) {
  return fc.uniqueArray(recordArbitrary, { selector: ({ id }) => id, maxLength: 5 });
}

export const backupSectionsArbitrary = fc
  .record({
    categories: createRecordsArbitrary(categoryArbitrary),
    items: createRecordsArbitrary(itemArbitrary),
    attachments: createRecordsArbitrary(attachmentArbitrary),
  })
  .map((sections) => ({
    ...sections,
    attachments: sections.attachments.filter(({ itemId }) =>
      sections.items.some(({ id }) => id === itemId),
    ),
  }));
