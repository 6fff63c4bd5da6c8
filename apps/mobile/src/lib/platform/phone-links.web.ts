import type { PhoneLinks } from "./links";
import { socketNetwork } from "./socket-network";
import { socketRadio } from "./socket-radio";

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
  network: socketNetwork(standInUrl),
};
