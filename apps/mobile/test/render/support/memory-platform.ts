import type { ClientPlatform } from "@relay-control/unit-client";
import { LinkError, systemClock } from "@relay-control/unit-protocol";

import { saveUnit } from "./saved-unit";

const entries = new Map<string, string>();
const nothing = (): void => {};

/** A phone that has one saved unit and can't reach it. It opens no socket. */
export const platform: ClientPlatform = {
  clock: systemClock,
  fetch: () => Promise.reject(new TypeError("Network request failed")),
  radio: {
    state: async () => "off",
    requestPermission: async () => {},
    scan: () => nothing,
    connect() {
      throw new LinkError("dropped");
    },
  },
  storage: {
    keys: () => [...entries.keys()],
    read: (key) => entries.get(key),
    write: (key, value) => void entries.set(key, value),
    remove: (key) => void entries.delete(key),
  },
  network: { ensureWifi: async () => true, reportFailure: nothing, onChange: () => nothing },
  foreground: { isActive: () => true, onChange: () => nothing },
  newId: () => "new-unit",
  allowLoopback: true,
};

saveUnit(platform.storage);
