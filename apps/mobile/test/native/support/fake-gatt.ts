import { LARGEST_MTU, sleep } from "@relay-control/unit-protocol";

import { bleError } from "./ble-errors";
import type { FakeBlePlx } from "./fake-ble-plx";
import { ANDROID_11, ANDROID_14 } from "./models";

const DISCOVERY_MS = 200;
const SUBSCRIBE_MS = 30;
const IOS_DISCONNECT_MS = 40;
const SUPERVISION_TIMEOUT = { attErrorCode: 8 };

/** One native connection, from the attempt to its end, over a stand-in's virtual connection. */
export class FakeGatt {
  phase: "connecting" | "connected" | "ended" = "connecting";
  isDiscovered = false;
  private hasWritten = false;
  mtu = 23;
  private readonly virtual;
  private readonly pending = new Set<(error: Error) => void>();
  private subscribed: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly ble: FakeBlePlx,
    private readonly id: string,
    private readonly unit,
  ) {
    this.virtual = ble.air.connect(unit.bleId, () =>
      this.end(bleError("disconnected", this.isIos ? { iosErrorCode: 6 } : SUPERVISION_TIMEOUT)),
    );
  }

  private get isIos() {
    return this.ble.model.os === "ios";
  }

  get device() {
    return { id: this.id, name: null, mtu: this.mtu };
  }

  connect() {
    return this.operation(async () => {
      await this.virtual.opened;
      if (this.ble.failingConnects > 0) {
        this.ble.failingConnects -= 1;
        this.end(bleError("disconnected", { androidErrorCode: 133 }));
      } else if (this.isIos && this.unit.conditions.pairing === "stale") {
        this.end(bleError("connectionFailed", { iosErrorCode: 14 }));
      } else this.phase = "connected";
      return this.device;
    });
  }

  discover() {
    return this.operation(async () => {
      await sleep(this.ble.clock, DISCOVERY_MS);
      // iOS negotiates by itself, a little after connecting.
      if (this.isIos) this.mtu = await this.virtual.requestMtu(LARGEST_MTU);
      this.isDiscovered = true;
      return this.device;
    });
  }

  requestMtu(wanted: number) {
    return this.operation(async () => {
      if (this.ble.refusesMtu) throw bleError("mtuChangeFailed");
      const asked = this.ble.model === ANDROID_14 ? LARGEST_MTU : wanted;
      if (!this.isIos) this.mtu = await this.virtual.requestMtu(asked);
      return this.device;
    });
  }

  /** Says nothing once it is ready, and stays pending until it fails or is cancelled. */
  monitor(transactionId: string) {
    return this.operation(
      () =>
        new Promise((_, reject) => {
          this.ble.transactions.set(transactionId, () => reject(bleError("cancelled")));
          this.subscribed = sleep(this.ble.clock, SUBSCRIBE_MS).then(() => {
            if (this.ble.pairsOnSubscribe && this.unit.conditions.pairing === "refused") {
              reject(bleError("notifyChangeFailed", { attErrorCode: 15 }));
              return new Promise(() => {});
            }
            this.virtual.listen((chunk) => {
              const value = Buffer.from(chunk).toString("base64");
              this.ble.emit("ReadEvent", [null, { value }, transactionId]);
            });
          });
        }),
    );
  }

  write(base64: string) {
    return this.operation(async () => {
      const chunk = Buffer.from(base64, "base64");
      this.ble.writtenSizes.push(chunk.length);
      await this.subscribed;
      await this.pairAndWrite(chunk).catch(({ kind }) => {
        if (kind === "pairingStale") this.end(bleError("disconnected", { attErrorCode: 6 }));
        throw bleError("writeFailed", kind === "pairingRefused" ? this.refusal : {});
      });
      return { value: base64 };
    });
  }

  /** Android is done at once. iOS answers when the link is really down. */
  async cancel() {
    if (this.isIos && this.phase === "connected") await sleep(this.ble.clock, IOS_DISCONNECT_MS);
    this.end(bleError("cancelled"));
    return this.device;
  }

  /** The first write raises the pairing dialog, unless the pairing needs no answer. */
  private pairAndWrite(chunk: Buffer) {
    const asksUser = !this.hasWritten && ["slow", "refused"].includes(this.unit.conditions.pairing);
    this.hasWritten = true;
    const write = () => this.virtual.write(chunk);
    return asksUser ? this.ble.settings.askToPair(write) : write();
  }

  private get refusal() {
    if (this.isIos) return { attErrorCode: 15 };
    return this.ble.model === ANDROID_11 ? { attErrorCode: 5 } : { androidErrorCode: 137 };
  }

  private end(error: Error) {
    if (this.phase === "ended") return;
    const isAnnounced = this.phase === "connected" || !this.isIos;
    this.phase = "ended";
    this.virtual.close();
    // The event carries no reason, and comes ahead of the rejections that do.
    if (isAnnounced) this.ble.emit("DisconnectionEvent", [null, { id: this.id }]);
    for (const reject of this.pending) this.ble.clock.after(5, () => reject(error));
  }

  private operation(work: () => Promise<unknown>) {
    return new Promise((resolve, reject) => {
      const unlessEnded = (settle) => (outcome) => {
        if (this.phase === "ended") return;
        this.pending.delete(reject);
        settle(outcome);
      };
      this.pending.add(reject);
      work().then(unlessEnded(resolve), unlessEnded(reject));
    });
  }
}
