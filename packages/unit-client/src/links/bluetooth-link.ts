import {
  decodeText,
  DEFAULT_MTU,
  frameLine,
  LARGEST_MTU,
  LineDecoder,
  LinkError,
  MAX_REPLY_BYTES,
  PAIRING_DEADLINE_MS,
  readReply,
  REPLY_DEADLINE_MS,
  replyDeadlineMs,
  type Clock,
  type Operation,
  type Radio,
  type RadioConnection,
  type ReplyTo,
  type RequestOf,
  type UnitLink,
} from "@relay-control/unit-protocol";

import { withLinkDeadline } from "./link-deadline";

export const CONNECT_DEADLINE_MS = 6000;
/** A reply that keeps trickling is never silent, so it also gets a limit on the whole. */
const WHOLE_REPLY_FACTOR = 3;

type AwaitedReply = {
  onProgress(): void;
  resolve(text: string): void;
  reject(error: LinkError): void;
};

/** One Bluetooth connection. Any fault ends it, so that a late reply never answers a new request. */
export class BluetoothLink implements UnitLink {
  private readonly connection: RadioConnection;
  private readonly decoder = new LineDecoder(MAX_REPLY_BYTES);
  private mtu = DEFAULT_MTU;
  private hasWritten = false;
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

  /** The first write is out, and may be waiting on the phone's pairing dialog. */
  get mayBePairing(): boolean {
    return this.awaited !== null && !this.hasWritten;
  }

  /** The first part of `open`, which a phone does for one unit at a time. */
  async waitForConnection(): Promise<void> {
    try {
      await withLinkDeadline(this.clock, CONNECT_DEADLINE_MS, () => this.connection.opened);
    } catch (error) {
      this.close();
      throw error;
    }
  }

  async open(): Promise<void> {
    await this.waitForConnection();
    try {
      this.mtu = await withLinkDeadline(this.clock, REPLY_DEADLINE_MS, () =>
        this.connection.requestMtu(LARGEST_MTU),
      ).catch(() => DEFAULT_MTU);
      if (this.ended) throw new LinkError("dropped");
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
      if (error instanceof LinkError) this.close(error);
      throw error;
    }
  }

  close(error?: LinkError): void {
    if (this.ended) return;
    this.ended = true;
    this.connection.close();
    this.awaited?.reject(error ?? new LinkError("dropped"));
    this.awaited = null;
    this.onClosed();
  }

  private exchange(request: RequestOf<Operation>): Promise<string> {
    if (this.ended) return Promise.reject(new LinkError("dropped"));
    const patienceMs = replyDeadlineMs(request.op);
    const firstWriteMs = this.hasWritten ? REPLY_DEADLINE_MS : PAIRING_DEADLINE_MS;

    return withLinkDeadline(this.clock, firstWriteMs, (silence) => {
      let giveUpAt = Infinity;
      const onProgress = (): void =>
        silence.setDeadline(Math.min(REPLY_DEADLINE_MS, giveUpAt - this.clock.now()));
      const write = async (): Promise<void> => {
        for (const chunk of frameLine(JSON.stringify(request), this.mtu)) {
          // After a suspended app, the rest of a change must not go out.
          silence.throwIfCancelled();
          await this.connection.write(chunk);
          this.hasWritten = true;
          onProgress();
        }
        giveUpAt = this.clock.now() + patienceMs * WHOLE_REPLY_FACTOR;
        silence.setDeadline(patienceMs);
      };
      const reply = new Promise<string>((resolve, reject) => {
        this.awaited = { onProgress, resolve, reject };
      });
      // A reply can overtake the last write's acknowledgement, which the next write must wait for.
      return Promise.all([reply, write()]).then(([text]) => text);
    });
  }

  private receive(chunk: Uint8Array): void {
    const { awaited, decoder } = this;
    const [line, ...surplus] = decoder.push(chunk);
    if (!line && !decoder.isMidLine) return;
    if (!line && awaited) return awaited.onProgress();
    // Bytes that nobody asked for would be taken for the next reply.
    if (!awaited || !line || line === "tooLong" || surplus.length > 0 || decoder.isMidLine) {
      return this.close(new LinkError("badReply"));
    }
    this.awaited = null;
    awaited.resolve(decodeText(line));
  }
}
