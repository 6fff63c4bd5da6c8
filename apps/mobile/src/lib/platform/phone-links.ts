import { fetch } from "expo/fetch";

import { systemClock } from "@relay-control/unit-protocol";

import { BleRadio } from "./ble-radio";
import type { PhoneLinks } from "./links";
import { phoneSystem } from "./phone-system";

function radioOptions(): Pick<PhoneLinks, "radio" | "allowLoopback"> {
  // A `require` under `__DEV__` is what Metro leaves out of a release bundle.
  if (__DEV__ && process.env.EXPO_PUBLIC_STAND_IN_URL) {
    const { socketRadio } = require("./socket-radio") as typeof import("./socket-radio");
    return { radio: socketRadio(process.env.EXPO_PUBLIC_STAND_IN_URL), allowLoopback: true };
  }
  return { radio: new BleRadio(phoneSystem.bluetoothAccess, systemClock), allowLoopback: false };
}

export const phoneLinks: PhoneLinks = {
  // Android resends a POST when a reused connection fails, and one wrong PIN would count twice.
  fetch: (url, options) =>
    fetch(url, { ...options, headers: { ...options.headers, Connection: "close" } }),
  network: phoneSystem.network(systemClock),
  ...radioOptions(),
};
