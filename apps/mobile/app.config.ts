import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const GROUND = "#191919";

const config: ExpoConfig = {
  name: "Relay Control",
  slug: "relay-device-control",
  version,
  scheme: "relay-control",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: GROUND,
  web: { output: "single" },
  plugins: ["expo-router"],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
