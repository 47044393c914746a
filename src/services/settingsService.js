import { FALLBACK_CURRENCY } from "@/constants/settings";
import { createTaskQueue } from "@/utils/taskQueue";
import { createSettingsSchema } from "@/validation/settingsSchema";

const STORAGE_KEY = "settings";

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

  return { getSettings, updateSettings };
}
