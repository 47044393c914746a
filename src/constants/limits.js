export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_CATEGORY_NAME_LENGTH = 50;
export const MAX_QUANTITY = 99_999;
export const MAX_PRICE_MINOR = 99_999_999_999_999;

export const MAX_ATTACHMENT_COUNT = 30;
export const MAX_IMAGE_DIMENSION = 2048;
export const JPEG_QUALITY = 0.8;
export const MAX_PDF_BYTES = 20 * 1024 * 1024;

export const EXPIRING_THRESHOLD_DAYS = 30;
export const ITEM_PAGE_SIZE = 50;
export const SEARCH_DEBOUNCE_MS = 250;
export const LOOKUP_TIMEOUT_MS = 8000;

// iOS retains at most 64 pending local notifications.
export const MAX_SCHEDULED_REMINDERS = 60;
export const REMINDER_HOUR = 9;

// Android overstates the available space, and SQLite needs room for its journal.
export const FREE_SPACE_MARGIN_BYTES = 20 * 1024 * 1024;
