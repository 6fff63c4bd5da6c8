import { httpLinks } from "@relay-control/unit-client";
import {
  BUSY_PAUSE_MS,
  isRefusal,
  LinkError,
  RefusedError,
  sleep,
  UnreadableReplyError,
  type Clock,
  type Fetch,
  type Operation,
  type ReplyTo,
  type RequestOf,
  type UnitAddress,
} from "@relay-control/unit-protocol";

export type ExchangeError = LinkError | RefusedError | UnreadableReplyError;

/** What the app makes of a reply, beside the reply as it came. */
export type Exchange<Op extends Operation = Operation> = {
  httpStatus: number | null;
  bytes: Buffer;
} & ({ reply: ReplyTo<Op>; error?: undefined } | { reply?: undefined; error: ExchangeError });

/** The app's own HTTP link, with a copy kept of what it reads. */
export class RecordingLink {
  constructor(
    readonly address: UnitAddress,
    private readonly fetch: Fetch,
    readonly clock: Clock,
  ) {}

  /** Like the app, it tries once more after BUSY. */
  async send<Op extends Operation>(request: RequestOf<Op>): Promise<Exchange<Op>> {
    const exchange = await this.sendOnce(request);
    if (!isRefusal(exchange.error, "BUSY")) return exchange;
    await sleep(this.clock, BUSY_PAUSE_MS);
    return this.sendOnce(request);
  }

  private async sendOnce<Op extends Operation>(request: RequestOf<Op>): Promise<Exchange<Op>> {
    const chunks: Uint8Array[] = [];
    let httpStatus: number | null = null;
    const recordingFetch: Fetch = async (url, options) => {
      const { status, body } = await this.fetch(url, options);
      const reader = body?.getReader();
      httpStatus = status;
      const read = async (): Promise<{ done: boolean; value?: Uint8Array }> => {
        const chunk = (await reader?.read()) ?? { done: true };
        if (chunk.value) chunks.push(chunk.value);
        return chunk;
      };
      return { status, body: { getReader: () => ({ read }) } };
    };

    try {
      const reply = await httpLinks(recordingFetch, this.clock)(this.address).send(request);
      return { reply, httpStatus, bytes: Buffer.concat(chunks) };
    } catch (error) {
      const isKnown =
        error instanceof LinkError ||
        error instanceof RefusedError ||
        error instanceof UnreadableReplyError;
      if (!isKnown) throw error;
      return { error, httpStatus, bytes: Buffer.concat(chunks) };
    }
  }
}
