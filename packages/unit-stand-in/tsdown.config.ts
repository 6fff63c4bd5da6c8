import { defineConfig } from "tsdown";

export default defineConfig({
  // `dist` must stay one level deep, like `src`: package-files.ts finds its folders from there.
  entry: "src/cli.ts",
  platform: "node",
  target: "node20.19",
  dts: false,
  // The protocol package is not published, so it is inlined along with what only it needs.
  deps: { alwaysBundle: ["@relay-control/unit-protocol"], onlyBundle: ["dequal"] },
});
