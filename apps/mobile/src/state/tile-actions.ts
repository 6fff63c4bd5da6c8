import type { SavePreview } from "@relay-control/unit-protocol";

import { client } from "./client";

// Each of these reports through the client's results, wherever the user is by then.

export function switchChannel(id: string, channel: number, on: boolean): void {
  void client.unit(id)?.channels.switchManual(channel, on);
}

export function holdChannel(id: string, channel: number, on: boolean): void {
  void client.unit(id)?.channels.hold(channel, on);
}

export function releaseChannel(id: string, channel: number, shown: SavePreview | null): void {
  void client.unit(id)?.channels.release(channel, shown);
}
