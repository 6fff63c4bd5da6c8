import {
  DEFAULT_MTU,
  frameLine,
  LARGEST_MTU,
  LineDecoder,
  LinkFault,
  MAX_REPLY_BYTES,
  PAIRING_DEADLINE_MS,
  readReply,
  REPLY_DEADLINE_MS,
  WIFI_JOIN_DEADLINE_MS,
  WIFI_SCAN_DEADLINE_MS,
  type Clock,
  type Operation,
  type Radio,
  type RadioConnection,
  type ReplyTo,
  type RequestOf,
  type UnitLink,
} from "@relay-control/unit-protocol";

import { Deadline } from "../support/deadline";

const CONNECT_DEADLINE_MS = 6000;
/** A reply that keeps trickling is never silent, so it also gets a limit on the whole. */
const WHOLE_REPLY_FACTOR = 3;

const SLOW_OPERATIONS: Partial<Record<Operation, number>> = {
  wifiScan: WIFI_SCAN_DEADLINE_MS,
  wifiSet: WIFI_JOIN_DEADLINE_MS,
};

type AwaitedReply = {
  onProgress(): void;
  resolve(text: string): void;
  reject(fault: LinkFault): void;
};

/** One Bluetooth connection. Any fault ends it, so that a late reply never answers a new request. */
export class BluetoothLink implements UnitLink {
  private readonly connection: RadioConnection;
  private readonly decoder = new LineDecoder(MAX_REPLY_BYTES);
  private mtu = DEFAULT_MTU;
  private mayBePairing = true;
  private awaited: AwaitedReply | null = null;
  private ended = false;

  constructor(
    radio: Radio,
    id: string,
    private readonly clock: Clock,
    private readonly onClosed: () => void = () => {},
  ) {
    this.connection = radio.connect(id, () => this.close());
  }

  get isClosed(): boolean {
    return this.ended;
  }

  async open(): Promise<void> {
    try {
      await Deadline.run(this.clock, CONNECT_DEADLINE_MS, () => this.connection.opened);
      this.mtu = await Deadline.run(this.clock, REPLY_DEADLINE_MS, () =>
        this.connection.requestMtu(LARGEST_MTU),
      ).catch(() => DEFAULT_MTU);
      if (this.ended) throw new LinkFault("dropped");
      this.connection.listen((chunk) => this.receive(chunk));
    } catch (error) {
      this.close();
      throw error;
    }
  }

  async send<Op extends Operation>(request: RequestOf<Op>): Promise<ReplyTo<Op>> {
    try {
      return readReply(request, await this.exchange(request));
    } catch (error) {
      if (error instanceof LinkFault) this.close(error);
      throw error;
    }
  }

  close(fault = new LinkFault("dropped")): void {
    if (this.ended) return;
    this.ended = true;
    this.connection.close();
    this.awaited?.reject(fault);
    this.awaited = null;
    this.onClosed();
  }

  private exchange(request: RequestOf<Operation>): Promise<string> {
    if (this.ended) return Promise.reject(new LinkFault("dropped"));
    const patienceMs = SLOW_OPERATIONS[request.op] ?? REPLY_DEADLINE_MS;
    const firstWriteMs = this.mayBePairing ? PAIRING_DEADLINE_MS : REPLY_DEADLINE_MS;

    return Deadline.run(this.clock, firstWriteMs, (silence) => {
      let giveUpAt = Infinity;
      const onProgress = (): void =>
        silence.reset(Math.min(REPLY_DEADLINE_MS, giveUpAt - this.clock.now()));
      const write = async (): Promise<void> => {
        for (const chunk of frameLine(JSON.stringify(request), this.mtu)) {
          // After a suspended app, the rest of a change must not go out.
          if (silence.isOver) throw new LinkFault("silence");
          await this.connection.write(chunk);
          this.mayBePairing = false;
          onProgress();
        }
        giveUpAt = this.clock.now() + patienceMs * WHOLE_REPLY_FACTOR;
        silence.reset(patienceMs);
      };
      const reply = new Promise<string>((resolve, reject) => {
        this.awaited = { onProgress, resolve, reject };
      });
      // A reply can overtake the last write's acknowledgement, which the next write must wait for.
      return Promise.all([reply, write()]).then(([text]) => text);
    });
  }

  private receive(chunk: Uint8Array): void {
    const { awaited } = this;
    const [line, ...surplus] = this.decoder.push(chunk);
    // Bytes that nobody asked for would be taken for the next reply.
    if (!awaited || (line && "flaw" in line)) return this.close(new LinkFault("badReply"));
    if (!line) return awaited.onProgress();
    if (surplus.length > 0 || this.decoder.isMidLine) return this.close(new LinkFault("badReply"));
    this.awaited = null;
    awaited.resolve(line.text);
  }
}
