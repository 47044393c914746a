import { startServices } from "@/services/startServices";
import { buildItem, createTestServices } from "../support/createTestServices";

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe("findSerialDuplicate", () => {
  test.each([
    [{ serial: "SN-4471", brand: "Acme" }, { serial: "sn-4471 ", brand: "ACME" }, true],
    [{ serial: "SN-4471" }, { serial: "SN-4471" }, true],
    [{ serial: "SN-4471", brand: "Acme" }, { serial: "SN-4471", brand: "Other" }, false],
    [{ brand: "Acme" }, { brand: "Acme" }, false],
  ])("with %j stored, %j is a duplicate: %j", async (storedFields, fields, isDuplicate) => {
    await services.addItem(storedFields);

    expect((await services.itemService.findSerialDuplicate(buildItem(fields))) !== null).toBe(
      isDuplicate,
    );
  });

  test("never matches the item itself", async () => {
    const item = await services.addItem({ serial: "SN-4471" });

    expect(await services.itemService.findSerialDuplicate(item)).toBeNull();
  });
});

test("locations that differ in case or spacing are listed once", async () => {
  for (const storageLocation of ["Garage", "garage ", "Garage"])
    await services.addItem({ storageLocation });

  expect(await services.itemService.listFieldValues("storageLocation")).toEqual(["Garage"]);
});

describe("updatedAt", () => {
  test.each([
    ["a save", ({ itemService }, item) => itemService.saveItem(item)],
    [
      "a bulk change",
      ({ itemService }, item) =>
        itemService.updateItemsByIds([item.id], { storageLocation: "Attic" }),
    ],
    [
      "deleting an attachment",
      ({ itemService }, item) => itemService.deleteAttachment(item.attachments[0]),
    ],
    [
      "deleting its category",
      ({ categoryService }, item) => categoryService.deleteCategoryById(item.categoryId),
    ],
  ])("advances on %s, even when the clock is behind", async (_name, changeItem) => {
    const { id: categoryId } = await services.categoryService.saveCategory({ name: "Tools" });
    const item = await services.addItem({ categoryId, attachmentKinds: ["photo"] });
    services.clock.setNow("2020-01-01T00:00:00");

    await changeItem(services, item);

    expect((await services.itemService.getItemById(item.id)).updatedAt > item.updatedAt).toBe(true);
  });
});

describe("a launch", () => {
  test("removes the attachment files that no row and no draft refers to", async () => {
    await services.addItem({ attachmentKinds: ["photo"] });
    await services.draftService.saveDraft({
      id: "draft",
      values: { attachments: [await services.createAttachment()] },
    });
    const expectedFiles = await services.listAttachmentFiles();
    await services.createAttachment();

    await startServices(services.platform);

    expect(await services.listAttachmentFiles()).toEqual(expectedFiles);
  });

  test("removes no attachment file beside a new database", async () => {
    await services.addItem({ attachmentKinds: ["photo"] });

    const relaunched = await createTestServices({ fileSystem: services.fileSystem });

    expect(await relaunched.listAttachmentFiles()).toHaveLength(1);
  });
});

describe("importPdf", () => {
  async function importPdf(content) {
    services.documentPicker.setNextFile("Invoice.pdf", content);
    return services.attachmentFileService.importPdf(await services.storageService.pickFile());
  }

  test("stores the bytes unchanged", async () => {
    const { filePath } = await importPdf("%PDF-1.7 é");

    const storedBytes = services.fileSystem.readFile(services.fileSystem.getDocumentUri(filePath));
    expect(Buffer.from(storedBytes).toString()).toBe("%PDF-1.7 é");
  });

  test.each([
    ["InvalidPdfError", "<html>"],
    ["PdfTooLargeError", "%PDF-".padEnd(20 * 1024 * 1024 + 1)],
  ])("throws %s and leaves no file", async (name, content) => {
    await expect(importPdf(content)).rejects.toMatchObject({ name });

    expect(services.fileSystem.files.size).toBe(0);
  });
});

test("a disk-full error in another language is still recognized", async () => {
  const { uris } = await services.imagePicker.takePhoto();
  services.fileSystem.setAvailableBytes(0);
  jest
    .spyOn(services.fileSystem, "copyFile")
    .mockRejectedValue(new Error("Nicht genügend Speicherplatz"));

  await expect(services.attachmentFileService.importImage(uris[0])).rejects.toMatchObject({
    name: "StorageFullError",
  });
});
