import type { TrackedPhone } from "../records/tracked-phone";

const MOST_CONNECTIONS = 4;
/** Android refuses a sixth scan in 30 s. */
const MOST_SCANS = 5;
const SCAN_WINDOW_MS = 30_000;

/** For a scan that no user asked for. `earlier` are the starts of this launch's scans so far. */
export function checkScanLimit(phone: TrackedPhone, earlier: number[]): void {
  const now = phone.run.now();
  const since = earlier.at(-MOST_SCANS) ?? -Infinity;
  // With no timer left running between scans, the app has only the phone's clock to count by.
  if (now - since >= SCAN_WINDOW_MS || phone.interruptionsIn(since, now, ["clock"]).length > 0)
    return;
  phone.run.report("radio", `${phone.name} scanned too often`);
}

export function checkConnections({ name, run, device }: TrackedPhone): void {
  const { mostConnections, mostOpening } = device.radio.report();
  if (mostConnections <= MOST_CONNECTIONS && mostOpening <= 1) return;
  run.report(
    "radio",
    `${name} held ${mostConnections} connections, and opened ${mostOpening} at once`,
  );
}
