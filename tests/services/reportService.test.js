import {
  A4_PAGE,
  BUYER_SHEET_OPTIONS,
  INSURANCE_REPORT_OPTIONS,
  LETTER_PAGE,
} from "@/constants/report";
import { buildItemRecord, restoreBackup } from "../support/backupFiles";
import { createTestServices } from "../support/createTestServices";

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function createReportHtml({ selectedIds, options = INSURANCE_REPORT_OPTIONS } = {}) {
  const parts = await services.reportService.createReport({ selectedIds, options });
  return parts.map(({ uri }) => Buffer.from(services.fileSystem.readFile(uri)).toString());
}

const toText = (html) =>
  html
    .replace(/<style>.*<\/style>/s, "")
    .replace(/<[^>]*>/g, " ")
    .replace(/\s+/g, " ");
const countImages = (html) => html.split("<img ").length - 1;

function restoreItems(itemCount) {
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildItemRecord({ id: `item-${index}`, priceMinor: 100 }),
  );
  return restoreBackup(services, { items });
}

test("totals each location per currency, times the quantity", async () => {
  await services.addItem({ storageLocation: "Garage", priceMinor: 450, quantity: 10 });
  await services.addItem({
    storageLocation: "garage",
    priceMinor: 1000,
    currency: "EUR",
    name: "Saw",
  });
  await services.addItem({ priceMinor: 1999 });
  await services.addItem({ priceMinor: 5000, ownershipStatus: "sold" });

  const [html] = await createReportHtml();

  expect(toText(html)).toContain(
    "Garage 2 $45.00 €10.00 No location 1 $19.99 Total 3 $64.99 €10.00",
  );
});

test("totals by category when asked", async () => {
  const { id: categoryId } = await services.categoryService.saveCategory({ name: "Tools" });
  await services.addItem({ categoryId, priceMinor: 100 });

  const [html] = await createReportHtml({
    options: { ...INSURANCE_REPORT_OPTIONS, groupBy: "category" },
  });

  expect(toText(html)).toContain("Tools 1 $1.00");
});

test("a selected stolen item is marked and counted", async () => {
  const { id } = await services.addItem({
    priceMinor: 100,
    ownershipStatus: "lost",
    ownershipStatusDate: "2027-01-05",
  });

  const [html] = await createReportHtml({ selectedIds: [id] });

  expect(toText(html)).toMatch(/Total 1 \$1\.00.*Lost or stolen on Jan 5, 2027/);
});

test("users' text stays text in every field", async () => {
  const text = '<b class="x">&</b>';
  const { id: categoryId } = await services.categoryService.saveCategory({ name: text });
  const pdf = {
    ...(await services.createAttachment("receipt")),
    mimeType: "application/pdf",
    fileName: text,
  };
  const fields = ["name", "brand", "model", "serial", "purchasePlace", "storageLocation", "notes"];
  await services.addItem({
    ...Object.fromEntries(fields.map((field) => [field, text])),
    categoryId,
    attachments: [pdf],
  });

  const [html] = await createReportHtml();

  expect(html).not.toContain("<b ");
  expect(html.split("&lt;b class=&quot;x&quot;&gt;&amp;&lt;/b&gt;")).toHaveLength(11);
});

test("shows the cover, receipts and labels downscaled, and notes a missing image", async () => {
  const { attachments } = await services.addItem({
    attachmentKinds: ["photo", "photo", "receipt", "label", "packaging", "receipt"],
  });
  await services.attachmentFileService.deleteFiles([attachments[5].filePath]);
  const createJpeg = jest.spyOn(services.imageProcessor, "createJpeg");

  const [html] = await createReportHtml();

  expect(countImages(html)).toBe(3);
  expect(toText(html)).toContain("Missing images 1");
  expect(createJpeg.mock.calls.map(([, { maxDimension }]) => maxDimension)).toEqual([
    480, 1400, 1400, 1400,
  ]);
});

test("the buyer's sheet has no price, location, notes or receipt, even as its picture", async () => {
  await services.addItem({
    serial: "SN-1",
    priceMinor: 1999,
    storageLocation: "Attic",
    notes: "Secret",
    attachmentKinds: ["receipt"],
  });

  const [html] = await createReportHtml({ options: BUYER_SHEET_OPTIONS });

  expect(toText(html)).toContain("SN-1");
  expect(toText(html)).not.toMatch(/19\.99|Attic|Secret/);
  expect(countImages(html)).toBe(0);
});

test("a large report is split into parts that hold every item once, with one summary", async () => {
  await restoreItems(1100);

  const texts = (await createReportHtml()).map(toText);

  const itemNumbers = texts.flatMap((text) => text.match(/\d+(?=\. Drill)/g).map(Number));
  expect(itemNumbers).toEqual(Array.from({ length: 1100 }, (_, index) => index + 1));
  expect(texts.map((text) => text.includes("$1,100.00"))).toEqual([true, false, false]);
});

test("cancelling removes the parts that were finished", async () => {
  await restoreItems(1100);
  const controller = new AbortController();
  const { printToPdf } = services.printing;
  services.printing.printToPdf = (request) => printToPdf(request).finally(() => controller.abort());

  const report = services.reportService.createReport(
    { options: INSURANCE_REPORT_OPTIONS },
    { signal: controller.signal },
  );

  await expect(report).rejects.toMatchObject({ name: "JobCancelledError" });
  expect(services.fileSystem.files.size).toBe(0);
});

test.each([
  ["US", LETTER_PAGE],
  ["DE", A4_PAGE],
])("region %s gets its paper size", async (regionCode, page) => {
  services = await createTestServices({ locale: { languageTag: "en", regionCode } });
  await services.addItem();
  const printToPdf = jest.spyOn(services.printing, "printToPdf");

  await createReportHtml();

  expect(printToPdf).toHaveBeenCalledWith(expect.objectContaining({ page }));
});
