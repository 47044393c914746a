// uuid needs the global `crypto.getRandomValues`, which this import installs.
import "react-native-get-random-values";
import Constants from "expo-constants";
import { createLookupClient } from "@/api/lookupClient";
import { camera } from "./camera";
import { openConnection } from "./database";
import { datePicker } from "./datePicker";
import { documentPicker, printing, sharing } from "./documents";
import { fileSystem } from "./fileSystem";
import { imagePicker } from "./imagePicker";
import { imageProcessor } from "./imageProcessor";
import { createNotifications } from "./notifications";
import * as system from "./system";

const DATABASE_NAME = "nameplate.db";

export function createPlatform() {
  const { getLocale, ...systemAdapters } = system;
  const { name, version, extra } = Constants.expoConfig;
  const locale = getLocale();
  return {
    ...systemAdapters,
    appVersion: version,
    locale,
    openConnection: () => openConnection(DATABASE_NAME),
    fileSystem,
    camera,
    datePicker,
    imagePicker,
    imageProcessor,
    notifications: createNotifications(),
    documentPicker,
    sharing,
    printing,
    lookupBarcode: createLookupClient({
      baseUrl: extra.lookupBaseUrl,
      client: { name, version, contact: extra.lookupContact },
      languageCode: locale.languageCode,
    }),
  };
}
