import { useEffect, useEffectEvent, useState } from "react";

import type { SetupFlow, WifiJoin } from "@relay-control/unit-client";

import { client } from "./client";

/** Starts a flow when its screen opens, and closes it with the screen. Null until it has started. */
function useFlow<Flow extends { close(): void }>(start: () => Flow | undefined): Flow | null {
  const [flow, setFlow] = useState<Flow | null>(null);
  const open = useEffectEvent(() => {
    const started = start() ?? null;
    setFlow(started);
    return () => started?.close();
  });
  // oxlint-disable-next-line react/set-state-in-effect -- a flow uses the radio, so no render may start one
  useEffect(() => open(), []);
  return flow;
}

export function useSetupFlow(): SetupFlow | null {
  return useFlow(() => client.startSetup());
}

export function useWifiChange(id: string): WifiJoin | null {
  return useFlow(() => client.unit(id)?.changeWifi());
}

export function isNameTaken(name: string, ownId: string | null): boolean {
  return client.isNameTaken(name, ownId);
}
