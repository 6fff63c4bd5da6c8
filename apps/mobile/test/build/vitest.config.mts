import { defineConfig } from "vitest/config";

// Apart from the unit tests, because these wait for Metro and prebuild.
export default defineConfig({
  cacheDir: "../../node_modules/.vite",
  test: { testTimeout: 120_000, hookTimeout: 900_000 },
});
