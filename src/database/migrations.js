/** The script at index N upgrades `user_version` N to N + 1. Never edit a released script. */
export const MIGRATIONS = [
  `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    icon TEXT,
    created_at TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    search_text TEXT NOT NULL
  );

  CREATE TABLE items (
    search_text TEXT NOT NULL,
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    brand TEXT,
    model TEXT,
    serial TEXT,
    barcode TEXT,
    category_id TEXT REFERENCES categories (id),
    purchase_date TEXT,
    purchase_place TEXT,
    price_minor INTEGER,
    currency TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    warranty_expiry TEXT,
    has_lifetime_warranty INTEGER NOT NULL,
    storage_location TEXT,
    ownership_status TEXT NOT NULL,
    ownership_status_date TEXT,
    lookup_source TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    name_sort_key TEXT NOT NULL,
    purchase_sort_key TEXT NOT NULL,
    warranty_sort_key TEXT NOT NULL,
    brand_key TEXT NOT NULL,
    serial_key TEXT,
    barcode_key TEXT,
    location_key TEXT,
    notes TEXT
  );

  CREATE INDEX owned_items_by_name ON items (name_sort_key, id)
    WHERE ownership_status = 'owned';
  CREATE INDEX owned_items_by_purchase ON items (purchase_sort_key, id)
    WHERE ownership_status = 'owned';
  CREATE INDEX owned_items_by_warranty ON items (warranty_sort_key, id)
    WHERE ownership_status = 'owned';
  CREATE INDEX owned_items_by_creation ON items (created_at, id)
    WHERE ownership_status = 'owned';
  CREATE INDEX owned_items_by_currency ON items (currency, price_minor, quantity)
    WHERE ownership_status = 'owned';
  CREATE INDEX items_by_category ON items (category_id, ownership_status);
  CREATE INDEX items_by_change ON items (updated_at, created_at);
  CREATE INDEX items_by_serial ON items (serial_key, brand_key) WHERE serial_key IS NOT NULL;
  CREATE INDEX items_by_barcode ON items (barcode_key) WHERE barcode_key IS NOT NULL;

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY NOT NULL,
    item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    file_path TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    mime_type TEXT NOT NULL,
    file_name TEXT,
    created_at TEXT NOT NULL,
    sort_order INTEGER NOT NULL
  );

  CREATE INDEX attachments_by_item ON attachments (item_id, sort_order);

  CREATE TABLE reminders (
    item_id TEXT PRIMARY KEY NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    notification_id TEXT NOT NULL,
    fire_at TEXT NOT NULL,
    body TEXT NOT NULL
  );
  `,
];
