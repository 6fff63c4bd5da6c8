import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type { WifiJoin, WifiJoinState } from "@relay-control/unit-client";
import type { Cancel } from "@relay-control/unit-protocol";

import { client } from "./client";
import { mirror } from "./mirror";

const wifi$ = observable<WifiJoinState | null>(null);
let shown: { join: WifiJoin; stopMirror: Cancel } | null = null;

/** Points the Wi-Fi screen at a join, from setup or from a unit's settings. */
export function showWifiJoin(join: WifiJoin | null): void {
  if (join === (shown?.join ?? null)) return;
  shown?.stopMirror();
  wifi$.set(null);
  shown = join && { join, stopMirror: mirror(join.state, (state) => wifi$.set(state)) };
}

export function beginWifiChange(id: string): Cancel {
  const join = client.unit(id)?.changeWifi() ?? null;
  showWifiJoin(join);
  return () => {
    join?.close();
    showWifiJoin(null);
  };
}

export function useWifiJoin(): WifiJoinState | null {
  return useSelector(wifi$);
}

export function rescanNetworks(): void {
  void shown?.join.rescan();
}

export function joinNetwork(ssid: string, password: string): void {
  void shown?.join.join(ssid, password);
}

export function keepCurrentNetwork(): void {
  shown?.join.keepCurrentNetwork();
}
