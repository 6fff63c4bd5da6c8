import {
  hasUndecodedBytes,
  ssidSchema,
  wifiPasswordSchema,
  type WifiNetwork,
} from "@relay-control/unit-protocol";

const NO_SIGNAL = -1000;

/** Strongest first, one per name and security. Hidden networks have no name to list. */
export function listNetworks(accessPoints: WifiNetwork[]): WifiNetwork[] {
  const strongest = new Map<string, WifiNetwork>();
  for (const point of [...accessPoints].sort(
    (a, b) => (b.rssi ?? NO_SIGNAL) - (a.rssi ?? NO_SIGNAL),
  )) {
    const key = networkKey(point);
    if (point.ssid !== "" && !strongest.has(key)) strongest.set(key, point);
  }
  return [...strongest.values()];
}

export function networkKey({ ssid, secured }: WifiNetwork): string {
  return `${secured ? "secured" : "open"}:${ssid}`;
}

export type Credentials = { ssid: string; pass: string };

export type CredentialError = "empty" | "tooLong";

/** A name that came as bytes other than UTF-8 is `undecoded`: no request can spell it. */
export function validateSsid(ssid: string): CredentialError | "undecoded" | null {
  if (ssid === "") return "empty";
  if (hasUndecodedBytes(ssid)) return "undecoded";
  return ssidSchema.safeParse(ssid).success ? null : "tooLong";
}

/** Short passwords pass: WPA2 wants eight characters, but other schemes take fewer. */
export function validateWifiPassword(
  password: string,
  isRequired: boolean,
): CredentialError | null {
  if (password === "") return isRequired ? "empty" : null;
  return wifiPasswordSchema.safeParse(password).success ? null : "tooLong";
}
