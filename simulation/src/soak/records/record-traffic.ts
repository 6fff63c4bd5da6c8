import {
  decodeText,
  LineDecoder,
  MAX_REPLY_BYTES,
  MAX_REQUEST_BYTES,
  type BodyReader,
  type Fetch,
  type Radio,
} from "@relay-control/unit-protocol";

import type { Exchange } from "./exchange";
import type { TrackedPhone } from "./tracked-phone";
import type { TrackedUnit } from "./tracked-unit";

type Outgoing = Pick<Exchange, "unit" | "ip" | "startedAt"> & { text: string };

/** Wraps a phone's two links, so that each request and each reply joins the phone's record. */
export function recordTraffic(
  links: { fetch: Fetch; radio: Radio },
  phone: TrackedPhone,
  units: TrackedUnit[],
  onSend: (exchange: Exchange) => void,
): { fetch: Fetch; radio: Radio } {
  const { run } = phone;

  const record = ({ unit, ip, startedAt, text }: Outgoing): Exchange => {
    const request = JSON.parse(text);
    const exchange = { phone, unit, ip, request, startedAt, sentAt: run.now(), actions: [] };
    run.trace?.(
      `${phone.name} sends ${unit.name}, over ${ip ? "Wi-Fi" : "Bluetooth"}, ${JSON.stringify({ ...request, mac: undefined, token: request.token && "…" })}`,
    );
    onSend(exchange);
    phone.exchanges.push(exchange);
    unit.expect(exchange);
    return exchange;
  };

  const fetch: Fetch = async (url, options) => {
    const unit = units.find(({ device }) => url.startsWith(`http://${device.address.ip}:`));
    if (!unit) {
      run.report("identity", `${phone.name} sent a request to ${url}, where no unit ever was`);
      return links.fetch(url, options);
    }
    const { ip } = unit.device.address;
    const exchange = record({ unit, ip, startedAt: run.now(), text: options.body });
    const response = await links.fetch(url, options);
    const reader = response.body!.getReader();
    // The stand-in sends a reply in one piece.
    const first = await reader.read();
    exchange.answer = { at: run.now(), text: () => decodeText(first.value!) };
    const unread = [first];
    const read: BodyReader["read"] = async () => unread.pop() ?? reader.read();
    return { ...response, body: { getReader: () => ({ read }) } };
  };

  const connect: Radio["connect"] = (id, onLost) => {
    const unit = units.find(({ device }) => device.bleId === id)!;
    const connection = links.radio.connect(id, onLost);
    const requests = new LineDecoder(MAX_REQUEST_BYTES);
    let startedAt = 0;
    let latest: Exchange | undefined;
    return {
      opened: connection.opened,
      requestMtu: (wanted) => connection.requestMtu(wanted),
      close: () => connection.close(),
      listen(onChunk) {
        const replies = new LineDecoder(MAX_REPLY_BYTES);
        connection.listen((chunk) => {
          for (const line of replies.push(chunk)) {
            if (latest && line !== "tooLong") {
              latest.answer ??= { at: run.now(), text: () => decodeText(line) };
            }
          }
          onChunk(chunk);
        });
      },
      write(chunk) {
        if (!requests.isMidLine) startedAt = run.now();
        for (const line of requests.push(chunk)) {
          if (line !== "tooLong")
            latest = record({ unit, ip: null, startedAt, text: decodeText(line) });
        }
        return connection.write(chunk);
      },
    };
  };

  const radio: Radio = {
    state: () => links.radio.state(),
    requestPermission: () => links.radio.requestPermission(),
    scan: (onFound, onFault) => links.radio.scan(onFound, onFault),
    connect,
  };
  return { fetch, radio };
}
