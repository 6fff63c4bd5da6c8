// oxlint-disable-next-line no-restricted-imports -- the one import, configured before any use
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import type { Cancel } from "@relay-control/unit-protocol";

const NO_ADDRESS = "0.0.0.0";

// Left to its defaults, it polls an internet host from iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The phone's own address if this is a local network, and null if it is not. */
function lanAddressIn(state: NetInfoState): string | null {
  const isLan = state.type === "wifi" || state.type === "ethernet";
  return isLan ? (state.details.ipAddress ?? NO_ADDRESS) : null;
}

/** Whether a request that is bound to no network would leave over a local one. */
export async function defaultsToLan(): Promise<boolean> {
  return lanAddressIn(await NetInfo.fetch()) !== null;
}

export async function wifiHasAddress(): Promise<boolean> {
  return (lanAddressIn(await NetInfo.fetch("wifi")) ?? NO_ADDRESS) !== NO_ADDRESS;
}

/** netinfo also reports its first reading, and changes in signal and in internet access. */
export function onLanChange(listener: () => void): Cancel {
  let known: string | null | undefined;
  return NetInfo.addEventListener((state) => {
    const former = known;
    known = lanAddressIn(state);
    if (former !== undefined && former !== known) listener();
  });
}
