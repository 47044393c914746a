import { v4 as createUuid } from "uuid";
import { addCalendarDays, toCalendarDate } from "@/utils/calendarDate";
import { SAMPLE_CATEGORY_ICONS, SAMPLE_ITEMS } from "./sampleItems";

const BLANK_PDF = `%PDF-1.1
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj
trailer<</Root 1 0 R>>`;

/** Saves `samples` through the services. `createImage({ kind, picture, item })` returns a URI. */
export async function seedSampleCollection(services, createImage, samples = SAMPLE_ITEMS) {
  const { itemService, categoryService, attachmentFileService, storageService, clock } = services;
  const today = toCalendarDate(clock.getNow());
  const toDate = (dayOffset) => dayOffset && addCalendarDays(today, dayOffset);

  async function createAttachments({ picture, documentKinds = [], pdfName }, item) {
    const attachments = [];
    for (const kind of picture ? ["photo", ...documentKinds] : documentKinds) {
      const uri = await createImage({ kind, picture, item });
      attachments.push({ ...(await attachmentFileService.importImage(uri)), kind });
    }
    if (pdfName) {
      const uri = await storageService.createTextFile(pdfName, (writeText) => writeText(BLANK_PDF));
      attachments.push({
        ...(await attachmentFileService.importPdf({ uri, name: pdfName })),
        kind: "warranty",
      });
    }
    return attachments;
  }

  for (const sample of [...samples].reverse()) {
    const name = sample.category;
    const category =
      name &&
      (await categoryService.findOrCreateCategory({ name, icon: SAMPLE_CATEGORY_ICONS[name] }));
    const item = {
      currency: "USD",
      ...sample,
      id: createUuid(),
      categoryId: category?.id,
      purchaseDate: toDate(sample.purchaseDay),
      warrantyExpiry: toDate(sample.expiryDay),
    };
    await itemService.saveItem({ ...item, attachments: await createAttachments(sample, item) });
  }
}
