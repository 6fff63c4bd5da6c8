import {
  encodeText,
  RPC_PATH,
  sleep,
  type BodyReader,
  type Fetch,
} from "@relay-control/unit-protocol";

import { deliverOverWifi, FILLER } from "../model/delivery";
import type { Site } from "../model/site";
import type { LinkModel } from "./link-model";

function readerOf(body: Uint8Array): BodyReader {
  const chunks = [body];
  return { read: async () => ({ done: chunks.length === 0, value: chunks.shift() }) };
}

const ENDLESS_READER: BodyReader = { read: async () => ({ done: false, value: FILLER }) };

/** A `fetch` that opens no socket: it reaches the site's units by address, in modelled time. */
export function virtualFetch(site: Site, link: LinkModel): Fetch {
  const oneWay = (): Promise<void> => sleep(site.clock, link.httpRequestMs / 2);

  return (url, { body, signal }) =>
    new Promise((resolve, reject) => {
      const { hostname, port, pathname } = new URL(url);
      const unit = site.unitAt({ ip: hostname, port: Number(port || 80) });
      const hangUp = (): void => {
        release?.();
        reject(new TypeError("The connection was closed"));
      };
      if (!site.lan.isPhoneOnWifi) return reject(new TypeError("The network is unreachable"));
      const release = unit?.acceptHttp(hangUp);
      signal.addEventListener("abort", hangUp);
      // An address that nobody holds is simply silent.
      if (!unit) return;

      void oneWay().then(async () => {
        if (!unit.isReachableOverWifi || pathname !== RPC_PATH) return hangUp();
        const delivery = await deliverOverWifi(unit, encodeText(body));
        if (delivery === "nothing") return;
        await oneWay();
        release?.();
        const reader = delivery === "endless" ? ENDLESS_READER : readerOf(delivery);
        resolve({ status: 200, body: { getReader: () => reader } });
      });
    });
}
