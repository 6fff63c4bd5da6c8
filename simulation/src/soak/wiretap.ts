import type { ClientPlatform } from "@relay-control/unit-client";
import {
  LineDecoder,
  MAX_REQUEST_BYTES,
  requestSchema,
  type Radio,
  type UnitRequest,
} from "@relay-control/unit-protocol";

/** Called as a message starts to leave the phone. What it returns is called once all of it has. */
export type Tap = () => (request: UnitRequest) => void;

function parse(text: string): UnitRequest {
  return requestSchema.parse(JSON.parse(text));
}

function tapRadio(radio: Radio, tap: Tap): Radio {
  const connect: Radio["connect"] = (id, onLost) => {
    const connection = radio.connect(id, onLost);
    const decoder = new LineDecoder(MAX_REQUEST_BYTES);
    let onSent: ReturnType<Tap>;
    return {
      ...connection,
      write(chunk) {
        if (!decoder.isMidLine) onSent = tap();
        for (const line of decoder.push(chunk)) onSent(parse("text" in line ? line.text : ""));
        return connection.write(chunk);
      },
    };
  };
  return { ...radio, connect };
}

/** Hears all that leaves the app: each request on either link, and each write to storage. */
export function wiretap(
  platform: ClientPlatform,
  tap: Tap,
  onStore: (key: string, value: string) => void,
): ClientPlatform {
  const { storage } = platform;
  return {
    ...platform,
    radio: tapRadio(platform.radio, tap),
    fetch(url, options) {
      tap()(parse(options.body));
      return platform.fetch(url, options);
    },
    storage: {
      keys: () => storage.keys(),
      read: (key) => storage.read(key),
      remove: (key) => storage.remove(key),
      write(key, value) {
        onStore(key, value);
        storage.write(key, value);
      },
    },
  };
}
