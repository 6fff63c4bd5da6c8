import type { PhoneNetwork } from "@relay-control/unit-client";

const RECONNECT_MS = 2000;

/** The phone's Wi-Fi as the stand-in plays it, where a dead router takes the phone off it. */
export function socketNetwork(standInUrl: string): PhoneNetwork {
  const listeners = new Set<() => void>();
  let isOnWifi = true;

  const follow = (): void => {
    const socket = new WebSocket(`${standInUrl.replace(/^http/, "ws")}/phone`);
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      const { wifi } = JSON.parse(data) as { wifi: boolean };
      if (wifi === isOnWifi) return;
      isOnWifi = wifi;
      for (const listener of listeners) listener();
    };
    socket.onclose = () => setTimeout(follow, RECONNECT_MS);
  };
  follow();

  return {
    ensureWifi: async () => isOnWifi,
    reportFailure: () => {},
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
