import { defineConfig } from "tsdown";

export default defineConfig({
  // `dist` must stay one level deep, like `src`: package-files.ts finds its folders from there.
  entry: { cli: "src/cli.ts", "check-unit": "../unit-check/src/cli.ts" },
  platform: "node",
  target: "node20.19",
  dts: false,
  // Everything is inlined, since an install from git gets none of this package's dependencies.
  deps: { alwaysBundle: [/./], onlyBundle: false },
});
