import { UNCATEGORIZED_LABEL } from "@/constants/item";
import { getImageAttachments, isPdfAttachment } from "@/utils/attachments";
import { getNaturalSortKey } from "@/utils/searchText";
import { getCaseKey } from "@/utils/text";

const GROUPINGS = {
  location: { label: "Location", field: "storageLocation", emptyName: "No location" },
  category: { label: "Category", field: "categoryName", emptyName: UNCATEGORIZED_LABEL },
};

// Estimated kilobytes of HTML and page content. The budget bounds the memory that a part needs.
const PART_BUDGET_KB = 12_000;
const ITEM_KB = 24;
const PHOTO_KB = 40;
const DOCUMENT_KB = 300;

/** Returns the attachments that the report shows. A receipt never stands in as the photo. */
export function selectAttachments(attachments, { includesReceipts, includesLabels, listsPdfs }) {
  const images = getImageAttachments(attachments);
  return {
    photo: images.find(({ kind }) => kind === "photo"),
    documents: images.filter(
      ({ kind }) =>
        (kind === "receipt" && includesReceipts) || (kind === "label" && includesLabels),
    ),
    pdfNames: listsPdfs
      ? attachments.filter(isPdfAttachment).map(({ fileName }) => fileName ?? "PDF")
      : [],
  };
}

/** Reduces an item to what planning needs, so that a large report does not hold every record. */
export function toReportEntry(item, attachments, options) {
  const { field, emptyName } = GROUPINGS[options.groupBy];
  const { photo, documents } = selectAttachments(attachments, options);
  const groupKey = getCaseKey(item[field] ?? "");
  return {
    id: item.id,
    groupKey,
    groupName: groupKey ? item[field].trim() : emptyName,
    sortKey: [
      groupKey ? getNaturalSortKey(groupKey) : "\uffff",
      groupKey,
      getNaturalSortKey(item.name),
    ].join("\n"),
    currency: item.currency,
    valueMinor: item.priceMinor === null ? null : item.priceMinor * item.quantity,
    sizeKb: ITEM_KB + (photo ? PHOTO_KB : 0) + documents.length * DOCUMENT_KB,
  };
}

function createGroup(name) {
  return { name, itemCount: 0, totals: new Map() };
}

function addToGroup(group, { currency, valueMinor }) {
  group.itemCount += 1;
  if (valueMinor !== null)
    group.totals.set(currency, (group.totals.get(currency) ?? 0) + valueMinor);
}

function summarizeEntries(entries, groupBy) {
  const overall = createGroup("Total");
  const groupsByKey = new Map();
  for (const entry of entries) {
    if (!groupsByKey.has(entry.groupKey))
      groupsByKey.set(entry.groupKey, createGroup(entry.groupName));
    addToGroup(groupsByKey.get(entry.groupKey), entry);
    addToGroup(overall, entry);
  }
  return {
    overall,
    groups: [...groupsByKey.values()],
    groupLabel: GROUPINGS[groupBy].label,
    unpricedCount: entries.filter(({ valueMinor }) => valueMinor === null).length,
  };
}

function splitIntoParts(entries) {
  const parts = [];
  let usedKb = Infinity;
  entries.forEach(({ id, sizeKb }, index) => {
    if (usedKb + sizeKb > PART_BUDGET_KB) {
      parts.push({ firstItemNumber: index + 1, itemIds: [] });
      usedKb = 0;
    }
    parts.at(-1).itemIds.push(id);
    usedKb += sizeKb;
  });
  return parts;
}

/** Orders the entries by group and name, and returns their `summary` and `parts`. */
export function planReport(entries, { groupBy }) {
  const sortedEntries = [...entries].sort(
    (first, second) =>
      Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
  );
  return {
    summary: summarizeEntries(sortedEntries, groupBy),
    parts: splitIntoParts(sortedEntries),
  };
}
