const { version } = require("./package.json");

const APPLICATION_ID = process.env.APPLICATION_ID ?? "app.roundbook";
const BRAND_COLOR = "#7C3AED";
const API_URL = process.env.API_URL;
const PASSKEY_DOMAIN = process.env.PASSKEY_DOMAIN;

// Only a debug build allows cleartext HTTP.
const isReleaseBuild = ["preview", "production"].includes(process.env.EAS_BUILD_PROFILE);
if (isReleaseBuild && !API_URL?.startsWith("https://")) {
  throw new Error(`A release build needs an https API_URL, got: ${API_URL}`);
}

// locales/ar.json translates these.
const cameraPermission =
  "Roundbook uses the camera to scan equipment codes and to take photos and videos for reports.";
const microphonePermission =
  "Roundbook uses the microphone to record voice notes and videos for reports.";
const photosPermission =
  "Roundbook attaches the photos, videos and floor plans that you choose to your work.";
const locationWhenInUsePermission =
  "Roundbook uses your location to show nearby sites and the distance to each stop.";
const nfcPermission = "Roundbook reads NFC tags to identify equipment.";

const plugins = [
  "@react-native-community/datetimepicker",
  "@rnmapbox/maps",
  ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
  "expo-background-task",
  ["expo-camera", { cameraPermission, microphonePermission }],
  ["expo-image-picker", { cameraPermission, microphonePermission, photosPermission }],
  // React Native allows right-to-left layout by default. With supportsRTL, iOS would reset the
  // direction to the device's language on each start, undoing the app's language setting.
  ["expo-localization", { supportedLocales: ["en", "ar"] }],
  [
    "expo-location",
    {
      locationWhenInUsePermission,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "expo-splash-screen",
    { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BRAND_COLOR },
  ],
  [
    "react-native-nfc-manager",
    {
      nfcPermission,
      // The App Store refuses the NDEF entitlement, and reading a UID needs only TAG.
      includeNdefEntitlement: false,
      // iOS polls ISO 7816 and FeliCa tags only for listed applications: here, NDEF's.
      selectIdentifiers: ["D2760000850101"],
      systemCodes: ["12FC"],
    },
  ],
];

module.exports = {
  name: "Roundbook",
  slug: "roundbook",
  scheme: "roundbook",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: { ar: "./locales/ar.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: PASSKEY_DOMAIN ? [`webcredentials:${PASSKEY_DOMAIN}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    // The device database holds customer data, which must not reach a personal cloud backup.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins,
  extra: { apiUrl: API_URL, mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN },
};
