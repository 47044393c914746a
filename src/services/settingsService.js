import { FALLBACK_CURRENCY } from "@/constants/settings";
import { createTaskQueue } from "@/utils/taskQueue";
import { createSettingsSchema } from "@/validation/settingsSchema";

const STORAGE_KEY = "settings";

/** The settings that a backup carries. The others describe this device. */
const PORTABLE_KEYS = [
  "defaultCurrency",
  "reminderLeadDays",
  "lastBackupAt",
  "appearance",
  "itemSort",
];

function pickPortableSettings(settings) {
  return Object.fromEntries(
    Object.entries(settings).filter(([key]) => PORTABLE_KEYS.includes(key)),
  );
}

export function createSettingsService({ settingsStorage, locale }) {
  const schema = createSettingsSchema(locale.currencyCode ?? FALLBACK_CURRENCY);
  const enqueueTask = createTaskQueue();

  async function getSettings() {
    const storedJson = await settingsStorage.getItem(STORAGE_KEY);
    return schema.parse(JSON.parse(storedJson ?? "{}"));
  }

  function updateSettings(changes) {
    return enqueueTask(async () => {
      const settings = schema.parse({ ...(await getSettings()), ...changes });
      await settingsStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
      return settings;
    });
  }

  async function getPortableSettings() {
    return pickPortableSettings(await getSettings());
  }

  function restoreSettings(backupSettings, exportedAt) {
    return updateSettings({ ...pickPortableSettings(backupSettings), lastBackupAt: exportedAt });
  }

  return { getSettings, updateSettings, getPortableSettings, restoreSettings };
}
