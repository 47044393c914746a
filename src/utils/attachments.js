import { PDF_MIME_TYPE } from "@/constants/files";

export function isPdfAttachment(attachment) {
  return attachment.mimeType === PDF_MIME_TYPE;
}

export function getImageAttachments(attachments) {
  return attachments.filter((attachment) => !isPdfAttachment(attachment));
}

/** The first photo, or else the first image of any kind. Mirrors the list's thumbnail query. */
export function getCoverAttachment(attachments) {
  const images = getImageAttachments(attachments);
  return images.find((image) => image.kind === "photo") ?? images[0] ?? null;
}
