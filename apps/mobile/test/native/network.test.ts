import { describe, expect, test, vi } from "vitest";

import { bootPhone } from "./support/boot-phone";
import { ANDROIDS, IOS, MODELS } from "./support/models";

const HOME = { ip: "192.168.1.50", hasInternet: true };
const OTHER = { ip: "10.0.0.7", hasInternet: true };
const NO_INTERNET = { ip: "192.168.4.2", hasInternet: false };

async function boot(model) {
  const phone = await bootPhone(model);
  const { time, links } = phone;
  const onChange = vi.fn();
  const stopListening = links.network.onChange(onChange);
  await time.pass(0);
  const ensureWifi = () => time.finish(links.network.ensureWifi());
  return { ...phone, onChange, stopListening, ensureWifi };
}

describe.each(MODELS)("the network on $name", (model) => {
  test("on Wi-Fi, a request need not wait once the first has gone", async () => {
    const { links, ensureWifi } = await boot(model);
    expect(await ensureWifi()).toBe(true);
    // Virtual time stands still here, so this would never end if it waited for anything.
    expect(await links.network.ensureWifi()).toBe(true);
  });

  test("lets nothing go over cellular", async () => {
    const { networks, ensureWifi } = await boot(model);
    await ensureWifi();
    networks.setWifi(null);
    expect(await ensureWifi()).toBe(false);
  });

  test("uses Wi-Fi that has no internet", async () => {
    const { networks, ensureWifi } = await boot(model);
    networks.setWifi(NO_INTERNET);
    expect(await ensureWifi()).toBe(true);
    expect(networks.route).toBe("wifi");
  });

  test("follows the phone to another network", async () => {
    const { networks, ensureWifi } = await boot(model);
    await ensureWifi();
    networks.setWifi(OTHER);
    expect(await ensureWifi()).toBe(true);
    expect(networks.route).toBe("wifi");
  });

  test("tells of a change of network, and of nothing less", async () => {
    const { time, links, networks, onChange, stopListening, ensureWifi } = await boot(model);
    await ensureWifi();
    links.network.reportFailure();
    await ensureWifi();
    networks.report({ strength: 40 });
    await time.pass(5000);
    expect(onChange).not.toHaveBeenCalled();

    for (const wifi of [null, HOME, OTHER]) networks.setWifi(wifi);
    expect(onChange).toHaveBeenCalledTimes(3);
    stopListening();
    networks.setWifi(null);
    expect(onChange).toHaveBeenCalledTimes(3);
  });

  test("gives up on a system that never answers", async () => {
    const { networks, ensureWifi } = await boot(model);
    networks.setWifi(null);
    vi.spyOn(networks, "reading").mockReturnValue(new Promise(() => {}));
    expect(await ensureWifi()).toBe(false);
  });
});

describe.each(ANDROIDS)("binding to Wi-Fi on $name", (model) => {
  test("binds once, however many requests there are", async () => {
    const { time, links, networks, ensureWifi } = await boot(model);
    await time.finish(Promise.all([links.network.ensureWifi(), links.network.ensureWifi()]));
    await ensureWifi();
    expect(networks.bindRequests).toBe(1);
  });

  test("binds again after a failure, since a reconnect can go unreported", async () => {
    const { links, networks, ensureWifi } = await boot(model);
    networks.setWifi(NO_INTERNET);
    await ensureWifi();
    networks.setWifi({ ...NO_INTERNET });
    expect(networks.route).toBe("nowhere");
    links.network.reportFailure();
    expect(await ensureWifi()).toBe(true);
    expect(networks.route).toBe("wifi");
  });

  test("without Wi-Fi it holds one callback, which tells when Wi-Fi is back", async () => {
    const { time, links, networks, onChange, ensureWifi } = await boot(model);
    networks.setWifi(null);
    expect(await ensureWifi()).toBe(false);
    for (let poll = 0; poll < 200; poll += 1) {
      links.network.reportFailure();
      expect(await links.network.ensureWifi()).toBe(false);
    }
    expect(networks.waitingBinds).toHaveLength(1);

    onChange.mockClear();
    networks.setWifi(NO_INTERNET);
    await time.pass(100);
    expect(onChange).toHaveBeenCalledOnce();
    expect(await ensureWifi()).toBe(true);
  });

  test("if binding is refused, only a default route over Wi-Fi will do", async () => {
    const { networks, ensureWifi } = await boot(model);
    networks.refusesBinding = true;
    expect(await ensureWifi()).toBe(true);
    networks.setWifi(NO_INTERNET);
    expect(await ensureWifi()).toBe(false);
    networks.refusesBinding = false;
    expect(await ensureWifi()).toBe(true);
  });
});

test("netinfo asks no host on the internet, as it would by default on iOS", async () => {
  const probe = vi.fn(() => new Promise(() => {}));
  vi.stubGlobal("fetch", probe);
  const { networks, ensureWifi } = await boot(IOS);
  for (const wifi of [null, NO_INTERNET, HOME]) {
    networks.setWifi(wifi);
    await ensureWifi();
  }
  expect(probe).not.toHaveBeenCalled();

  const netInfo = await import("@react-native-community/netinfo");
  netInfo.configure({});
  await netInfo.refresh();
  expect(probe).toHaveBeenCalled();
  netInfo.configure({ reachabilityShouldRun: () => false });
});
