import * as fc from "fast-check";
import { startServices } from "@/services/startServices";
import { backupSectionsArbitrary } from "../../support/arbitraries";
import { createBackupText, restoreBackup } from "../../support/backupFiles";
import { snapshotCollection } from "../../support/collectionSnapshot";
import { createTestServices } from "../../support/createTestServices";

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test("any collection, a merged one included, survives the round trip", async () => {
  const target = await createTestServices();
  await fc.assert(
    fc.asyncProperty(
      backupSectionsArbitrary,
      backupSectionsArbitrary,
      async (firstSections, secondSections) => {
        await restoreBackup(services, firstSections, "replace");
        await restoreBackup(services, secondSections, "merge");

        await restoreBackup(target, await createBackupText(services), "replace");

        expect(await snapshotCollection(target)).toEqual(await snapshotCollection(services));
      },
    ),
    { seed: 1, numRuns: 80 },
  );
});

test("an attachment larger than one chunk survives the round trip", async () => {
  const { attachments } = await services.addItem({ attachmentKinds: ["photo"] });
  const bytes = Uint8Array.from({ length: 1_500_001 }, (_, index) => index % 251);
  services.fileSystem.files.set(services.fileSystem.getDocumentUri(attachments[0].filePath), bytes);
  const expectedSnapshot = await snapshotCollection(services);

  await restoreBackup(services, await createBackupText(services), "replace");

  expect(await snapshotCollection(services)).toEqual(expectedSnapshot);
});

test("the file has the documented name and top-level keys", async () => {
  const { fileName } = await services.backupService.createBackup();
  const backup = JSON.parse(await createBackupText(services));

  expect(fileName).toBe("items-backup-20270110-1200.json");
  expect(Object.keys(backup)).toEqual([
    "format",
    "version",
    "exportedAt",
    "settings",
    "categories",
    "items",
    "attachments",
  ]);
  expect(backup).toMatchObject({ format: "serial-records", version: 1 });
});

test("an attachment whose file is missing is left out and counted", async () => {
  const { attachments } = await services.addItem({ attachmentKinds: ["photo", "receipt"] });
  await services.attachmentFileService.deleteFiles([attachments[0].filePath]);

  expect(await services.backupService.createBackup()).toMatchObject({
    attachmentCount: 1,
    missingAttachmentCount: 1,
  });
  expect(JSON.parse(await createBackupText(services)).attachments).toMatchObject([
    { kind: "receipt" },
  ]);
});

test("a delete that is requested during a backup waits for it", async () => {
  const { id } = await services.addItem({ attachmentKinds: ["photo"] });

  const [backupText] = await Promise.all([
    createBackupText(services),
    services.itemService.deleteItemsByIds([id]),
  ]);

  expect(JSON.parse(backupText)).toMatchObject({ items: [{ id }], attachments: [{ itemId: id }] });
});

test("too little free space is reported before the file is opened", async () => {
  services.fileSystem.setAvailableBytes(1000);
  const openWriter = jest.spyOn(services.fileSystem, "openWriter");

  await expect(services.backupService.createBackup()).rejects.toMatchObject({
    name: "StorageFullError",
  });

  expect(openWriter).not.toHaveBeenCalled();
});

test("the shared file stays until the next launch", async () => {
  const backup = await services.backupService.createBackup();
  await services.backupService.shareBackup(backup);
  expect(services.fileSystem.files.has(backup.uri)).toBe(true);

  await startServices(services.platform);

  expect(services.fileSystem.files.has(backup.uri)).toBe(false);
});

test.each([
  ["2027-02-08", null, false],
  ["2027-02-09", null, true],
  ["2027-03-01", "2027-02-20T12:00:00Z", false],
  ["2027-04-01", "2027-02-20T12:00:00Z", true],
])(
  "on %s, with a dismissal at %s, a change of 2027-01-10 is overdue: %j",
  async (today, backupPromptDismissedAt, isOverdue) => {
    await services.addItem();

    const status = await services.backupService.getBackupStatus({
      lastBackupAt: null,
      backupPromptDismissedAt,
      today,
    });

    expect(status).toEqual({ changedCount: 1, isOverdue });
  },
);
