import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Linking from "expo-linking";
import { getLocales } from "expo-localization";
import { getNetworkStateAsync } from "expo-network";
import * as SplashScreen from "expo-splash-screen";
import { Appearance, AppState } from "react-native";

const KEEP_AWAKE_TAG = "job";

export const settingsStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
};

export const clock = { getNow: () => new Date() };

export const clipboard = { copyText: (text) => setStringAsync(text) };

export const haptics = {
  notifySuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  notifySelection: () => Haptics.selectionAsync(),
};

export const linking = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};

export const keepAwake = {
  acquireWakeLock: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  releaseWakeLock: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};

export const network = {
  // `isConnected` is undefined when the state is unknown, and the request is then attempted.
  isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
};

export const appState = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
};

export const appearance = {
  holdSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hideAsync(),
  /** Makes the keyboard and the system's dialogs follow the app's theme. */
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
};

export function getLocale() {
  const [{ languageTag, languageCode, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return {
    languageTag,
    languageCode: languageCode ?? "en",
    regionCode,
    currencyCode,
    decimalSeparator: decimalSeparator ?? ".",
  };
}
