import { lookupBarcode } from "../fakeLookup";
import { createFakeFileSystem } from "./fakeFileSystem";
import {
  createFakeDocumentPicker,
  createFakeImagePicker,
  createFakeImageProcessor,
  createFakePrinting,
  createFakeSharing,
} from "./fakeMedia";
import { createFakeNotifications } from "./fakeNotifications";

const EN_US_LOCALE = {
  languageTag: "en-US",
  languageCode: "en",
  regionCode: "US",
  currencyCode: "USD",
  decimalSeparator: ".",
};

function createFakeSettingsStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

function createFakeAppState() {
  const listeners = new Set();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    // A control that the real adapter does not have.
    emitForeground: () => listeners.forEach((listener) => listener()),
  };
}

async function ignoreCall() {}

/** Fakes for every adapter except `openConnection` and the two that render: camera, datePicker. */
export function createFakePlatform(overrides) {
  const { fileSystem = createFakeFileSystem(), clock = { getNow: () => new Date() } } = overrides;
  return {
    fileSystem,
    clock,
    lookupBarcode,
    appVersion: "1.0.0",
    locale: EN_US_LOCALE,
    settingsStorage: createFakeSettingsStorage(),
    appState: createFakeAppState(),
    notifications: createFakeNotifications(clock),
    imagePicker: createFakeImagePicker(fileSystem),
    imageProcessor: createFakeImageProcessor(fileSystem),
    documentPicker: createFakeDocumentPicker(fileSystem),
    sharing: createFakeSharing(fileSystem),
    printing: createFakePrinting(fileSystem),
    network: { isConnected: async () => true },
    clipboard: { copyText: ignoreCall },
    haptics: { notifySuccess: ignoreCall, notifySelection: ignoreCall },
    linking: { openSettings: ignoreCall, openUrl: ignoreCall },
    keepAwake: { acquireWakeLock: ignoreCall, releaseWakeLock: ignoreCall },
    appearance: {
      holdSplashScreen: ignoreCall,
      hideSplashScreen: ignoreCall,
      setColorScheme: ignoreCall,
    },
    ...overrides,
  };
}
