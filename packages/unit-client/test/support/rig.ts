import { Suspension, World } from "@relay-control/simulation";

import { previewChanges } from "../../src";

export const PIN = "2468";
export const TOKEN_LIFE_MS = 300_000;
export const FIRMWARES = ["standard", "bare", "minimal"];

/** A phone among stand-in units. `http` lists what it posted; `tap.fetch` may step in. */
export function newRig(unitCount = 1) {
  const world = new World(unitCount);
  const { time } = world;
  const http = [];
  const tap = { fetch: (_request, send) => send() };
  const phoneClock = { offsetMs: 0 };
  const suspension = new Suspension({
    now: () => time.now() + phoneClock.offsetMs,
    after: (ms, run) => time.after(ms, run),
  });
  const phone = world.newPhone((platform) =>
    suspension.adapt({
      ...platform,
      fetch(url, options) {
        const request = JSON.parse(options.body);
        http.push({ ...request, url, options, at: time.now() });
        return tap.fetch(request, () => platform.fetch(url, options));
      },
    }),
  );
  return {
    world,
    time,
    phone,
    phoneClock,
    http,
    tap,
    control: (controls, n = 1) => world.control(n, controls),
    look: (n = 1) => world.inspect(n),
    prompt: () => phone.client.pinPrompter.prompt.get(),
    results: () => phone.client.results.get(),
    /** How often the unit has been sent `op`, on either link. */
    count: (op, n = 1) => world.inspect(n).received.filter((one) => one === op).length,
    stored: () => JSON.stringify([...phone.storage.entries]),
    /** Freezes the app in the background, as a phone does. */
    async suspendFor(ms, meanwhile = () => {}) {
      phone.foreground.set(false);
      suspension.suspend();
      await time.pass(ms);
      meanwhile();
      suspension.resume();
      phone.foreground.set(true);
    },
    /** Lets time pass until the action ends, and gives its outcome. */
    outcome: async (action, limitMs) => (await time.finish(action, limitMs)).outcome,
  };
}

/** Unit 1's Dashboard, live over Wi-Fi, with every unit saved and the logs emptied. */
export async function dashboard({ units = 1, token = true, level = "open", ...controls } = {}) {
  const rig = newRig(units);
  const { world, phone, time } = rig;
  const all = [];
  for (const { number } of world.site.units) {
    const { firmware } = controls;
    rig.control({ pin: PIN, ...(number === 1 ? controls : firmware && { firmware }) }, number);
    all.push(await phone.addUnit(world.site.unit(number), PIN));
  }
  const [unit] = all;
  if (!token) await time.pass(TOKEN_LIFE_MS);
  const leave = unit.watch(level);
  const view = () => unit.snapshot.get();
  await time.until(() => view().connection === "live");
  await time.pass(1000);

  rig.http.length = 0;
  for (const { received } of world.site.units) received.entries.length = 0;
  const tile = (index) => view().channels[index - 1];
  const shown = [];
  unit.snapshot.subscribe((snapshot) => shown.push(snapshot));
  /** Saves under the preview that the editor shows at this moment. */
  const save = (index, changes) =>
    unit.channels.save(index, changes, previewChanges(view(), index, changes));
  return { ...rig, unit, units: all, leave, view, tile, shown, save };
}

/** The same once Wi-Fi has died, or left alone if `link` is `wifi`. */
export async function dashboardOver(link, options) {
  const rig = await dashboard(options);
  if (link === "bluetooth") rig.control({ wifi: "down" });
  if (link === "bluetooth" && options?.firmware === "minimal") {
    await rig.time.until(() => rig.view().remedy === "enterPin");
    void rig.unit.pin.connect();
    await rig.phone.enterPin(PIN);
  }
  await rig.time.until(() => rig.view().link === link);
  await rig.time.pass(1000);
  return rig;
}

export const distinct = (values) => [...new Set(values)];

export const manual = (manualOn, fields) => ({ mode: "MANUAL", manualOn, ...fields });

/** The moves of the unit's contacts from now on, as `"1 on"`. */
export function recordMoves(look, n = 1) {
  const before = look(n).relayMoves.length;
  return () =>
    look(n)
      .relayMoves.slice(before)
      .map(({ ch, closed }) => `${ch} ${closed ? "on" : "off"}`);
}
