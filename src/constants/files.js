/** Relative to the documents directory. */
export const ATTACHMENT_DIRECTORY = "attachments";

export const JPEG_MIME_TYPE = "image/jpeg";
export const PDF_MIME_TYPE = "application/pdf";
