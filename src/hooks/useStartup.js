import { useEffect, useState } from "react";
import { startServices } from "@/services/startServices";
import { createQueryClient } from "./queries/createQueryClient";
import { queryKeys } from "./queries/queryKeys";
import { setDraft } from "./store/useDraftStore";

// Android remounts the app in the same JavaScript runtime when it recreates the activity. Starting
// the services again would open a second queue, and clean up under a job that is still running.
const servicesByPlatform = new WeakMap();

async function startApp(platform) {
  const services = servicesByPlatform.get(platform) ?? (await startServices(platform));
  servicesByPlatform.set(platform, services);
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.settings, await services.settingsService.getSettings());
  (await services.draftService.listDrafts()).forEach(setDraft);
  return { services, queryClient };
}

/** Returns null while starting, and then `{ services, queryClient }` or `{ error }`. */
export function useStartup(platform) {
  const [startup, setStartup] = useState(null);

  useEffect(() => {
    startApp(platform).then(setStartup, (error) => setStartup({ error }));
  }, [platform]);

  return startup;
}
