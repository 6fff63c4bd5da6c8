import { standInUrl } from "./platform/phone-links.web";

/** In the browser, the phone's Bluetooth is set on the stand-in's control page. */
export function openSystemSettings(): void {
  open(standInUrl, "_blank", "noopener");
}
