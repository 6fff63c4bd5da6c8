import { defineConfig } from "vitest/config";

// Starting the command, and its real countdown, take seconds on a busy machine.
export default defineConfig({ test: { testTimeout: 60_000 } });
