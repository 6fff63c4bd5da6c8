import type { PhoneSystem } from "./links";
import { defaultsToLan, onLanChange, wifiHasAddress } from "./net-info";
import { withFallback } from "./with-fallback";

const ANSWER_MS = 1000;

// A Wi-Fi network with no way out need not be the default route, and yet it reaches the units.
const isOnWifi = async (): Promise<boolean> => (await defaultsToLan()) || wifiHasAddress();

export const phoneSystem: PhoneSystem = {
  // iOS asks by itself as Bluetooth starts, and gives a refusal as the radio's state.
  bluetoothAccess: {
    isGranted: async () => true,
    request: async () => {},
    needsLocationServices: async () => false,
  },
  // ReactNetworkForceWifiOnly in Info.plist keeps requests off cellular, so nothing can lapse.
  network: (clock) => ({
    ensureWifi: () => withFallback(clock, ANSWER_MS, isOnWifi(), false),
    reportFailure: () => {},
    onChange: onLanChange,
  }),
};
