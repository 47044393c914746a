// Interrupts each operation at every one of its file and database calls.
import { startServices } from "@/services/startServices";
import {
  buildAttachmentRecord,
  buildCategoryRecord,
  buildItemRecord,
  LATER,
  restoreBackup,
} from "../support/backupFiles";
import { snapshotCollection } from "../support/collectionSnapshot";
import { createTestServices } from "../support/createTestServices";
import { importSpreadsheet } from "../support/spreadsheetFiles";

const CONNECTION_METHODS = ["executeScript", "runStatement", "runStatementBatch", "getAllRows"];
const FILE_METHODS = [
  "getFileSize",
  "readBase64",
  "writeBase64",
  "openReader",
  "openWriter",
  "copyFile",
  "deleteFile",
  "getAvailableBytes",
];

const STORED_SECTIONS = {
  categories: [buildCategoryRecord()],
  items: [buildItemRecord({ categoryId: "category-1" }), buildItemRecord({ id: "item-2" })],
  attachments: [
    buildAttachmentRecord(),
    buildAttachmentRecord({ id: "attachment-2", itemId: "item-2" }),
  ],
};
const FILE_SECTIONS = {
  categories: [buildCategoryRecord({ id: "category-2", name: "Tools" })],
  items: [buildItemRecord({ name: "Newer", updatedAt: LATER }), buildItemRecord({ id: "item-3" })],
  attachments: [
    buildAttachmentRecord({ dataBase64: "AAAA" }),
    buildAttachmentRecord({ id: "attachment-3", itemId: "item-3", dataBase64: "BBBB" }),
  ],
};

async function replaceAttachment({ itemService, attachmentFileService }) {
  const item = await itemService.getItemById("item-1");
  const [copy] = await attachmentFileService.copyAttachments(item.attachments);
  await itemService.saveItem({ ...item, name: "Edited", attachments: [{ ...copy, id: "copy" }] });
}

const OPERATIONS = {
  save: replaceAttachment,
  delete: ({ itemService }) => itemService.deleteItemsByIds(["item-1", "item-2"]),
  "bulk change": ({ itemService }) =>
    itemService.updateItemsByIds(["item-1", "item-2"], { notes: "x" }),
  "category delete": ({ categoryService }) => categoryService.deleteCategoryById("category-1"),
  "replace all": (services, job) => restoreBackup(services, FILE_SECTIONS, "replace", job),
  merge: (services, job) => restoreBackup(services, FILE_SECTIONS, "merge", job),
  import: (services, job) =>
    importSpreadsheet(services, "Name,Category\nSaw,Kitchen\nAxe,", {}, job),
  backup: ({ backupService }, job) => backupService.createBackup(job),
};

/** Calls `interruptStep` before the call numbered `stepNumber`, and awaits what it returns. */
async function prepareServices(stepNumber, interruptStep) {
  const services = await createTestServices({ clock: { getNow: () => new Date(LATER) } });
  await restoreBackup(services, STORED_SECTIONS);
  let stepCount = 0;
  for (const [adapter, methodNames] of [
    [services.connection, CONNECTION_METHODS],
    [services.fileSystem, FILE_METHODS],
  ]) {
    for (const methodName of methodNames) {
      const realMethod = adapter[methodName];
      adapter[methodName] = async (...args) => {
        stepCount += 1;
        if (stepCount === stepNumber) await interruptStep();
        return realMethod(...args);
      };
    }
  }
  return { ...services, getStepCount: () => stepCount };
}

async function measureOperation(runOperation) {
  const services = await prepareServices();
  const oldSnapshot = await snapshotCollection(await prepareServices());
  await runOperation(services);
  const stepNumbers = Array.from({ length: services.getStepCount() }, (_, index) => index + 1);
  return { stepNumbers, oldSnapshot, newSnapshot: await snapshotCollection(services) };
}

async function expectNoStrayFiles(services) {
  expect(services.fileSystem.files.size).toBe(
    (await snapshotCollection(services)).attachments.length,
  );
}

describe.each(Object.entries(OPERATIONS))("%s", (_name, runOperation) => {
  test("leaves the old state when it reports a failure, and the new state when it does not", async () => {
    const { stepNumbers, oldSnapshot, newSnapshot } = await measureOperation(runOperation);
    for (const stepNumber of stepNumbers) {
      const services = await prepareServices(stepNumber, () =>
        Promise.reject(new Error("Injected failure")),
      );

      const expectedSnapshot = await runOperation(services).then(
        () => newSnapshot,
        () => oldSnapshot,
      );
      await startServices(services.platform);

      expect(await snapshotCollection(services)).toEqual(expectedSnapshot);
      await expectNoStrayFiles(services);
    }
  });

  test("recovers to the old or the new state after a kill", async () => {
    const { stepNumbers, oldSnapshot, newSnapshot } = await measureOperation(runOperation);
    for (const stepNumber of stepNumbers) {
      let reportKill;
      const killed = new Promise((resolve) => (reportKill = resolve));
      const services = await prepareServices(stepNumber, () => new Promise(() => reportKill()));
      runOperation(services);
      await killed;

      // SQLite discards the open transaction of a killed process, and the picker's copy is gone.
      await services.connection.executeScript("ROLLBACK").catch(() => {});
      await services.fileSystem.deleteDirectory("file:///cache");
      await startServices(services.platform);

      expect([oldSnapshot, newSnapshot]).toContainEqual(await snapshotCollection(services));
      await expectNoStrayFiles(services);
    }
  });
});

test.each(["replace all", "merge", "import"])(
  "%s leaves no stray file and no mixture when cancelled",
  async (name) => {
    const { stepNumbers, oldSnapshot, newSnapshot } = await measureOperation(OPERATIONS[name]);
    for (const stepNumber of stepNumbers) {
      const controller = new AbortController();
      const services = await prepareServices(stepNumber, () => controller.abort());

      const expectedSnapshot = await OPERATIONS[name](services, { signal: controller.signal }).then(
        () => newSnapshot,
        () => oldSnapshot,
      );

      expect(await snapshotCollection(services)).toEqual(expectedSnapshot);
      await expectNoStrayFiles(services);
    }
  },
);
