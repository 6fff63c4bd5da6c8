import { dashboard } from "./rig";

/** Devices, with every unit saved and live over Wi-Fi. */
export async function devices(units, options) {
  const rig = await dashboard({ units, ...options });
  const { phone, time, world } = rig;
  phone.radio.limitScans = true;
  await time.pass(30_000);
  const list = phone.client.site.watchList();
  rig.leave();
  await time.pass(2000);
  const rows = () => phone.client.unitIds.get().map((id) => phone.client.unit(id).snapshot.get());
  const status = () => phone.client.site.status.get();
  const killRouter = () => world.site.lan.set({ router: false });
  return { ...rig, list, rows, status, killRouter };
}

export async function outage(units, options) {
  const rig = await devices(units, { token: false, ...options });
  rig.killRouter();
  await rig.time.until(() => rig.status().needPinIds.length === units, 15_000);
  return rig;
}

export const triesUsed = ({ world }) =>
  world.site.units.map(({ number }) => 5 - world.inspect(number).triesLeft);
