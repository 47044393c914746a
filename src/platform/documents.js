import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const documentPicker = {
  /** Returns `{ uri, name }` of a copy in the cache directory, or null when cancelled. */
  async pickFile(mimeType) {
    const { canceled, assets } = await getDocumentAsync({
      type: mimeType,
      copyToCacheDirectory: true,
    });
    return canceled ? null : { uri: assets[0].uri, name: assets[0].name };
  },
};

export const sharing = {
  /** Resolves when the share sheet closes, whether or not the file was saved. */
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  /** On iOS, the share sheet offers the preview. */
  async openFile(uri, mimeType) {
    if (Platform.OS !== "android") return shareAsync(uri, { mimeType });
    return startActivityAsync("android.intent.action.VIEW", {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};

export const printing = {
  /** `page` is in points. iOS applies `margins`, and Android the HTML's `@page` rule. */
  async printToPdf({ html, page: { width, height, margin } }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    return uri;
  },
};
