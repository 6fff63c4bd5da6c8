import { sleep } from "@relay-control/unit-protocol";

import type { FakeSettings } from "./fake-settings";
import type { Model } from "./models";

const BIND_MS = 10;

type Wifi = { ip: string; hasInternet: boolean };

/** The phone's networks, behind the native halves of netinfo and react-native-wifi-reborn. */
export class FakeNetworks {
  bindRequests = 0;
  refusesBinding = false;
  /** Callbacks that Android holds until there is Wi-Fi. */
  readonly waitingBinds: (() => void)[] = [];
  private wifi: Wifi | null = { ip: "192.168.1.50", hasInternet: true };
  private boundTo: Wifi | null = null;

  constructor(
    private readonly model: Model,
    private readonly clock,
    private readonly settings: FakeSettings,
    private readonly events,
  ) {}

  /** Where a request would go. A binding outlives its network, and then leads nowhere. */
  get route() {
    if (this.model.os === "ios") return this.wifi ? "wifi" : "nowhere";
    if (this.boundTo) return this.boundTo === this.wifi ? "wifi" : "nowhere";
    return this.defaultType;
  }

  /** netinfo watches only the default network, so it misses Wi-Fi that has no internet. */
  setWifi(wifi: Wifi | null) {
    const former = JSON.stringify(this.reading());
    this.wifi = wifi;
    if (JSON.stringify(this.reading()) !== former) this.report();
    if (wifi) for (const bind of this.waitingBinds.splice(0)) bind();
  }

  report(details = {}) {
    const reading = this.reading();
    this.events.emit("netInfo.networkStatusDidChange", {
      ...reading,
      details: { ...reading.details, ...details },
    });
  }

  readonly netInfo = {
    configure: () => {},
    getCurrentState: async (type?: string) => this.reading(type),
  };

  readonly wifiManager = {
    forceWifiUsageWithOptions: async (useWifi: boolean, { noInternet }) => {
      this.bindRequests += 1;
      if (this.refusesBinding) throw new Error("Too many requests");
      while (!this.wifi || !(this.wifi.hasInternet || noInternet)) {
        await new Promise<void>((resolve) => this.waitingBinds.push(resolve));
      }
      const { wifi } = this;
      await sleep(this.clock, BIND_MS);
      this.boundTo = useWifi ? wifi : null;
    },
    getCurrentWifiSSID: async () => {
      const refusal = (code: string) => Object.assign(new Error(code), { code });
      if (!this.settings.isLocationOn) throw refusal("locationServicesOff");
      if (!this.wifi) throw refusal("couldNotDetectSSID");
      return "Workshop";
    },
  };

  private get defaultType() {
    return this.wifi?.hasInternet ? "wifi" : "cellular";
  }

  private reading(type: string = this.defaultType) {
    return {
      type,
      isConnected: type === this.defaultType,
      details: type === "wifi" ? { ipAddress: this.wifi?.ip ?? "0.0.0.0" } : {},
      // Only Android knows. On iOS the library would ask a host on the internet.
      ...(this.model.os === "android" && { isInternetReachable: true }),
    };
  }
}
