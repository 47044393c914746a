const {
  BINARY_FILE,
  buildBackup,
  SPREADSHEET,
  UNKNOWN_HEADER_SPREADSHEET,
} = require("./sampleFiles");

const CAMERA = /^Mirrorless camera/;
const LONG_ITEM = /^Professional sliding/;

const fillField = (label, text) => (app) => app.fillField(label, text);
const waitForText = (text) => (app) => app.waitForText(text);
const scrollToText = (text) => (app) => app.scrollToText(text);
const pickFile = (controlName, file) => (app) => app.pickFile(controlName, file);

const SELECT_TWO = ["List menu", /^Select,/, CAMERA, /^Headphones/];
const LOOK_UP = ["Add", fillField("Barcode", "4548736132580"), "Look up"];
const RESTORE = ["Settings", pickFile("Restore from backup", buildBackup(12))];
const IMPORT = ["Settings", pickFile("Import spreadsheet", SPREADSHEET)];

/**
 * Every screen and state, as a scenario followed by steps. A step is the name of a control to tap,
 * or a function of the app driver.
 */
const SCREEN_STATES = {
  list: ["sample"],
  "list-empty": ["empty"],
  "list-loading": ["loading"],
  "list-error": ["read-error", waitForText("Something went wrong")],
  "list-long-text": ["long-text"],
  "list-large": ["large", waitForText("Purchase value")],
  "list-backup-prompt": ["backup-overdue", waitForText("not in any backup")],
  "list-search": ["sample", fillField("Search items", "garage"), waitForText("Location: Garage")],
  "list-no-results": ["sample", fillField("Search items", "zzz"), waitForText("No matching items")],
  "list-filtered": ["sample", "Filters", "Sold", "Electronics", "Apply"],
  "list-filters": ["sample", "Filters", "Expiring", "Electronics", "Photo"],
  "list-location": ["sample", "Filters", "Storage location"],
  "list-sort": ["sample", "Sort"],
  "list-selection": ["sample", ...SELECT_TWO],
  "list-selection-actions": ["sample", ...SELECT_TWO, "Actions"],
  detail: ["sample", CAMERA],
  "detail-end": ["sample", CAMERA, scrollToText("Attachments")],
  "detail-no-photo": ["sample", /^Cordless drill/],
  "detail-long-text": ["long-text", LONG_ITEM, scrollToText("Identifiers")],
  "detail-sold": ["sample", fillField("Search items", "old phone"), /^Old phone/],
  "detail-missing-image": ["missing-images", CAMERA],
  "detail-notifications-off": ["permissions-denied", /^Cordless drill/],
  "detail-menu": ["sample", CAMERA, "Item menu"],
  "detail-status": ["sample", CAMERA, "Item menu", "Change status", "Lost or stolen"],
  "detail-delete": ["sample", CAMERA, "Delete"],
  "detail-pdf": ["sample", /^Living room TV/, /Extended warranty\.pdf/],
  "read-out": ["sample", CAMERA, /^Read out serial/],
  "read-out-long-text": ["long-text", LONG_ITEM, /^Read out serial/],
  viewer: ["sample", CAMERA, "Attachment 2, Receipt"],
  form: ["sample", "Add"],
  "form-edit": ["sample", CAMERA, "Edit"],
  "form-end": [
    "sample",
    "Add",
    "Today",
    "2 years",
    fillField("Storage location", ""),
    scrollToText("Purchase"),
  ],
  "form-long-text": ["long-text", LONG_ITEM, "Edit"],
  "form-errors": [
    "sample",
    "Add",
    fillField("Barcode", "12345"),
    fillField("Price", "1.299"),
    "Save",
  ],
  "form-lookup": ["sample", ...LOOK_UP, waitForText("Product details filled in")],
  "form-offline": ["offline", ...LOOK_UP, waitForText("Lookup unavailable offline")],
  "form-category": ["empty", "Add manually", "Category"],
  "form-currency": ["sample", "Add", "Currency, USD"],
  "form-date": ["sample", "Add", "Purchase date"],
  "form-attachment-kind": ["sample", "Add", "Camera", waitForText("What does this show?")],
  "form-attachment-actions": ["sample", CAMERA, "Edit", "Attachment 2, Receipt"],
  "form-library-denied": ["permissions-denied", "Add", "Library"],
  "form-discard": ["sample", "Add", fillField("Name", "Kettle"), "Cancel"],
  "form-duplicate": [
    "sample",
    "Add",
    fillField("Name", "Camera"),
    fillField("Brand", "Fujifilm"),
    fillField("Serial number", "2D01B4471"),
    "Save",
  ],
  "form-storage-full": ["storage-full", "Add", fillField("Name", "Kettle"), "Save"],
  scanner: ["sample", "Scan barcode"],
  "scanner-lookup": ["sample", "Scan barcode", "Slow lookup"],
  "scanner-serial": ["sample", "Add", "Scan serial number", "Label with 3 codes"],
  "scanner-no-match": ["sample", "Scan to find", "Unknown product"],
  "scanner-unasked": ["permissions-unasked", "Scan barcode"],
  "scanner-denied": ["permissions-denied", "Scan barcode"],
  "scanner-no-camera": ["no-camera", "Scan barcode"],
  categories: ["sample", "Categories"],
  "categories-empty": ["empty", "Categories"],
  "categories-long-text": ["long-text", "Categories"],
  "categories-editor": ["sample", "Categories", "New category"],
  "categories-delete": ["sample", "Categories", "More for Kitchen", "Delete"],
  settings: ["sample", "Settings"],
  "settings-notifications-off": ["permissions-denied", "Settings"],
  "settings-reminder": ["sample", "Settings", /^Warranty reminder/],
  privacy: ["sample", "Settings", /^Privacy/],
  "backup-summary": [
    "sample",
    "Settings",
    "Create backup",
    waitForText("Did you save the backup?"),
  ],
  restore: ["sample", ...RESTORE, waitForText("Backup from")],
  "restore-complete": ["sample", ...RESTORE, "Merge", waitForText("Restore complete")],
  "restore-invalid": ["sample", "Settings", pickFile("Restore from backup", BINARY_FILE)],
  "restore-progress": [
    "empty",
    pickFile("Restore from backup", buildBackup(60_000)),
    "Merge",
    waitForText("Restoring items"),
  ],
  import: ["sample", ...IMPORT, waitForText("First items")],
  "import-columns": ["sample", ...IMPORT, "Day first", scrollToText("Columns")],
  "import-unknown-headers": ["empty", pickFile("Import spreadsheet", UNKNOWN_HEADER_SPREADSHEET)],
  "import-complete": ["sample", ...IMPORT, "Day first", "Import 3 items"],
  "import-invalid": ["sample", "Settings", pickFile("Import spreadsheet", BINARY_FILE)],
  report: ["sample", "Settings", "Insurance report"],
  "report-buyer": ["sample", CAMERA, "Item menu", "Buyer's sheet"],
  "report-parts": [
    "large",
    "Settings",
    "Insurance report",
    "Create PDF",
    waitForText("Your PDF is ready"),
  ],
  "database-error": ["database-error"],
};

const ANIMATION_DELAY_MS = 600;

async function openScreenState(app, stateName) {
  const [scenarioName, ...steps] = SCREEN_STATES[stateName];
  await app.openScenario(scenarioName);
  for (const step of steps) await (typeof step === "function" ? step(app) : app.tapControls(step));
  await app.page.waitForTimeout(ANIMATION_DELAY_MS);
}

module.exports = { SCREEN_STATES, openScreenState, ANIMATION_DELAY_MS };
