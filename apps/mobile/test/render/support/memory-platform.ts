import type { ClientPlatform } from "@relay-control/unit-client";
import { LinkError, systemClock, type Fetch } from "@relay-control/unit-protocol";

import { saveUnit } from "./saved-unit";

const entries = new Map<string, string>();
const nothing = (): void => {};

/** Empty, until a test puts a unit on it. */
export const lan: { fetch: Fetch } = {
  fetch: () => Promise.reject(new TypeError("Network request failed")),
};

/** A phone that has one saved unit. It opens no socket. */
export const platform: ClientPlatform = {
  clock: systemClock,
  fetch: (url, options) => lan.fetch(url, options),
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
  log(entry) {
    // Nothing catches it, so it fails the test.
    if (entry.kind === "unexpected") void Promise.reject(new Error(JSON.stringify(entry)));
  },
  newId: () => "new-unit",
  allowLoopback: true,
};

saveUnit(platform);
