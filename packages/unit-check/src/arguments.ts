import { InvalidArgumentError } from "commander";

import { isLocalAddress } from "@relay-control/unit-client";
import {
  CHANNEL_INDEXES,
  DEFAULT_PORT,
  portSchema,
  type UnitAddress,
} from "@relay-control/unit-protocol";

export function parseAddress(text: string): UnitAddress {
  const [, ip = "", portText = DEFAULT_PORT] = /^([^:]+)(?::(\d+))?$/.exec(text.trim()) ?? [];
  const { data: port } = portSchema.safeParse(Number(portText));
  // Loopback is where the stand-in listens.
  if (port && isLocalAddress(ip, true)) return { ip, port };
  throw new InvalidArgumentError(
    "Give one local IPv4 address, such as 192.168.1.40 or 192.168.1.40:8080.",
  );
}

export function parseChannel(text: string): number {
  const index = CHANNEL_INDEXES.find((each) => String(each) === text.trim());
  if (index) return index;
  throw new InvalidArgumentError("Give a channel from 1 to 6.");
}
