import { LONG_TEXT_ITEM, SAMPLE_ITEMS } from "../sampleData/sampleItems";
import { seedGeneratedItems } from "../sampleData/seedGeneratedItems";
import { seedSampleCollection } from "../sampleData/seedSampleCollection";
import { createSampleImage } from "./sampleImages";

const LARGE_ITEM_COUNT = 10_000;
const OVERDUE_AGE_MS = 45 * 24 * 60 * 60 * 1000;

function seedSamples(services, samples) {
  return seedSampleCollection(
    services,
    (request) => createSampleImage(services.fileSystem, request),
    samples,
  );
}

/** Replaces one method of the connection from now on. */
async function overrideConnection({ openConnection }, createOverrides) {
  const connection = await openConnection();
  Object.assign(connection, createOverrides({ ...connection }));
}

function interceptItemReads(platform, readItems) {
  return overrideConnection(platform, ({ getAllRows }) => ({
    getAllRows: (sql, parameters) =>
      sql.includes("coverFilePath") ? readItems() : getAllRows(sql, parameters),
  }));
}

const rejectWith = (message) => () => Promise.reject(new Error(message));

/**
 * `seedDatabase(services)` fills the new database, and `configurePlatform(platform)` then adjusts
 * the fakes.
 */
export const SCENARIOS = {
  empty: {},
  sample: { seedDatabase: seedSamples },
  large: {
    async seedDatabase(services) {
      await seedGeneratedItems(services, LARGE_ITEM_COUNT);
      await services.settingsService.updateSettings({ lastBackupAt: new Date().toISOString() });
    },
  },
  "long-text": {
    seedDatabase: (services) =>
      seedSamples(services, [LONG_TEXT_ITEM, ...SAMPLE_ITEMS.slice(0, 3)]),
  },
  "backup-overdue": {
    async seedDatabase(services) {
      const { getNow } = services.clock;
      services.clock.getNow = () => new Date(getNow() - OVERDUE_AGE_MS);
      await seedSamples(services);
      services.clock.getNow = getNow;
    },
  },
  "storage-full": {
    seedDatabase: seedSamples,
    configurePlatform(platform) {
      platform.fileSystem.setAvailableBytes(0);
      return overrideConnection(platform, () => ({
        runStatementBatch: rejectWith("database or disk is full"),
      }));
    },
  },
  "missing-images": {
    seedDatabase: seedSamples,
    configurePlatform: ({ fileSystem }) => fileSystem.files.clear(),
  },
  offline: {
    seedDatabase: seedSamples,
    configurePlatform: (platform) =>
      Object.assign(platform.network, { isConnected: async () => false }),
  },
  "permissions-unasked": {
    seedDatabase: seedSamples,
    configurePlatform({ camera, notifications }) {
      camera.setPermission("undetermined");
      notifications.setPermission("undetermined");
    },
  },
  "permissions-denied": {
    seedDatabase: seedSamples,
    configurePlatform({ camera, notifications, imagePicker }) {
      camera.setPermission("denied");
      notifications.setPermission("denied");
      const refusePick = async () => ({ status: "denied", uris: [] });
      Object.assign(imagePicker, { takePhoto: refusePick, pickFromLibrary: refusePick });
    },
  },
  "no-camera": { configurePlatform: ({ camera }) => camera.setIsAvailable(false) },
  loading: {
    seedDatabase: seedSamples,
    configurePlatform: (platform) => interceptItemReads(platform, () => new Promise(() => {})),
  },
  "read-error": {
    seedDatabase: seedSamples,
    configurePlatform: (platform) => interceptItemReads(platform, rejectWith("disk I/O error")),
  },
  "database-error": {
    configurePlatform: (platform) =>
      Object.assign(platform, { openConnection: rejectWith("file is not a database") }),
  },
};
