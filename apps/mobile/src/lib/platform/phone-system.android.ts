import { PermissionsAndroid, Platform, type Permission } from "react-native";
import WifiManager from "react-native-wifi-reborn";

import type { PhoneSystem } from "./links";
import { WifiBinding } from "./wifi-binding";

const ANDROID_12 = 31;

const scansNeedLocation = Number(Platform.Version) < ANDROID_12;
const permissions: Permission[] = scansNeedLocation
  ? ["android.permission.ACCESS_FINE_LOCATION"]
  : ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"];

/** Only this call's refusal tells of location services without spending one of Android's scans. */
const isLocationOff = (): Promise<boolean> =>
  WifiManager.getCurrentWifiSSID().then(
    () => false,
    (error: { code?: string }) => error.code === "locationServicesOff",
  );

export const phoneSystem: PhoneSystem = {
  bluetoothAccess: {
    isGranted: async () =>
      (await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)))).every(Boolean),
    request: () => PermissionsAndroid.requestMultiple(permissions),
    needsLocationServices: async () => scansNeedLocation && isLocationOff(),
  },
  network: (clock) =>
    new WifiBinding(clock, () => WifiManager.forceWifiUsageWithOptions(true, { noInternet: true })),
};
