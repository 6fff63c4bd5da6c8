import { World } from "@relay-control/simulation";

export const PIN = "2468";
export const TOKEN_LIFE_MS = 300_000;
export const FIRMWARES = ["standard", "bare"];

/** A phone among stand-in units. `http` lists what it posted; `tap.fetch` may step in. */
export function newRig(unitCount = 1) {
  const world = new World(unitCount);
  const { time } = world;
  const http = [];
  const tap = { fetch: (_request, send) => send() };
  const phone = world.newPhone((platform) => ({
    ...platform,
    fetch(url, options) {
      const request = JSON.parse(options.body);
      http.push({ ...request, url, options, at: time.now() });
      return tap.fetch(request, () => platform.fetch(url, options));
    },
  }));
  return {
    world,
    time,
    phone,
    http,
    tap,
    control: (controls, n = 1) => world.control(n, controls),
    look: (n = 1) => world.inspect(n),
    prompt: () => phone.client.pinDesk.prompt.get(),
    /** How often the unit has been sent `op`, on either link. */
    count: (op, n = 1) => world.inspect(n).received.filter((one) => one === op).length,
    stored: () => JSON.stringify([...phone.storage.entries]),
  };
}

/** Unit 1's Dashboard, live over Wi-Fi, with every unit saved and the logs emptied. */
export async function dashboard({ units = 1, token = true, attention = "open", ...controls } = {}) {
  const rig = newRig(units);
  const { world, phone, time } = rig;
  const owners = [];
  for (const unit of world.site.units) {
    rig.control({ pin: PIN, ...(unit.number === 1 && controls) }, unit.number);
    owners.push(await phone.addUnit(unit, PIN));
  }
  const [owner] = owners;
  if (!token) await time.pass(TOKEN_LIFE_MS);
  const leave = owner.watch(attention);
  const view = () => owner.snapshot.get();
  await time.until(() => view().reach === "live");
  await time.pass(1000);

  rig.http.length = 0;
  for (const unit of world.site.units) unit.received.entries.length = 0;
  const tile = (channel) => view().channels[channel - 1];
  const shown = [];
  owner.snapshot.subscribe((snapshot) => shown.push(snapshot));
  const save = (channel, edit) => {
    const { i: _i, knobSec: _knobSec, ...settings } = tile(channel).config;
    return owner.channels.save(channel, { ...settings, ...edit });
  };
  return { ...rig, owner, owners, leave, view, tile, shown, save };
}

/** The same once Wi-Fi has died, or left alone if `link` is `wifi`. */
export async function dashboardOver(link, options) {
  const rig = await dashboard(options);
  if (link === "bluetooth") rig.control({ wifi: "down" });
  await rig.time.until(() => rig.view().link === link);
  await rig.time.pass(1000);
  return rig;
}

export const distinct = (values) => [...new Set(values)];
