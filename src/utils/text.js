import { OWNERSHIP_STATUS_LABELS } from "@/constants/item";

/** Key for comparing text regardless of case and spacing. Accents stay significant. */
export function getCaseKey(text) {
  return text.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatRecordCounts(itemCount, attachmentCount) {
  const itemText = formatCount(itemCount, "item");
  return attachmentCount > 0
    ? `${itemText} and ${formatCount(attachmentCount, "attachment")}`
    : itemText;
}

export function formatBrandAndModel({ brand, model }) {
  return [brand, model].filter(Boolean).join(" · ");
}

export function formatOwnershipStatus({ ownershipStatus, ownershipStatusDate }, formatDate) {
  const label = OWNERSHIP_STATUS_LABELS[ownershipStatus];
  return ownershipStatusDate ? `${label} on ${formatDate(ownershipStatusDate)}` : label;
}
