import { join } from "node:path";

import { jest } from "@jest/globals";
import { act, renderRouter } from "expo-router/testing-library";
import type { ComponentType } from "react";

export const APP_DIR = join(__dirname, "../../../src/app");

/** Opens the real app at an address. `overrides` take the place of single routes. */
export async function openApp(
  initialUrl: string,
  overrides: Record<string, ComponentType> = {},
): Promise<void> {
  renderRouter({ appDir: APP_DIR, overrides }, { initialUrl });
  // Lets the fonts load and the first attempts to reach the unit fail.
  await act(() => jest.advanceTimersByTimeAsync(100));
}
