import { PDF_MIME_TYPE } from "@/constants/files";
import { A4_PAGE, LETTER_PAGE, LETTER_REGIONS } from "@/constants/report";
import * as attachmentRepository from "@/repositories/attachmentRepository";
import * as itemListRepository from "@/repositories/itemListRepository";
import * as itemRepository from "@/repositories/itemRepository";
import { toCalendarDate } from "@/utils/calendarDate";
import { createFormatters } from "@/utils/formatters";
import { createCheckpoint, processInBatches } from "@/utils/jobControl";
import { planReport, selectAttachments, toReportEntry } from "./planReport";
import { renderReport } from "./renderReport";

const PHOTO_JPEG = { maxDimension: 480, quality: 0.7 };
const DOCUMENT_JPEG = { maxDimension: 1400, quality: 0.6 };

async function loadItemsWithAttachments(connection, itemIds) {
  const items = await itemListRepository.listItemsByIds(connection, itemIds);
  const attachmentsByItemId = new Map(items.map(({ id }) => [id, []]));
  for (const attachment of await attachmentRepository.listAttachmentsByItemIds(
    connection,
    itemIds,
  )) {
    attachmentsByItemId.get(attachment.itemId).push(attachment);
  }
  return items.map((item) => ({ item, attachments: attachmentsByItemId.get(item.id) }));
}

export function createReportService(dependencies) {
  const { database, fileSystem, imageProcessor, printing, sharing, clock, locale } = dependencies;
  const { storageService } = dependencies;

  const loadItems = (itemIds) =>
    database.runRead((connection) => loadItemsWithAttachments(connection, itemIds));

  /** iOS cannot load local files into printed HTML, so images are inlined. */
  async function encodeImage({ filePath }, jpegOptions) {
    const sourceUri = fileSystem.getDocumentUri(filePath);
    // A missing or damaged image must not block a claim, so the report notes it. A full disk does.
    const jpeg = await imageProcessor
      .createJpeg(sourceUri, jpegOptions)
      .catch(() => storageService.assertFreeSpace(0));
    return (
      jpeg && fileSystem.readBase64(jpeg.uri).finally(() => storageService.discardFile(jpeg.uri))
    );
  }

  async function loadItemContent({ item, attachments }, options) {
    const { photo, documents, pdfNames } = selectAttachments(attachments, options);
    const photoBase64 = photo && (await encodeImage(photo, PHOTO_JPEG));
    const encodedDocuments = [];
    for (const document of documents) {
      const base64 = await encodeImage(document, DOCUMENT_JPEG);
      if (base64) encodedDocuments.push({ kind: document.kind, base64 });
    }
    const missingImageCount =
      documents.length - encodedDocuments.length + (photo && !photoBase64 ? 1 : 0);
    return { item, photoBase64, documents: encodedDocuments, pdfNames, missingImageCount };
  }

  async function loadPlan(itemIds, options, passCheckpoint) {
    const entries = [];
    await processInBatches(
      itemIds,
      { label: "Adding up totals…", passCheckpoint },
      async (batchIds) => {
        for (const { item, attachments } of await loadItems(batchIds)) {
          entries.push(toReportEntry(item, attachments, options));
        }
      },
    );
    return planReport(entries, options);
  }

  async function createPart({ summary, parts }, partIndex, context) {
    const { options, passCheckpoint, page, today } = context;
    const { firstItemNumber, itemIds } = parts[partIndex];
    const itemCount = summary.overall.itemCount;
    const itemContents = [];
    for (const [index, record] of (await loadItems(itemIds)).entries()) {
      const itemNumber = firstItemNumber + index;
      await passCheckpoint({
        label: `Item ${itemNumber} of ${itemCount}…`,
        fraction: itemNumber / itemCount,
      });
      itemContents.push({ ...(await loadItemContent(record, options)), itemNumber });
    }

    const partLabel = parts.length > 1 ? `Part ${partIndex + 1} of ${parts.length}` : null;
    const partSummary = options.hasSummary && partIndex === 0 ? summary : null;
    const html = renderReport(
      { title: options.title, partLabel, summary: partSummary, itemContents },
      context,
    );
    const fileName = `${[options.title, today, partLabel].filter(Boolean).join(" ")}.pdf`;
    const uri = await storageService.moveToTemporaryFile(
      await printing.printToPdf({ html, page }),
      fileName,
    );
    return {
      uri,
      fileName,
      partLabel,
      firstItemNumber,
      lastItemNumber: firstItemNumber + itemIds.length - 1,
    };
  }

  /** Reports `selectedIds`, or every owned item when they are omitted. Returns the PDF parts. */
  async function createReport({ selectedIds, options }, job) {
    const today = toCalendarDate(clock.getNow());
    const context = {
      options,
      today,
      passCheckpoint: createCheckpoint(job),
      page: LETTER_REGIONS.includes(locale.regionCode) ? LETTER_PAGE : A4_PAGE,
      ...createFormatters(locale.languageTag),
    };
    const itemIds = selectedIds ?? (await database.runRead(itemRepository.listOwnedItemIds));
    const plan = await loadPlan(itemIds, options, context.passCheckpoint);

    const createdParts = [];
    try {
      for (const partIndex of plan.parts.keys()) {
        await storageService.assertFreeSpace(0);
        createdParts.push(await createPart(plan, partIndex, context));
        await context.passCheckpoint();
      }
      return createdParts;
    } catch (error) {
      for (const { uri } of createdParts) await storageService.discardFile(uri);
      throw error;
    }
  }

  function sharePart({ uri }) {
    return sharing.shareFile(uri, PDF_MIME_TYPE);
  }

  return { createReport, sharePart };
}
