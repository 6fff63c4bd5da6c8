import { fileURLToPath } from "node:url";

import removeFlowTypes from "flow-remove-types";
import { defineConfig } from "vitest/config";

const NET_INFO = "@react-native-community/netinfo";

export default defineConfig({
  plugins: [
    {
      name: "remove-flow-types",
      enforce: "pre",
      transform: (code, id) =>
        id.includes("/react-native-ble-plx/src/")
          ? removeFlowTypes(code, { all: true, ignoreUninitializedFields: true }).toString()
          : undefined,
    },
  ],
  resolve: {
    alias: [
      { find: /^@\//, replacement: fileURLToPath(new URL("./src/", import.meta.url)) },
      // Its compiled form would `require` the real react-native, past any mock.
      { find: new RegExp(`^${NET_INFO}$`), replacement: `${NET_INFO}/src/index.ts` },
    ],
    extensions: [".ts", ".tsx", ".mjs", ".js", ".json", ".ios.ts"],
  },
  test: {
    name: "mobile",
    include: ["test/native/**/*.test.ts", "test/lib/**/*.test.ts"],
    // Each pretend phone loads the native libraries afresh, and some tests wait out real deadlines.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    unstubGlobals: true,
    unstubEnvs: true,
    server: { deps: { inline: ["react-native-ble-plx", "react-native-wifi-reborn", NET_INFO] } },
  },
});
