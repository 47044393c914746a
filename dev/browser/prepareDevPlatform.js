import Constants from "expo-constants";
import { openConnection } from "@/platform/database";
import { startServices } from "@/services/startServices";
import { createFakePlatform } from "../fakes/createFakePlatform";
import { createBrowserFileSystem, createPersistentFileMap } from "./browserFileSystem";
import { createBrowserMedia } from "./browserMedia";
import { BrowserCalendar, createBrowserCamera } from "./browserViews";
import { SCENARIOS } from "./scenarios";
import { installTextScaleSimulation } from "./textScale";

/** With a mouse and a wide window, the app is shown in a column as wide as a phone. */
const PREVIEW_CSS = `
  input, textarea { outline: none; }
  /* Focusing a control would scroll a sheet's clipped container. */
  [role=dialog] > div { overflow: clip !important; }
  @media (hover: hover) and (min-width: 600px) {
    body { background: #8a979e; }
    #root { max-width: 390px; margin: auto; overflow: hidden; position: relative; }
  }`;

const LOCAL_SETTINGS_STORAGE = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

async function createBrowserPlatform({ isPersistent }) {
  const fileSystem = createBrowserFileSystem(
    isPersistent ? await createPersistentFileMap() : new Map(),
  );
  // Seeding and the app share one connection, since an in-memory database ends with it.
  const connection = {
    ...(await openConnection(isPersistent ? "nameplate.db" : ":memory:")),
    close: async () => {},
  };
  const platform = createFakePlatform({
    fileSystem,
    ...createBrowserMedia(fileSystem),
    ...(isPersistent && { settingsStorage: LOCAL_SETTINGS_STORAGE }),
    openConnection: async () => connection,
    appVersion: Constants.expoConfig.version,
    camera: createBrowserCamera(),
    datePicker: { InlineCalendar: BrowserCalendar },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    linking: {
      openSettings: () => window.alert("On a phone, this opens the system settings."),
      openUrl: (url) => window.open(url),
    },
  });
  platform.notifications.setPermission("granted");
  return platform;
}

/** `?scenario=NAME` starts a temporary state. Without it, the sample collection persists. */
export async function prepareDevPlatform() {
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: PREVIEW_CSS }),
  );
  installTextScaleSimulation();
  const scenarioName = new URLSearchParams(window.location.search).get("scenario");
  const scenario = SCENARIOS[scenarioName ?? "sample"];
  if (!scenario) {
    document.body.textContent = `Unknown scenario "${scenarioName}": expected one of ${Object.keys(SCENARIOS).join(", ")}`;
    return null;
  }

  const platform = await createBrowserPlatform({ isPersistent: scenarioName === null });
  const services = await startServices(platform);
  if (services.database.isNew) await scenario.seedDatabase?.({ ...platform, ...services });
  await scenario.configurePlatform?.(platform);
  performance.mark("app-start");
  return platform;
}
