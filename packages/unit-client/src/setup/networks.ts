import { ssidSchema, wifiPasswordSchema, type WifiNetwork } from "@relay-control/unit-protocol";

/** Strongest first, one per name and security. Hidden networks have no name to list. */
export function listNetworks(accessPoints: WifiNetwork[]): WifiNetwork[] {
  const strongest = new Map<string, WifiNetwork>();
  for (const point of [...accessPoints].sort((a, b) => b.rssi - a.rssi)) {
    const key = networkKey(point);
    if (point.ssid !== "" && !strongest.has(key)) strongest.set(key, point);
  }
  return [...strongest.values()];
}

export function networkKey({ ssid, secured }: WifiNetwork): string {
  return `${secured ? "secured" : "open"}:${ssid}`;
}

export type CredentialFlaw = "empty" | "tooLong";

export function ssidFlaw(ssid: string): CredentialFlaw | null {
  if (ssid === "") return "empty";
  return ssidSchema.safeParse(ssid).success ? null : "tooLong";
}

/** Short passwords pass: WPA2 wants eight characters, but other schemes take fewer. */
export function wifiPasswordFlaw(password: string, isRequired: boolean): CredentialFlaw | null {
  if (password === "") return isRequired ? "empty" : null;
  return wifiPasswordSchema.safeParse(password).success ? null : "tooLong";
}
