import { expect, test, vi } from "vitest";

import { bootPhone } from "./support/boot-phone";
import { MODELS } from "./support/models";

test.each(MODELS)("a release build on $name ignores the stand-in's address", async (model) => {
  vi.stubEnv("EXPO_PUBLIC_STAND_IN_URL", "http://127.0.0.1:1");
  const { time, links, ble } = await bootPhone(model);
  expect(links.allowLoopback).toBe(false);
  await time.finish(links.radio.state());
  expect(ble.isStarted).toBe(true);
});
