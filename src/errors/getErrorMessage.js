import {
  DuplicateCategoryError,
  InvalidPdfError,
  isStorageFullError,
  PdfTooLargeError,
  UnsupportedSchemaVersionError,
} from "./appErrors";

/** Maps any thrown error to the `{ title, detail }` that the user reads. */
export function getErrorMessage(error) {
  if (isStorageFullError(error)) {
    return {
      title: "Not enough storage",
      detail: "Free up some space on this phone, then try again.",
    };
  }
  if (error instanceof DuplicateCategoryError) {
    return { title: "A category with this name exists", detail: "Choose another name." };
  }
  if (error instanceof InvalidPdfError) {
    return { title: "This file is not a PDF", detail: "To add a picture, use Camera or Library." };
  }
  if (error instanceof PdfTooLargeError) {
    return { title: "This PDF is too large", detail: "A PDF can be up to 20 MB." };
  }
  if (error instanceof UnsupportedSchemaVersionError) {
    return {
      title: "Update Nameplate",
      detail: "Your records were saved by a newer version of the app.",
    };
  }
  return { title: "Something went wrong", detail: "Please try again." };
}
