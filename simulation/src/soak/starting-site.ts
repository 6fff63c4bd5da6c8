import { AppDriver } from "./app/app-driver";
import { checkRestore } from "./checks/hold-checker";
import { checkOffAgain } from "./checks/late-write-checker";
import { checkOutcome } from "./checks/outcome-checker";
import { checkLanding } from "./checks/request-checker";
import { checkWrite } from "./checks/write-checker";
import { updateProgress } from "./records/tracked-action";
import { TrackedPhone } from "./records/tracked-phone";
import { TrackedUnit } from "./records/tracked-unit";
import { PINS, type RunContext } from "./run-context";
import { randomSettings, STARTING_HOUR } from "./users/random-changes";
import { User } from "./users/user";

function createUnits(run: RunContext): TrackedUnit[] {
  const { world, random } = run;
  const firmware = random.weighted({ standard: 5, minimal: 3, bare: 1, newer: 1 });
  run.trace?.(`${world.site.units.length} units have the ${firmware} firmware`);
  return world.site.units.map((device) => {
    world.control(device.number, {
      pin: PINS[0],
      firmware,
      time: `${STARTING_HOUR}:00:00`,
      maxMtu: random.pick([23, 185, 185, 517]),
      channels: { 1: randomSettings(random), 2: randomSettings(random) },
      joinMs: random.pick([1200, 6000]),
      joinDropsBluetoothMs: random.pick([null, 500]),
    });
    // A unit in a barn, which is used over Bluetooth only.
    if (random.chance(8)) device.wifi.joined = null;
    return new TrackedUnit(run, device);
  });
}

/** Stores a unit as release 1.0.0 did, which every later release must open. */
function storeUnit({ device: phone }: TrackedPhone, { device }: TrackedUnit): void {
  const { number, advertisedName: name, bleId, mac, address } = device;
  const id = `saved-${number}`;
  const addedAt = new Date(phone.time.now() - 60_000 + number).toISOString();
  const data = {
    id,
    name,
    bleId,
    mac,
    ...address,
    ip: device.network && address.ip,
    firmware: "1.4.2",
    lastSeen: null,
    addedAt,
  };
  phone.storage.write(`unit/${id}`, JSON.stringify({ format: 1, data }));
}

function createUser(run: RunContext, name: string, units: TrackedUnit[]): User {
  const phone = new TrackedPhone(run, name, run.world.newPhone());
  // The driver launches clients of its own, on a platform that it can fault and kill.
  phone.device.client.dispose();
  phone.onOutcome = checkOutcome;
  for (const unit of units) if (run.random.chance(92)) storeUnit(phone, unit);
  phone.device.radio.limitScans = true;
  const app = new AppDriver(phone, units);
  phone.view = (unit) => app.view(unit);
  const user = new User(app);
  const startsOnDevices = run.random.chance(units.length > 3 ? 80 : 10);
  user.show(startsOnDevices ? "devices" : units[run.random.pick([0, 0, 1])]!);
  return user;
}

/** The units of a site, already set up, and two users who have most of them on their phones. */
export function createSite(run: RunContext): { units: TrackedUnit[]; users: User[] } {
  const units = createUnits(run);
  const users = ["phone A", "phone B"].map((name) => createUser(run, name, units));
  for (const unit of units) {
    unit.onLanding = (landing) => {
      for (const action of users.flatMap(({ phone }) => phone.actions)) {
        if (action.unit === unit && action.unmet.length > 0) updateProgress(action);
      }
      checkLanding(landing);
      checkWrite(landing);
      checkRestore(landing);
      checkOffAgain(landing);
    };
  }
  return { units, users };
}
