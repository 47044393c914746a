import { v4 as createUuid } from "uuid";
import { MAX_SPREADSHEET_BYTES } from "@/constants/spreadsheet";
import { InvalidSpreadsheetError } from "@/errors/fileErrors";
import * as categoryRepository from "@/repositories/categoryRepository";
import * as itemRepository from "@/repositories/itemRepository";
import { readTextChunks } from "@/services/readTextChunks";
import { createCheckpoint, processInBatches } from "@/utils/jobControl";
import { getCaseKey } from "@/utils/text";
import { parseSheet } from "./parseSheet";
import { planImport } from "./planImport";

async function joinChunks(readChunk) {
  let text = "";
  for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) text += chunk;
  // UTF-16 without a byte-order mark, and an uncompressed archive, can be valid UTF-8 full of NULs.
  if (text.includes("\0")) throw new InvalidSpreadsheetError("notUtf8");
  return text;
}

async function insertEntries(connection, entries, { now, passCheckpoint }) {
  const storedCategories = await categoryRepository.listCategories(connection);
  const categoryIds = new Map(storedCategories.map(({ id, name }) => [getCaseKey(name), id]));
  let addedItemCount = 0;

  function toItem({ categoryName, ...entry }, newCategories) {
    const nameKey = categoryName && getCaseKey(categoryName);
    if (nameKey && !categoryIds.has(nameKey)) {
      categoryIds.set(nameKey, createUuid());
      newCategories.push({
        id: categoryIds.get(nameKey),
        name: categoryName,
        icon: null,
        createdAt: now,
      });
    }
    const categoryId = categoryIds.get(nameKey) ?? null;
    return {
      ...entry,
      categoryId,
      createdAt: entry.createdAt ?? now,
      updatedAt: entry.updatedAt ?? now,
    };
  }

  await processInBatches(entries, { label: "Adding items…", passCheckpoint }, async (batch) => {
    const storedIds = new Set(
      await itemRepository.filterStoredIds(
        connection,
        batch.map(({ id }) => id),
      ),
    );
    const newCategories = [];
    const items = batch
      .filter(({ id }) => !storedIds.has(id))
      .map((entry) => toItem(entry, newCategories));
    await categoryRepository.upsertCategories(connection, newCategories);
    await itemRepository.upsertItems(connection, items);
    addedItemCount += items.length;
  });
  await passCheckpoint();

  return {
    addedItemCount,
    existingItemCount: entries.length - addedItemCount,
    addedCategoryCount: categoryIds.size - storedCategories.length,
  };
}

export function createImportService({
  database,
  fileSystem,
  clock,
  locale,
  settingsService,
  reminderService,
}) {
  async function readSheet(uri, job) {
    const passCheckpoint = createCheckpoint(job);
    const fileSize = await fileSystem.getFileSize(uri);
    if (fileSize > MAX_SPREADSHEET_BYTES)
      throw new InvalidSpreadsheetError("fileTooLarge", { fileSize });
    const source = {
      fileSystem,
      uri,
      onBytesRead: (byteCount) =>
        passCheckpoint({ label: "Opening the file…", fraction: byteCount / fileSize }),
      createEncodingError: () => new InvalidSpreadsheetError("notUtf8"),
    };
    return parseSheet(await readTextChunks(source, joinChunks), passCheckpoint);
  }

  async function previewImport(sheet, choices, job) {
    const { defaultCurrency } = await settingsService.getSettings();
    return planImport(sheet, choices, {
      locale,
      defaultCurrency,
      passCheckpoint: createCheckpoint(job),
    });
  }

  /** Adds the plan's entries in one transaction. An item whose id is stored stays unchanged. */
  async function applyImport({ entries }, job) {
    const options = { now: clock.getNow().toISOString(), passCheckpoint: createCheckpoint(job) };
    const counts = await database.runTransaction((connection) =>
      insertEntries(connection, entries, options),
    );
    await reminderService.reconcileReminders();
    return counts;
  }

  return { readSheet, previewImport, applyImport };
}
