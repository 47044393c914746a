import { openDatabase } from "@/database/openDatabase";
import { createAttachmentFileService } from "./attachmentFileService";
import { createBackupService } from "./backup/backupService";
import { createRestoreService } from "./backup/restoreService";
import { createCategoryService } from "./categoryService";
import { createExportService } from "./csv/exportService";
import { createImportService } from "./csv/importService";
import { createDraftService } from "./draftService";
import { createItemListService } from "./itemListService";
import { createItemService } from "./itemService";
import { createLookupService } from "./lookupService";
import { createReminderService } from "./reminderService";
import { createReportService } from "./report/reportService";
import { createSettingsService } from "./settingsService";
import { createStorageService } from "./storageService";

/** Each factory receives the platform adapters, `database`, and the services listed above it. */
const SERVICE_FACTORIES = {
  storageService: createStorageService,
  settingsService: createSettingsService,
  attachmentFileService: createAttachmentFileService,
  draftService: createDraftService,
  reminderService: createReminderService,
  lookupService: createLookupService,
  categoryService: createCategoryService,
  itemListService: createItemListService,
  itemService: createItemService,
  backupService: createBackupService,
  restoreService: createRestoreService,
  importService: createImportService,
  exportService: createExportService,
  reportService: createReportService,
};

async function deleteStaleFiles({ database, storageService, draftService, attachmentFileService }) {
  await storageService.deleteTemporaryFiles();
  // Beside a new database, every file would count as orphaned.
  if (database.isNew) return;
  await attachmentFileService.deleteOrphanedFiles(await draftService.listDraftFilePaths());
}

/** Opens the database, removes what an interrupted run left behind, and returns the services. */
export async function startServices(platform) {
  const services = { database: await openDatabase(platform.openConnection) };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService({ ...platform, ...services });
  }
  // Stale files cost only space, so a failed clean-up must not keep the owner from the records.
  await deleteStaleFiles(services).catch(() => {});
  return services;
}
