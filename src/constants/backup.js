export const BACKUP_FORMAT = "serial-records";
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = "application/json";

/** In UTF-16 code units, which for base64 are bytes. */
export const MAX_RECORD_LENGTH = 64 * 1024 * 1024;
export const MAX_NESTING_DEPTH = 32;

export const BACKUP_PROMPT_DAYS = 30;
