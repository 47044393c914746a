import {
  DuplicateCategoryError,
  InvalidPdfError,
  isStorageFullError,
  MissingAttachmentError,
  PdfTooLargeError,
  UnsupportedSchemaVersionError,
} from "./appErrors";
import { InvalidBackupError, InvalidSpreadsheetError } from "./fileErrors";

const BACKUP_REASONS = {
  empty: () => "The file is empty.",
  truncated: () => "The file ends too early. It may not have been copied completely.",
  malformed: () => "The file is damaged, or is not a JSON file.",
  notUtf8: () => "The file is not UTF-8 text. Choose the .json file that Nameplate created.",
  otherFormat: () => "The file is not a Nameplate backup. Choose a file named items-backup….json.",
  newerVersion: () => "A newer version of the app wrote it. Update Nameplate, then try again.",
  invalidSection: ({ section }) => `Its "${section}" entry is missing, repeated or damaged.`,
  invalidRecord: ({ section, position, field }) =>
    `Entry ${position} of its ${section} has a missing or wrong "${field}".`,
  invalidBase64: ({ position }) => `The data of attachment ${position} is damaged.`,
  repeatedId: ({ section, position }) =>
    `Entry ${position} of its ${section} has the same id as an earlier one.`,
  missingItem: ({ position }) =>
    `Attachment ${position} belongs to an item that is not in the file.`,
  recordTooLarge: () => "One of its entries is larger than 64 MB.",
  nestingTooDeep: () => "Its data is nested more than 32 levels deep.",
};

const SPREADSHEET_REASONS = {
  empty: () => "The file has no rows.",
  notUtf8: () =>
    'Nameplate reads CSV files saved as UTF-8. In Excel, choose Save As and the type "CSV UTF-8". In Numbers or Google Sheets, export as CSV.',
  fileTooLarge: () => "The file is larger than 50 MB. Split it into smaller files.",
  tooManyRows: () => "The file has more than 100,000 rows. Split it into smaller files.",
  tooManyColumns: () => "The file has more than 500 columns. Check that it is a CSV file.",
  unclosedQuote: ({ rowNumber }) =>
    `Row ${rowNumber} has a quotation mark that is not closed. Fix it, or save the file again from a spreadsheet app.`,
  noNameColumn: () => 'No column holds the item names. Add a header such as "Name" above them.',
};

const FIXED_MESSAGES = new Map([
  [
    DuplicateCategoryError,
    { title: "A category with this name exists", detail: "Choose another name." },
  ],
  [
    InvalidPdfError,
    { title: "This file is not a PDF", detail: "To add a picture, use Camera or Library." },
  ],
  [PdfTooLargeError, { title: "This PDF is too large", detail: "A PDF can be up to 20 MB." }],
  [
    MissingAttachmentError,
    {
      title: "This file is missing",
      detail: "It is no longer on this phone. A backup may still hold it.",
    },
  ],
  [
    UnsupportedSchemaVersionError,
    {
      title: "Update Nameplate",
      detail: "A newer version of the app saved them, so update Nameplate.",
    },
  ],
]);

/** Maps any thrown error to the `{ title, detail }` that the user reads. */
export function getErrorMessage(error) {
  if (error instanceof InvalidBackupError) {
    return { title: "Not a valid backup", detail: BACKUP_REASONS[error.reason](error.details) };
  }
  if (error instanceof InvalidSpreadsheetError) {
    return {
      title: "Can't import this file",
      detail: SPREADSHEET_REASONS[error.reason](error.details),
    };
  }
  if (isStorageFullError(error)) {
    return {
      title: "Not enough storage",
      detail: "Free up some space on this phone, then try again.",
    };
  }
  return (
    FIXED_MESSAGES.get(error?.constructor) ?? {
      title: "Something went wrong",
      detail: "Please try again.",
    }
  );
}
