import { randomUUID } from "node:crypto";

import {
  RelayClient,
  type ClientPlatform,
  type LogEntry,
  type UnitController,
} from "@relay-control/unit-client";
import {
  HOME_NETWORK,
  virtualFetch,
  VirtualRadio,
  type LinkModel,
  type SimulatedUnit,
  type Site,
} from "@relay-control/unit-stand-in";

import { MemoryStorage } from "./memory-storage";
import { Switchable } from "./switchable";
import type { VirtualTime } from "./virtual-time";

/** The real client on a pretend phone. No socket is opened, whatever the address. */
export class Phone {
  readonly storage = new MemoryStorage();
  readonly wifi = new Switchable();
  readonly foreground = new Switchable();
  readonly log: LogEntry[] = [];
  readonly radio: VirtualRadio;
  readonly platform: ClientPlatform;
  client: RelayClient;

  constructor(
    readonly time: VirtualTime,
    site: Site,
    link: LinkModel,
    adapt: (platform: ClientPlatform) => ClientPlatform = (platform) => platform,
  ) {
    const { wifi, foreground } = this;
    this.radio = new VirtualRadio(site, link);
    this.platform = adapt({
      clock: time,
      fetch: virtualFetch(site, link),
      radio: this.radio,
      storage: this.storage,
      network: {
        ensureWifi: async () => wifi.isOn && site.lan.isPhoneOnWifi,
        reportFailure: () => {},
        onChange(listener) {
          const stops = [wifi.onChange(listener), site.lan.subscribe(listener)];
          return () => stops.forEach((stop) => stop());
        },
      },
      foreground: {
        isActive: () => foreground.isOn,
        onChange: (listener) => foreground.onChange(listener),
      },
      log: (entry) => {
        this.log.push(entry);
        // Nothing catches it, so it fails whatever test or run is under way.
        if (entry.kind === "unexpected") void Promise.reject(new Error(JSON.stringify(entry)));
      },
      newId: randomUUID,
      allowLoopback: false,
    });
    this.client = new RelayClient(this.platform);
  }

  /** As after the app was killed: storage stays, and sessions do not. */
  relaunch(): void {
    this.client.dispose();
    this.client = new RelayClient(this.platform);
  }

  /** Runs setup as a user would, which leaves a live token. */
  async addUnit(
    unit: SimulatedUnit,
    pin: string,
    { name = unit.advertisedName, bluetoothOnly = false } = {},
  ): Promise<UnitController> {
    const { time } = this;
    const setup = this.client.startSetup();
    const listed = () => setup.scan.state.get().units.find(({ id }) => id === unit.bleId);
    await time.until(() => listed() !== undefined);
    void setup.choose(listed()!);
    await time.until(() => setup.pinPrompter.prompt.get() !== null);
    void setup.pinPrompter.submit(pin);
    await time.until(() => setup.wifi?.state.get().phase === "choosing");
    if (bluetoothOnly) setup.useBluetoothOnly();
    else if (unit.network) setup.wifi?.keepCurrentNetwork();
    else void setup.wifi?.join(HOME_NETWORK.ssid, HOME_NETWORK.password);
    await time.until(() => {
      const step = setup.step.get();
      return step.name === "name" && step.lan !== "checking";
    });
    return this.client.unit(setup.finish(name))!;
  }

  /** Waits for the PIN sheet, types into it, and waits for the verdict. */
  async enterPin(pin: string): Promise<void> {
    const { pinPrompter } = this.client;
    await this.time.until(() => pinPrompter.prompt.get() !== null);
    await this.time.finish(pinPrompter.submit(pin));
  }
}
