import { getErrorMessage } from "@/errors/getErrorMessage";
import {
  buildAttachmentRecord,
  buildBackup,
  buildCategoryRecord,
  buildItemRecord,
  EARLIER,
  LATER,
  restoreBackup,
} from "../../support/backupFiles";
import { snapshotCollection } from "../../support/collectionSnapshot";
import { createTestServices } from "../../support/createTestServices";

const SECTIONS = {
  categories: [buildCategoryRecord()],
  items: [buildItemRecord({ name: "Étagère", categoryId: "category-1" })],
  attachments: [buildAttachmentRecord()],
};
const BACKUP = buildBackup(SECTIONS);
const JSON_TEXT = JSON.stringify(BACKUP);

const reverseKeys = (object) => Object.fromEntries(Object.entries(object).reverse());
const stringifyWith = (sections) => JSON.stringify({ ...BACKUP, ...sections });

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test("a file with only the required fields restores with defaults", async () => {
  await restoreBackup(services, JSON_TEXT);

  expect(await snapshotCollection(services)).toMatchObject({
    items: [{ name: "Étagère", quantity: 1, ownershipStatus: "owned", hasLifetimeWarranty: false }],
    attachments: [{ mimeType: "image/jpeg", content: "ffd8ffe0" }],
  });
});

test.each([
  ["pretty-printing and CRLF", JSON.stringify(BACKUP, null, 2).replaceAll("\n", "\r\n")],
  ["a byte-order mark", `\ufeff${JSON_TEXT}`],
  [
    "another key order",
    JSON.stringify(reverseKeys({ ...BACKUP, attachments: SECTIONS.attachments.map(reverseKeys) })),
  ],
  ["unknown keys", stringifyWith({ tags: [1], items: [{ ...SECTIONS.items[0], colour: "red" }] })],
  ["escaped slashes", JSON_TEXT.replaceAll("/", "\\/")],
  [
    "wrapped base64",
    stringifyWith({ attachments: [buildAttachmentRecord({ dataBase64: "/9j/\r\n4A==\n" })] }),
  ],
  [
    "timestamps with a space and a compact offset",
    JSON_TEXT.replaceAll(EARLIER, "2026-01-01 01:00:00+0100"),
  ],
  ["timestamps with an offset", JSON_TEXT.replaceAll(EARLIER, "2026-01-01T01:00:00+01:00")],
])("a file with %s gives the same result as the clean file", async (_name, text) => {
  const reference = await createTestServices();
  await restoreBackup(reference, JSON_TEXT);

  await restoreBackup(services, text);

  expect(await snapshotCollection(services)).toEqual(await snapshotCollection(reference));
});

test.each([
  ["is truncated", JSON_TEXT.slice(0, -2), /ends too early/],
  ["is other JSON", '{"name":"x","items":[{}],"version":2}', /not a Nameplate backup/],
  ["is a JSON array", "[]", /not a Nameplate backup/],
  ["is a photo", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), /not UTF-8/],
  ["is empty", "", /is empty/],
  [
    "has invalid base64",
    stringifyWith({ attachments: [buildAttachmentRecord({ dataBase64: "/9j!4A==" })] }),
    /attachment 1 is damaged/,
  ],
  [
    "has a control character in long base64",
    JSON_TEXT.replace("/9j/4A==", `${"A".repeat(100_000)}\x01AAA`),
    /attachment 1 is damaged/,
  ],
  [
    "has cut base64",
    stringifyWith({ attachments: [buildAttachmentRecord({ dataBase64: "/9j/4" })] }),
    /attachment 1 is damaged/,
  ],
  [
    "repeats an id",
    stringifyWith({ items: [buildItemRecord(), buildItemRecord()] }),
    /Entry 2 of its items has the same id/,
  ],
  [
    "has an attachment without its item",
    stringifyWith({ items: [] }),
    /Attachment 1 belongs to an item/,
  ],
  [
    "has an impossible date",
    stringifyWith({ items: [buildItemRecord({ purchaseDate: "2026-02-30" })] }),
    /"purchaseDate"/,
  ],
  [
    "has no attachments section",
    stringifyWith({ attachments: undefined }),
    /"attachments" entry is missing/,
  ],
  ["has version 2", stringifyWith({ version: 2 }), /newer version/],
  [
    "ends in version 2, after records of another shape",
    JSON.stringify(reverseKeys({ ...BACKUP, version: 2, items: [{}] })),
    /newer version/,
  ],
])(
  "a file that %s is refused with its cause, and changes nothing",
  async (_name, content, expectedDetail) => {
    await services.addItem({ attachmentKinds: ["photo"] });
    const expectedSnapshot = await snapshotCollection(services);

    const error = await restoreBackup(services, content, "replace").catch((cause) => cause);

    expect(getErrorMessage(error)).toEqual({
      title: "Not a valid backup",
      detail: expect.stringMatching(expectedDetail),
    });
    expect(await snapshotCollection(services)).toEqual(expectedSnapshot);
    expect(services.fileSystem.files.size).toBe(1);
  },
);

test("neither filePath nor id is used in a path", async () => {
  await restoreBackup(services, {
    ...SECTIONS,
    attachments: [buildAttachmentRecord({ id: "../../x", filePath: "../../x" })],
  });

  expect([...services.fileSystem.files.keys()]).toEqual([
    expect.stringMatching(/^file:\/\/\/documents\/attachments\/[\da-f-]{36}\.jpg$/),
  ]);
});

test("an item whose category is not in the file is Uncategorized", async () => {
  await restoreBackup(services, { ...SECTIONS, categories: [] });

  expect(await services.itemService.getItemById("item-1")).toMatchObject({ categoryId: null });
});

test("too little free space is reported before anything is written", async () => {
  services.fileSystem.setAvailableBytes(10_000);
  const writeBase64 = jest.spyOn(services.fileSystem, "writeBase64");

  await expect(restoreBackup(services, JSON_TEXT)).rejects.toMatchObject({
    name: "StorageFullError",
  });

  expect(writeBase64).not.toHaveBeenCalled();
});

test.each([
  ["replace", { defaultCurrency: "EUR", reminderLeadDays: 7, lastBackupAt: LATER }],
  ["merge", { defaultCurrency: "USD", reminderLeadDays: 30, lastBackupAt: null }],
])("%s leaves the settings %j", async (mode, expectedSettings) => {
  await restoreBackup(services, JSON_TEXT, mode);

  expect(await services.settingsService.getSettings()).toMatchObject(expectedSettings);
});

describe("merge", () => {
  const newerItem = buildItemRecord({ name: "Newer", updatedAt: LATER });

  beforeEach(() => restoreBackup(services, JSON_TEXT));

  test("joins categories whose names differ only in case", async () => {
    await restoreBackup(services, {
      categories: [buildCategoryRecord({ id: "other", name: "kitchen" })],
      items: [buildItemRecord({ id: "item-2", categoryId: "other" })],
    });

    expect(await snapshotCollection(services)).toMatchObject({
      categories: [{ name: "Kitchen" }],
      items: [{ categoryId: "category-1" }, { categoryId: "category-1" }],
    });
  });

  test("keeps the device's name for a category with the same id", async () => {
    await restoreBackup(services, { categories: [buildCategoryRecord({ name: "Pantry" })] });

    expect(await services.categoryService.listCategories()).toMatchObject([{ name: "Kitchen" }]);
  });

  test("takes a newer item's fields and appends its new attachments, even past 30", async () => {
    const newAttachments = Array.from({ length: 30 }, (_, sortOrder) =>
      buildAttachmentRecord({ id: `new-${sortOrder}`, sortOrder }),
    );

    await restoreBackup(services, {
      items: [newerItem],
      attachments: [...newAttachments, buildAttachmentRecord()],
    });

    const item = await services.itemService.getItemById("item-1");
    expect(item.name).toBe("Newer");
    expect(item.attachments.map(({ id }) => id)).toEqual([
      "attachment-1",
      ...newAttachments.map(({ id }) => id),
    ]);
    expect(await services.listAttachmentFiles()).toHaveLength(31);
  });

  test.each([EARLIER, "2025-01-01T00:00:00.000Z"])(
    "changes nothing for an item updated at %s",
    async (updatedAt) => {
      const expectedSnapshot = await snapshotCollection(services);

      await restoreBackup(services, {
        items: [buildItemRecord({ name: "Ignored", updatedAt })],
        attachments: [buildAttachmentRecord({ id: "ignored" })],
      });

      expect(await snapshotCollection(services)).toEqual(expectedSnapshot);
      expect(await services.listAttachmentFiles()).toHaveLength(1);
    },
  );
});
