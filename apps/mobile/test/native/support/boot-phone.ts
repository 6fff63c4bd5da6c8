import { EventEmitter } from "node:events";

import { vi } from "vitest";

import { World } from "@relay-control/simulation";
import { BluetoothLink } from "@relay-control/unit-client";
import * as protocol from "@relay-control/unit-protocol";
import { virtualFetch } from "@relay-control/unit-stand-in";

import { FakeAppState } from "./fake-app-state";
import { FakeBlePlx } from "./fake-ble-plx";
import { FakeNetworks } from "./fake-networks";
import { FakeSettings } from "./fake-settings";
import type { Model } from "./models";

/**
 * The app's own `phone-links` and the libraries' own JavaScript, loaded afresh over fake native
 * modules and under virtual time. Requests open no socket unless `fetch` is given.
 */
export async function bootPhone(model: Model, { units = 1, fetch = null } = {}) {
  const world = new World(units);
  const { time } = world;
  const events = new EventEmitter();
  const settings = new FakeSettings(model, time, new FakeAppState(model));
  const ble = new FakeBlePlx(model, world, settings, events);
  const networks = new FakeNetworks(model, time, settings, events);

  const routes: string[] = [];
  const lanFetch = virtualFetch(world.site, world.link);
  const routedFetch = async (url, options) => {
    routes.push(networks.route);
    if (networks.route !== "wifi") throw new TypeError("No route to the unit");
    return lanFetch(url, options);
  };

  vi.resetModules();
  vi.stubGlobal("__DEV__", false);
  vi.doMock("@relay-control/unit-protocol", () => ({ ...protocol, systemClock: time }));
  vi.doMock("expo/fetch", () => ({ fetch: fetch ?? routedFetch }));
  vi.doMock("@/lib/platform/phone-system", () =>
    vi.importActual(`@/lib/platform/phone-system.${model.os}.ts`),
  );
  vi.doMock("react-native", () => ({
    AppState: settings.appState,
    Platform: { OS: model.os, Version: model.version },
    PermissionsAndroid: settings.permissionsAndroid,
    NativeModules: {
      BlePlx: ble.nativeModule,
      RNCNetInfo: networks.netInfo,
      WifiManager: model.os === "android" ? networks.wifiManager : undefined,
    },
    NativeEventEmitter: class {
      addListener(event, listener) {
        events.on(event, listener);
        return { remove: () => events.off(event, listener) };
      }
    },
  }));
  const { phoneLinks: links } = await import("@/lib/platform/phone-links");
  const { foreground } = await import("@/lib/platform/foreground");

  const unit = world.site.unit(1);
  const unitId = ble.idOf(unit);
  /** Connects as the client does: the radio's state first. */
  const openLink = async () => {
    await time.finish(links.radio.state());
    const link = new BluetoothLink(links.radio, unitId, time);
    await time.finish(link.open());
    return link;
  };
  return {
    world,
    time,
    events,
    settings,
    ble,
    networks,
    routes,
    links,
    foreground,
    unit,
    unitId,
    openLink,
  };
}
