import type { PhoneLinks } from "./links";
import { socketRadio } from "./socket-radio";

const NETWORK_EVENTS = ["online", "offline"];

// The stand-in writes its address into the page that it serves.
export const standInUrl =
  document.querySelector<HTMLMetaElement>("meta[name=stand-in]")?.content ??
  process.env.EXPO_PUBLIC_STAND_IN_URL ??
  "";

/** The browser build only ever talks to the stand-in. */
export const phoneLinks: PhoneLinks = {
  fetch: (url, options) => fetch(url, options),
  radio: socketRadio(standInUrl),
  allowLoopback: true,
  network: {
    // Loopback works on a computer with no network, where `navigator.onLine` is false.
    ensureWifi: async () => true,
    reportFailure: () => {},
    onChange(listener) {
      for (const event of NETWORK_EVENTS) addEventListener(event, listener);
      return () => NETWORK_EVENTS.forEach((event) => removeEventListener(event, listener));
    },
  },
};
