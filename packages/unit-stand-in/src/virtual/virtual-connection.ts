import {
  chunkSize,
  DEFAULT_MTU,
  encodeText,
  LineDecoder,
  LinkError,
  MAX_REQUEST_BYTES,
  toChunks,
  type Cancel,
  type Clock,
  type RadioConnection,
} from "@relay-control/unit-protocol";

import { deliver, FILLER } from "../model/delivery";
import type { BluetoothPeer, SimulatedUnit } from "../model/simulated-unit";
import type { LinkModel } from "./link-model";

const LOOK_AGAIN_MS = 100;
const SLOW_PAIRING_MS = 8000;

function lineOf(unit: SimulatedUnit, reply: Uint8Array): Uint8Array {
  const ending = unit.isMinimal ? "\r\n\0" : unit.conditions.trailingNul ? "\n\0" : "\n";
  return Uint8Array.from([...reply, ...encodeText(ending)]);
}

/** One phone's connection to one unit. It carries no value longer than the MTU allows. */
export class VirtualConnection implements RadioConnection, BluetoothPeer {
  readonly opened: Promise<void>;
  private mtu = DEFAULT_MTU;
  private paired = false;
  private closed = false;
  private onChunk: ((chunk: Uint8Array) => void) | null = null;
  private outbox: Promise<void> = Promise.resolve();
  private readonly requests = new LineDecoder(MAX_REQUEST_BYTES);
  private readonly waits = new Set<Cancel>();

  constructor(
    private readonly unit: SimulatedUnit | undefined,
    private readonly link: LinkModel,
    private readonly clock: Clock,
    private readonly onEnd: (lost: boolean) => void,
  ) {
    this.opened = this.open();
  }

  async requestMtu(wanted: number): Promise<number> {
    await this.wait(this.link.bluetoothWriteMs);
    this.mtu = Math.max(DEFAULT_MTU, Math.min(wanted, this.connectedUnit().conditions.maxMtu));
    return this.mtu;
  }

  listen(onChunk: (chunk: Uint8Array) => void): void {
    this.onChunk = onChunk;
  }

  async write(chunk: Uint8Array): Promise<void> {
    const unit = this.connectedUnit();
    if (chunk.length > chunkSize(this.mtu)) throw new LinkError("dropped");
    if (!this.paired) await this.pair(unit);
    await this.wait(this.link.bluetoothWriteMs);
    for (const line of this.requests.push(chunk)) {
      // Rejects only when the connection ends, which its owner hears of separately.
      this.respond(unit, line === "tooLong" ? new Uint8Array() : line).catch(() => {});
    }
  }

  close(): void {
    this.end(false);
  }

  drop(): void {
    this.end(this.unit?.peer === this);
  }

  private end(lost: boolean): void {
    if (this.closed) return;
    this.closed = true;
    if (this.unit?.peer === this) this.unit.peer = null;
    for (const cancel of this.waits) cancel();
    this.onEnd(lost);
  }

  private async open(): Promise<void> {
    const { unit } = this;
    do {
      while (!unit?.isAdvertising) await this.wait(LOOK_AGAIN_MS);
      await this.wait(this.link.bluetoothConnectMs);
    } while (!unit.isAdvertising);
    unit.peer = this;
  }

  private connectedUnit(): SimulatedUnit {
    if (this.unit?.peer !== this) throw new LinkError("dropped");
    return this.unit;
  }

  private async pair({ conditions: { pairing } }: SimulatedUnit): Promise<void> {
    if (pairing === "refused") throw new LinkError("pairingRefused");
    if (pairing === "stale") throw new LinkError("pairingStale");
    if (pairing === "slow") await this.wait(SLOW_PAIRING_MS);
    this.paired = true;
  }

  private async respond(unit: SimulatedUnit, message: Uint8Array): Promise<void> {
    const delivery = await deliver(unit, message, this);
    if (delivery === "nothing") return;
    if (delivery === "endless") {
      for (;;) await this.notify([FILLER.subarray(0, chunkSize(this.mtu))]);
    }
    this.outbox = this.outbox.then(() => this.notify(toChunks(lineOf(unit, delivery), this.mtu)));
    await this.outbox;
  }

  private async notify(chunks: Uint8Array[]): Promise<void> {
    for (const chunk of chunks) {
      await this.wait(this.link.bluetoothNotifyMs);
      this.onChunk?.(chunk);
    }
  }

  /** Rejects if the connection ends first. */
  private wait(ms: number): Promise<void> {
    return new Promise((resolve, reject) => {
      if (this.closed) return reject(new LinkError("dropped"));
      const stopTimer = this.clock.after(ms, () => {
        this.waits.delete(cancel);
        resolve();
      });
      const cancel = (): void => {
        stopTimer();
        reject(new LinkError("dropped"));
      };
      this.waits.add(cancel);
    });
  }
}
