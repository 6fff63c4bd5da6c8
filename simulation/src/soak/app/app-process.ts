import type { ClientPlatform, KeyValueStorage } from "@relay-control/unit-client";
import type { RadioConnection } from "@relay-control/unit-protocol";

import { Suspension } from "../../world/suspension";
import { checkScanLimit } from "../checks/radio-checker";
import { checkSend } from "../checks/request-checker";
import { checkNoSecret } from "../checks/secret-checker";
import { recordTraffic } from "../records/record-traffic";
import type { TrackedPhone } from "../records/tracked-phone";
import type { TrackedUnit } from "../records/tracked-unit";

/** One launch of the app: the platform that its client gets, until the phone kills it. */
export class AppProcess {
  readonly suspension: Suspension;
  readonly platform: ClientPlatform;
  isKilled = false;
  /** Setup scans at the user's word, whatever the limit. */
  isInSetup = false;
  private storageFaults = 0;
  private readonly scanStarts: number[] = [];
  private readonly connections: RadioConnection[] = [];

  constructor(
    private readonly phone: TrackedPhone,
    private readonly units: TrackedUnit[],
  ) {
    const { platform, time } = phone.device;
    const links = recordTraffic(platform, phone, units, (exchange) => checkSend(exchange, units));
    const connect: typeof links.radio.connect = (id, onLost) => {
      const connection = links.radio.connect(id, onLost);
      this.connections.push(connection);
      if (this.isKilled) connection.close();
      return connection;
    };
    const scan: typeof links.radio.scan = (onFound, onFault) => {
      if (!this.isInSetup) checkScanLimit(phone, this.scanStarts);
      phone.run.trace?.(`${phone.name} scans`);
      this.scanStarts.push(phone.run.now());
      return links.radio.scan(onFound, onFault);
    };
    this.suspension = new Suspension(time);
    const adapted = this.suspension.adapt({
      ...platform,
      fetch: (url, options) => (this.isKilled ? new Promise(() => {}) : links.fetch(url, options)),
      radio: { ...links.radio, connect, scan },
      log(entry) {
        const text = JSON.stringify(entry);
        checkNoSecret(phone, units, text);
        if (entry.kind === "unexpected") phone.run.report("crash", `${phone.name} logged ${text}`);
      },
      storage: this.wrapStorage(platform.storage),
    });
    const now = (): number => time.now() + phone.clockOffsetMs;
    this.platform = { ...adapted, clock: { ...adapted.clock, now } };
  }

  /** From now on nothing that its client does reaches the storage or a unit. */
  kill(): void {
    this.isKilled = true;
    // Its timers go on only to hang up the requests that are out, as the phone would.
    this.suspension.resume();
    for (const connection of this.connections) connection.close();
  }

  /** For a call that tells its screen of a storage fault by throwing. False if it did. */
  allowingStorageFaults(call: () => void): boolean {
    const before = this.storageFaults;
    try {
      call();
      return true;
    } catch (error) {
      if (this.storageFaults === before) throw error;
      return false;
    }
  }

  private wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    const { phone, units } = this;
    const mayFail = (call: keyof TrackedPhone["storageFailures"], key: string): void => {
      const percent = phone.storageFailures[call];
      if (this.isKilled || percent === 0 || !phone.run.random.chance(percent)) return;
      phone.run.trace?.(`${phone.name} fails to ${call} ${key}`);
      this.storageFaults += 1;
      throw new Error("The storage failed");
    };
    return {
      keys: () => storage.keys(),
      read(key) {
        mayFail("read", key);
        return storage.read(key);
      },
      write: (key, value) => {
        checkNoSecret(phone, units, `${key} ${value}`);
        mayFail("write", key);
        if (!this.isKilled) storage.write(key, value);
      },
      remove: (key) => {
        mayFail("remove", key);
        if (!this.isKilled) storage.remove(key);
      },
    };
  }
}
