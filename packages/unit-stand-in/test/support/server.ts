import { onTestFinished } from "vitest";

import { startStandIn } from "../../src";

export const post = (url, body, options) =>
  fetch(url, {
    method: "POST",
    body: typeof body === "string" || body instanceof Uint8Array ? body : JSON.stringify(body),
    ...options,
  });

/** A real stand-in on free loopback ports, stopped when the test ends. */
export async function serve(units = 1) {
  const standIn = await startStandIn({ host: "127.0.0.1", port: 0, units });
  onTestFinished(standIn.stop);
  const { controlUrl, site } = standIn;
  const rpcUrl = (n = 1) => `http://127.0.0.1:${site.unit(n).address.port}/rpc`;
  return {
    controlUrl,
    rpcUrl,
    rpc: async (request, url = rpcUrl()) => (await post(url, request)).json(),
    control: async (body, n = 1) => (await post(`${controlUrl}/units/${n}`, body)).json(),
    look: async (n = 1) => (await fetch(`${controlUrl}/units/${n}`)).json(),
  };
}
