/** An expected failure whose cause the app has identified. */
export class AppError extends Error {}

export class StorageFullError extends AppError {
  name = "StorageFullError";
}

export class JobCancelledError extends AppError {
  name = "JobCancelledError";
}

export class DuplicateCategoryError extends AppError {
  name = "DuplicateCategoryError";
}

export class InvalidPdfError extends AppError {
  name = "InvalidPdfError";
}

export class PdfTooLargeError extends AppError {
  name = "PdfTooLargeError";
}

export class MissingAttachmentError extends AppError {
  name = "MissingAttachmentError";
}

export class UnsupportedSchemaVersionError extends AppError {
  name = "UnsupportedSchemaVersionError";
}

// Neither SQLite on Android nor expo-file-system reports a usable error code for a full disk.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|No space left|isn.t enough space|out of space/i;

export function isStorageFullError(error) {
  return error instanceof StorageFullError || STORAGE_FULL_PATTERN.test(error?.message ?? "");
}
