import type { Cancel } from "@relay-control/unit-protocol";

import { Dice } from "../dice";
import { World } from "../world/world";
import { checkNothingIsLeft, checkRecovery } from "./ending";
import { Faults } from "./faults";
import { PhoneJudge } from "./phone-judge";
import { randomSettings, STARTING_HOUR } from "./random-settings";
import { PINS, type Scene, type Violation } from "./scene";
import { UnitJudge, type Ledger } from "./unit-judge";
import { User } from "./user";
import { toTryPin } from "./wish";

const UNIT_COUNT = 3;
const STORM_MS = 60_000;
const LAST_STRETCH_MS = 20_000;
/** Far more than any queue of actions, each within its deadline, can take. */
const DRAIN_MS = 300_000;

function furnish({ world, dice }: Scene): void {
  const firmware = dice.weighted({ standard: 3, bare: 1, newer: 1 });
  for (const { number } of world.site.units) {
    world.control(number, {
      pin: PINS[0],
      firmware,
      // Clocks that agree hide a swap best, and those that differ give it away to the judges.
      time: `${STARTING_HOUR}:${firmware === "bare" ? 1 : number}0:00`,
      maxMtu: dice.pick([23, 185, 185, 517]),
      channels: dice.chance(50) ? { 1: randomSettings(dice) } : {},
    });
  }
}

async function meetUser(scene: Scene, judge: PhoneJudge): Promise<User> {
  for (const unit of scene.world.site.units) {
    const typed = judge.open(unit, toTryPin(PINS[0], false));
    await judge.phone.addUnit(unit, PINS[0]);
    judge.close(typed, "done");
  }
  // Setup leaves live tokens, and a fresh launch has none.
  if (scene.dice.chance(30)) judge.phone.relaunch();
  const user = new User(scene, judge);
  user.show(scene.world.site.unit(scene.dice.pick([1, 1, 2])));
  return user;
}

function repeatAtRandom({ world, dice }: Scene, longestMs: number, act: () => void): Cancel {
  const wait = (): Cancel =>
    world.time.after(dice.between(1, longestMs), () => {
      stop = wait();
      act();
    });
  let stop = wait();
  return () => stop();
}

async function play(scene: Scene): Promise<void> {
  const { time, site } = scene.world;
  const { dice } = scene;
  furnish(scene);
  const ledger: Ledger = { openWishes: new Set(), dispatches: new Set() };
  const judges = site.units.map((unit) => new UnitJudge(scene, unit, ledger));
  const phones = ["phone A", "phone B"].map((name) => new PhoneJudge(scene, name, judges, ledger));
  const users: User[] = [];
  for (const phone of phones) users.push(await meetUser(scene, phone));

  const faults = new Faults(scene, phones);
  const lookAround = (): void => {
    for (const judge of judges) judge.look();
    for (const { judge, owners } of users) judge.look(owners);
  };
  let isStormy = true;
  const strike = (): void => {
    lookAround();
    if (isStormy) faults.strike();
    lookAround();
  };
  const move = (user: User): void => {
    const runningBefore = user.judge.wishes.size;
    user.move(isStormy);
    // An action takes a fraction of a second, which faults at random times would seldom hit.
    if (user.judge.wishes.size > runningBefore && dice.chance(30)) {
      time.after(dice.between(0, 400), strike);
    }
  };
  const stops = [
    repeatAtRandom(scene, dice.pick([2000, 5000, 12_000]), strike),
    repeatAtRandom(scene, 2000, lookAround),
    ...users.map((user) => repeatAtRandom(scene, 1200, () => move(user))),
  ];

  await time.pass(STORM_MS - LAST_STRETCH_MS);
  if (dice.chance(30)) faults.killRouterForGood();
  await time.pass(LAST_STRETCH_MS);
  isStormy = false;
  scene.note("the faults end");
  faults.endAll();
  await time
    .until(() => users.every(({ isIdle }) => isIdle), DRAIN_MS)
    .catch(() => {
      const names = [...ledger.openWishes].map(({ aim }) => aim.name);
      scene.report("deadline", `never ended: ${names.join(", ")}`);
    });
  await checkRecovery(scene, faults, users);
  for (const stop of stops) stop();
  await checkNothingIsLeft(scene, users);
}

/** One run, the same every time for one seed. It reports the first violation of each check. */
export async function soakRun(seed: number, trace?: (line: string) => void): Promise<Violation[]> {
  const world = new World(UNIT_COUNT);
  const startedAt = world.time.now();
  const violations: Violation[] = [];
  const scene: Scene = {
    world,
    dice: new Dice(seed),
    note: (line) => trace?.(`${String(world.time.now() - startedAt).padStart(7)} ${line}`),
    report(check, detail) {
      if (violations.some((earlier) => earlier.check === check)) return;
      scene.note(`VIOLATION ${check}: ${detail}`);
      violations.push({ check, atMs: world.time.now() - startedAt, detail });
    },
  };
  const onCrash = (error: unknown): void =>
    scene.report("crash", String(error instanceof Error ? error.stack : error));
  process.on("unhandledRejection", onCrash);
  await play(scene).catch(onCrash);
  process.off("unhandledRejection", onCrash);
  return violations;
}
