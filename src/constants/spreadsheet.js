export const CSV_MIME_TYPE = "text/csv";
export const MAX_SPREADSHEET_BYTES = 50 * 1024 * 1024;
export const MAX_SPREADSHEET_ROWS = 100_000;
export const MAX_SPREADSHEET_COLUMNS = 500;

/**
 * The fields that a column can feed. `label` is also the header in an export. `synonyms` are other
 * headers, best first, compared without case, accents, spacing, punctuation or an "HB." prefix.
 * Fields claim columns in this order. With `joinsColumns`, a field takes every such column.
 */
export const SPREADSHEET_FIELDS = {
  name: {
    label: "Name",
    synonyms:
      "item name, product name, asset name, entry name, item, product, title, item description, description of item, description, bezeichnung, artikel, nom, nombre",
  },
  brand: {
    label: "Brand",
    synonyms:
      "manufacturer, make, brand or manufacturer, brand name, marke, hersteller, marque, marca",
  },
  model: { label: "Model number", synonyms: "model no, model, model name, modell, modele, modelo" },
  serial: {
    label: "Serial number",
    synonyms:
      "serial, serial no, serial numbers, item serial number, s/n, seriennummer, numero de serie",
  },
  barcode: { label: "Barcode", synonyms: "upc, ean, gtin, upc/ean, barcode/qr1-data" },
  category: { label: "Category", synonyms: "kategorie, categorie, categoria, item type, type" },
  purchaseDate: {
    label: "Purchase date",
    synonyms:
      "date purchased, date of purchase, purchased, purchased on, purchase time, bought, bought on, date bought, date acquired, kaufdatum, date d'achat, date",
  },
  purchasePlace: {
    label: "Purchased at",
    synonyms:
      "purchase place, place of purchase, purchase from, purchased from, where purchased, bought at, bought from, store, shop, vendor, supplier, retailer, seller, handler",
  },
  price: {
    label: "Price",
    synonyms:
      "purchase price, unit price, price each, price paid, purchase cost, unit cost, cost, original cost, preis, kaufpreis, prix, precio, amount, value",
  },
  currency: { label: "Currency", synonyms: "currency code, wahrung, devise" },
  quantity: { label: "Quantity", synonyms: "qty, count, anzahl, menge, quantite, cantidad" },
  warrantyExpiry: {
    label: "Warranty expiry",
    synonyms:
      "warranty expires, warranty expiry date, warranty expiration, warranty expiration date, warranty end, warranty end date, warranty ends, warranty until, expiration date, expiry date, expiry, expires, garantie bis",
  },
  warrantyLength: {
    label: "Warranty length",
    synonyms: "warranty, warranty months, warranty years, warranty period, garantie",
  },
  hasLifetimeWarranty: { label: "Lifetime warranty", synonyms: "is lifetime" },
  storageLocation: {
    label: "Location",
    synonyms:
      "storage location, room, stored in, primary folder, subfolder-level1, subfolder-level2, subfolder-level3, subfolder-level4, standort, raum, emplacement",
    joinsColumns: true,
  },
  notes: {
    label: "Notes",
    synonyms: "note, comments, comment, remarks, description, item description, notizen, bemerkung",
    joinsColumns: true,
  },
  tags: { label: "Tags", synonyms: "labels" },
  ownershipStatus: { label: "Ownership status", synonyms: "" },
  ownershipStatusDate: { label: "Status date", synonyms: "sold date, sold time, date sold" },
  lookupSource: { label: "Lookup source", synonyms: "" },
  createdAt: { label: "Record created", synonyms: "" },
  updatedAt: { label: "Record updated", synonyms: "" },
  id: { label: "Id", synonyms: "" },
};
