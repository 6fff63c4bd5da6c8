import { randomUUID } from "expo-crypto";

import type { ClientPlatform } from "@relay-control/unit-client";
import { systemClock } from "@relay-control/unit-protocol";

import { foreground } from "./foreground";
import { log } from "./log";
import { phoneLinks } from "./phone-links";
import { storage } from "./storage";

export const platform: ClientPlatform = {
  clock: systemClock,
  storage,
  foreground,
  log,
  newId: randomUUID,
  ...phoneLinks,
};
