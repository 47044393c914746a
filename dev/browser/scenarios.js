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
  return overrideConnection(platform, ({ getAll }) => ({
    getAll: (sql, parameters) =>
      sql.includes("coverFilePath") ? readItems() : getAll(sql, parameters),
  }));
}

const rejectWith = (message) => () => Promise.reject(new Error(message));

/** `seed(services)` fills the new database, and `configure(platform)` then adjusts the fakes. */
export const SCENARIOS = {
  empty: {},
  sample: { seed: seedSamples },
  large: {
    async seed(services) {
      await seedGeneratedItems(services, LARGE_ITEM_COUNT);
      await services.settingsService.updateSettings({ lastBackupAt: new Date().toISOString() });
    },
  },
  "long-text": {
    seed: (services) => seedSamples(services, [LONG_TEXT_ITEM, ...SAMPLE_ITEMS.slice(0, 3)]),
  },
  "backup-overdue": {
    async seed(services) {
      const { getNow } = services.clock;
      services.clock.getNow = () => new Date(getNow() - OVERDUE_AGE_MS);
      await seedSamples(services);
      services.clock.getNow = getNow;
    },
  },
  "storage-full": {
    seed: seedSamples,
    configure(platform) {
      platform.fileSystem.setAvailableBytes(0);
      return overrideConnection(platform, () => ({
        runMany: rejectWith("database or disk is full"),
      }));
    },
  },
  "missing-images": { seed: seedSamples, configure: ({ fileSystem }) => fileSystem.files.clear() },
  offline: {
    seed: seedSamples,
    configure: (platform) => Object.assign(platform.network, { isConnected: async () => false }),
  },
  "permissions-unasked": {
    seed: seedSamples,
    configure({ camera, notifications }) {
      camera.setPermission("undetermined");
      notifications.setPermission("undetermined");
    },
  },
  "permissions-denied": {
    seed: seedSamples,
    configure({ camera, notifications, imagePicker }) {
      camera.setPermission("denied");
      notifications.setPermission("denied");
      const refusePick = async () => ({ status: "denied", uris: [] });
      Object.assign(imagePicker, { takePhoto: refusePick, pickFromLibrary: refusePick });
    },
  },
  "no-camera": { configure: ({ camera }) => camera.setIsAvailable(false) },
  loading: {
    seed: seedSamples,
    configure: (platform) => interceptItemReads(platform, () => new Promise(() => {})),
  },
  "read-error": {
    seed: seedSamples,
    configure: (platform) => interceptItemReads(platform, rejectWith("disk I/O error")),
  },
  "database-error": {
    configure: (platform) =>
      Object.assign(platform, { openConnection: rejectWith("file is not a database") }),
  },
};
