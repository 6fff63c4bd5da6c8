import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

import { createAdaptorServer } from "@hono/node-server";

type FetchHandler = Parameters<typeof createAdaptorServer>[0]["fetch"];

export type Listener = { server: Server; port: number; close(): Promise<void> };

/** Port 0 takes any free one. */
export async function listen(fetch: FetchHandler, host: string, port: number): Promise<Listener> {
  const server = createAdaptorServer({ fetch, overrideGlobalObjects: false }) as Server;
  await once(server.listen(port, host), "listening");
  return {
    server,
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
