import { setStringAsync } from "expo-clipboard";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Linking from "expo-linking";
import { getLocales } from "expo-localization";
import { getNetworkStateAsync } from "expo-network";
import { Appearance, AppState } from "react-native";
import { createPlatform } from "@/platform/createPlatform";
import * as system from "@/platform/system";
import { createFakePlatform } from "../../dev/fakes/createFakePlatform";

jest.mock("expo-clipboard");
jest.mock("expo-keep-awake");
jest.mock("expo-linking");
jest.mock("expo-localization");
jest.mock("expo-network");
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-constants", () => ({
  expoConfig: { name: "Nameplate", version: "1.0.0", extra: {} },
}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

getLocales.mockReturnValue([{ languageTag: "en-GB", languageCode: null, decimalSeparator: null }]);

test("the fakes have every method of the real adapters that the app calls", () => {
  const { camera, datePicker, openConnection, ...realAdapters } = createPlatform();
  const fakeAdapters = createFakePlatform({});
  const listMembers = (adapters) =>
    Object.entries(adapters).flatMap(([name, adapter]) => [
      name,
      ...Object.keys(adapter)
        .filter((key) => typeof adapter[key] === "function")
        .map((key) => `${name}.${key}`),
    ]);

  expect(listMembers(fakeAdapters)).toEqual(expect.arrayContaining(listMembers(realAdapters)));
  expect(Object.keys(realAdapters).sort()).toEqual(Object.keys(fakeAdapters).sort());
});

test("the locale has defaults for what the system omits", () => {
  expect(system.getLocale()).toMatchObject({
    languageTag: "en-GB",
    languageCode: "en",
    decimalSeparator: ".",
  });
});

test.each([
  [false, false],
  [undefined, true],
])("isConnected %j from the system is reported as %j", async (isConnected, expectedValue) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await system.network.isConnected()).toBe(expectedValue);
});

test("only the active state counts as the foreground", () => {
  const listener = jest.fn();
  system.appState.subscribeToForeground(listener);

  ["inactive", "background", "active"].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("the system appearance clears the override", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation(() => {});

  system.appearance.setColorScheme("system");

  expect(setColorScheme).toHaveBeenCalledWith("unspecified");
});

test("keep-awake is released under the tag that activated it", () => {
  system.keepAwake.acquireWakeLock();
  system.keepAwake.releaseWakeLock();

  expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.lastCall]);
});

test("settings are read back from AsyncStorage", async () => {
  await system.settingsStorage.setItem("key", "value");

  expect(await system.settingsStorage.getItem("key")).toBe("value");
});

test("the clipboard and the settings link reach their modules", () => {
  system.clipboard.copyText("SN-1");
  system.linking.openSettings();

  expect(setStringAsync).toHaveBeenCalledWith("SN-1");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
