import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = "app.relaycontrol.mobile";
const GROUND = "#191919";

// The Spanish is machine-translated.
const IOS_USAGE_TEXTS = {
  en: {
    NSBluetoothAlwaysUsageDescription:
      "Bluetooth is used to set up your relay units, and to reach them when Wi-Fi is down.",
    NSLocalNetworkUsageDescription:
      "Your local network is used to watch and control your relay units. Nothing is sent to the internet.",
  },
  es: {
    NSBluetoothAlwaysUsageDescription:
      "El Bluetooth se usa para configurar tus unidades de relés y para comunicarse con ellas cuando no hay Wi-Fi.",
    NSLocalNetworkUsageDescription:
      "Tu red local se usa para supervisar y controlar tus unidades de relés. No se envía nada a internet.",
  },
};

const config: ExpoConfig = {
  name: "Relay Control",
  slug: "relay-device-control",
  version,
  scheme: "relay-control",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: GROUND,
  icon: "./assets/icon.png",
  updates: { enabled: false },
  locales: { en: { ios: IOS_USAGE_TEXTS.en }, es: { ios: IOS_USAGE_TEXTS.es } },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_USAGE_TEXTS.en,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      ReactNetworkForceWifiOnly: true,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: GROUND },
    allowBackup: false,
    // Expo's template or a library's manifest asks for each of these, and the app uses none.
    blockedPermissions: [
      "android.permission.CHANGE_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    "expo-router",
    "expo-dev-client",
    ["expo-localization", { supportedLocales: Object.keys(IOS_USAGE_TEXTS) }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 180, backgroundColor: GROUND },
    ],
    [
      "expo-build-properties",
      // Units speak plain HTTP. The development inspector would record the PINs in it.
      {
        android: { usesCleartextTraffic: true, networkInspector: false },
        // The iOS 27 SDK stops an app at launch unless it has the scene life cycle.
        ios: { enableSceneSupport: true, networkInspector: false },
      },
    ],
    ["react-native-ble-plx", { neverForLocation: true }],
    "./plugins/with-android-limits",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
