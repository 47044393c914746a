import { PDF_MIME_TYPE } from "@/constants/files";

export function isPdfAttachment(attachment) {
  return attachment.mimeType === PDF_MIME_TYPE;
}

export function getFilePaths(attachments) {
  return attachments.map((attachment) => attachment.filePath);
}

export function getImageAttachments(attachments) {
  return attachments.filter((attachment) => !isPdfAttachment(attachment));
}

/** The photos, or every image when there is no photo. The first is the list's thumbnail. */
export function getCarouselAttachments(attachments) {
  const images = getImageAttachments(attachments);
  const photos = images.filter((image) => image.kind === "photo");
  return photos.length > 0 ? photos : images;
}

/** Whether moving `attachment` to the front would change the cover to it. */
export function canBecomeCover(attachments, attachment) {
  return getCarouselAttachments(attachments).indexOf(attachment) > 0;
}
