import type { ReplyTo } from "./wire/replies";
import type { Operation, RequestOf } from "./wire/requests";

/** One way to talk to one unit. Replies carry no id, so callers send one request at a time. */
export interface UnitLink {
  /** Rejects with a `RefusedError`, an `UnreadableReplyError` or a `LinkError`. */
  send<Op extends Operation>(request: RequestOf<Op>): Promise<ReplyTo<Op>>;
}

export type UnitAddress = { ip: string; port: number };

export type FetchOptions = {
  method: "POST";
  headers: Record<string, string>;
  body: string;
  signal: AbortSignal;
  redirect: "error";
  credentials: "omit";
};

export type BodyReader = { read(): Promise<{ done: boolean; value?: Uint8Array }> };

/** The part of `fetch` that the HTTP link uses. The body is a stream so that it can be capped. */
export type Fetch = (
  url: string,
  options: FetchOptions,
) => Promise<{ status: number; body: { getReader(): BodyReader } | null }>;
