import * as ImagePicker from "expo-image-picker";

const ERROR_STATUSES = {
  ERR_USER_REJECTED_PERMISSIONS: "denied",
  ERR_MISSING_CAMERA_PERMISSION: "denied",
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: "unavailable",
};

function getAssetUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

async function launchPicker(launchNativePicker, options) {
  try {
    const result = await launchNativePicker({ mediaTypes: ["images"], quality: 1, ...options });
    return { status: result.canceled ? "cancelled" : "picked", uris: getAssetUris(result) };
  } catch (error) {
    if (!ERROR_STATUSES[error.code]) throw error;
    return { status: ERROR_STATUSES[error.code], uris: [] };
  }
}

/**
 * A pick returns `{ status, uris }`; `status` is "picked", "cancelled", "denied" or "unavailable".
 */
export const imagePicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? launchPicker(ImagePicker.launchCameraAsync) : { status: "denied", uris: [] };
  },

  // The system picker needs no permission and returns only the chosen images, so none is requested.
  async pickFromLibrary(maxCount) {
    const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
    if (status === "denied") return { status, uris: [] };
    return launchPicker(ImagePicker.launchImageLibraryAsync, {
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
  },

  /** Returns what was picked while Android had destroyed the app's activity. */
  takePendingUris: async () => getAssetUris(await ImagePicker.getPendingResultAsync()),
};
