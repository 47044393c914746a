import { AppError } from "./appErrors";

/** A file that the owner picked and the app refuses. `details` holds the values for `reason`. */
export class RefusedFileError extends AppError {
  constructor(reason, details = {}) {
    super(`File refused: reason=${reason}, details=${JSON.stringify(details)}`);
    this.reason = reason;
    this.details = details;
  }
}

export class InvalidBackupError extends RefusedFileError {
  name = "InvalidBackupError";
}

export class InvalidSpreadsheetError extends RefusedFileError {
  name = "InvalidSpreadsheetError";
}
