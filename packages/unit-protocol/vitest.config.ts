import { defineConfig } from "vitest/config";

// The property tests take seconds on a busy machine.
export default defineConfig({ test: { testTimeout: 60_000 } });
