const path = require("node:path");
const { withEntitlementsPlist } = require("expo/config-plugins");
const { version } = require("./package.json");

const APPLICATION_ID = "app.nameplate";
const BRAND_COLOR = "#096C8E";
const CAMERA_PURPOSE =
  "Nameplate uses the camera to scan barcodes and to photograph your items and receipts.";
const PHOTOS_PURPOSE = "Nameplate adds the photos that you choose to your items.";

/** expo-notifications always adds the push entitlement, which local reminders do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

module.exports = ({ projectRoot }) => {
  const getAssetPath = (fileName) =>
    `./${path.relative(projectRoot, path.join(__dirname, "assets", fileName))}`;

  // Mods run in reverse order of registration, so this one runs after those of `plugins`.
  return withoutPushEntitlement({
    name: "Nameplate",
    slug: "nameplate",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: getAssetPath("icon.png"),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath("adaptive-icon.png"),
        monochromeImage: getAssetPath("monochrome-icon.png"),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.READ_EXTERNAL_STORAGE",
        "com.google.android.c2dm.permission.RECEIVE",
      ],
    },
    plugins: [
      [
        "expo-camera",
        {
          cameraPermission: CAMERA_PURPOSE,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: CAMERA_PURPOSE,
          photosPermission: PHOTOS_PURPOSE,
          microphonePermission: false,
        },
      ],
      ["expo-notifications", { icon: getAssetPath("notification-icon.png"), color: BRAND_COLOR }],
      [
        "expo-splash-screen",
        {
          image: getAssetPath("splash-icon.png"),
          imageWidth: 160,
          backgroundColor: "#F3F6F8",
          dark: { backgroundColor: "#101416" },
        },
      ],
      "@react-native-community/datetimepicker",
      "expo-localization",
    ],
    extra: {
      lookupBaseUrl: process.env.LOOKUP_BASE_URL ?? "https://world.openfoodfacts.org",
      lookupContact: process.env.LOOKUP_CONTACT ?? "",
    },
  });
};
