import { Suspension, World } from "../src";

export const PIN = "2468";

/** One phone that has set up every unit, with the first one's Dashboard just polled. */
export async function openDashboard({ units = 1, controls = {} } = {}) {
  const world = new World(units);
  const { time } = world;
  const suspension = new Suspension(time);
  const phone = world.newPhone(suspension.adapt);
  const owners = [];
  for (const unit of world.site.units) {
    world.control(unit.number, { pin: PIN, ...controls });
    owners.push(await phone.addUnit(unit, PIN));
  }
  const [owner] = owners;
  const leave = owner.watch("open");
  await time.pass(500);
  const shown = () => owner.snapshot.get();

  return {
    world,
    time,
    phone,
    owners,
    owner,
    leave,
    shown,
    async moveToBluetooth() {
      world.control(1, { wifi: "silent" });
      await time.until(() => shown().link === "bluetooth");
      await time.pass(500);
    },
    async suspendFor(ms, meanwhile = () => {}) {
      phone.foreground.set(false);
      suspension.suspend();
      await time.pass(ms);
      meanwhile();
      suspension.resume();
      phone.foreground.set(true);
    },
  };
}
