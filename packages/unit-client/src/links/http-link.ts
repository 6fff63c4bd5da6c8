import axios, { type AxiosRequestConfig } from "axios";

import {
  decodeText,
  LinkError,
  MAX_REPLY_BYTES,
  readReply,
  replyDeadlineMs,
  RPC_PATH,
  type BodyReader,
  type Clock,
  type Fetch,
  type FetchOptions,
  type UnitAddress,
  type UnitLink,
} from "@relay-control/unit-protocol";

import { withLinkDeadline } from "./link-deadline";

/** Null for a body that is too long. */
async function readCapped(reader: BodyReader | undefined): Promise<string | null> {
  let body = new Uint8Array(0);
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    if (body.length + chunk.value.length > MAX_REPLY_BYTES) return null;
    const longer = new Uint8Array(body.length + chunk.value.length);
    longer.set(body);
    longer.set(chunk.value, body.length);
    body = longer;
  }
  return decodeText(body);
}

// The spec names axios, but on a phone its XHR adapter follows redirects anywhere, and its fetch
// adapter reads a whole body before it checks the size and builds a React Native Request, which
// drops the redirect and credentials settings. So axios gets this fetch, and no Request class.
async function confinedFetch(
  url: string,
  { body, fetch, hangUp }: { body: string; fetch: Fetch; hangUp: FetchOptions["signal"] },
): Promise<object> {
  const response = await fetch(url, {
    method: "POST",
    // iOS may otherwise write a request's body, with its PIN or token, to the disk cache.
    headers: { "Content-Type": "application/json", "Cache-Control": "no-store" },
    body,
    signal: hangUp,
    redirect: "error",
    credentials: "omit",
  });
  const text = await readCapped(response.body?.getReader());
  return { status: response.status, headers: {}, text: async () => text };
}

const AXIOS_ENVIRONMENT = {
  fetch: confinedFetch,
  Request: null,
  Response: null,
} as unknown as AxiosRequestConfig["env"];

export type HttpLinks = (address: UnitAddress) => UnitLink;

export function httpLinks(fetch: Fetch, clock: Clock): HttpLinks {
  const http = axios.create({
    adapter: "fetch",
    env: AXIOS_ENVIRONMENT,
    // Not in `env`: axios keeps each of those for ever, and with it all that the client can reach.
    fetchOptions: { fetch },
    responseType: "text",
    // An error body counts under any status.
    validateStatus: null,
  });

  return ({ ip, port }) => ({
    async send(request) {
      const connection = new AbortController();
      // Not as `signal`: axios stops passing that on once it has a reply, even one left half read.
      const fetchOptions = { hangUp: connection.signal };
      try {
        const { data } = await withLinkDeadline(clock, replyDeadlineMs(request.op), () =>
          http
            .post<string | null>(`http://${ip}:${port}${RPC_PATH}`, request, { fetchOptions })
            .catch(() => Promise.reject(new LinkError("dropped"))),
        );
        if (data === null) throw new LinkError("badReply");
        return readReply(request, data);
      } catch (error) {
        if (error instanceof LinkError) connection.abort();
        throw error;
      }
    },
  });
}
