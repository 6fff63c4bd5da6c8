import type { Cancel } from "@relay-control/unit-protocol";

import { SeededRandom } from "../seeded-random";
import { World } from "../world/world";
import { checkNothingIsLeft, checkRecovery } from "./checks/ending-checker";
import { checkLastWords } from "./checks/last-word-checker";
import { checkFailures } from "./checks/outcome-checker";
import { checkConnections } from "./checks/radio-checker";
import { LastingFaults } from "./faults/lasting-faults";
import { strikePhone } from "./faults/phone-faults";
import { SiteFaults } from "./faults/site-faults";
import { describe } from "./records/tracked-action";
import { LATEST_DELIVERY_MS, type RunContext, type Violation } from "./run-context";
import { createSite } from "./starting-site";
import type { User } from "./users/user";

/** Six are more than a phone can hold Bluetooth connections to. */
const UNIT_COUNTS = [3, 3, 3, 3, 3, 6];
const FAULTY_MS = 60_000;
const SHORTEST_OUTAGE_MS = 20_000;
/** Far more than any queue of actions, each within its deadline, can take. */
const DRAIN_MS = 300_000;

function repeatAtRandom({ world, random }: RunContext, longestMs: number, act: () => void): Cancel {
  const wait = (): Cancel =>
    world.time.after(random.between(1, longestMs), () => {
      stop = wait();
      act();
    });
  let stop = wait();
  return () => stop();
}

async function play(run: RunContext): Promise<void> {
  const { random } = run;
  const { time } = run.world;
  const { units, users } = createSite(run);
  const lasting = new LastingFaults(run);
  const faults = new SiteFaults(
    run,
    units,
    users.map(({ phone }) => phone),
    lasting,
  );
  let isFaulty = true;

  const strike = (): void => {
    if (!isFaulty) return;
    if (random.chance(20)) strikePhone(random.pick(users).app, lasting);
    else faults.strike();
  };
  const move = (user: User): void => {
    const askedBefore = user.phone.actions.length;
    user.app.look();
    user.move(isFaulty);
    // An action takes a fraction of a second, which faults at random times would seldom hit.
    if (user.phone.actions.length > askedBefore && random.chance(25)) {
      time.after(random.between(0, 400), strike);
    }
  };
  for (const user of users) {
    user.onIntent = (unit, ops) => random.chance(25) && faults.strikeWrite(unit, random.pick(ops));
  }
  const stops = [
    repeatAtRandom(run, random.pick([2000, 5000, 12_000, 30_000]), strike),
    ...users.map((user) => repeatAtRandom(run, 1200, () => move(user))),
  ];

  const outageAtMs = random.between(0, FAULTY_MS - SHORTEST_OUTAGE_MS);
  await time.pass(outageAtMs);
  if (random.chance(units.length > 3 ? 70 : 15)) faults.killRouterForGood();
  await time.pass(FAULTY_MS - outageAtMs);
  isFaulty = false;
  run.trace?.("the faults end");
  lasting.endAll();
  faults.dropQueued();
  const quietAt = run.now() + LATEST_DELIVERY_MS;
  await time
    .until(() => users.every(({ isIdle }) => isIdle), DRAIN_MS)
    .catch(() => {
      const running = users.flatMap(({ phone }) => [...phone.running].map(describe));
      run.report("deadline", `never ended: ${running.join(", ")}`);
    });
  await checkRecovery(run, users);
  await time.pass(Math.max(0, quietAt - run.now()));
  for (const unit of units) checkLastWords(unit);
  for (const stop of stops) stop();
  await checkNothingIsLeft(run, users);
  for (const { phone } of users) {
    checkFailures(phone);
    checkConnections(phone);
  }
}

/** One run, the same every time for one seed. It reports the first violation of each check. */
export async function soakRun(seed: number, print?: (line: string) => void): Promise<Violation[]> {
  const random = new SeededRandom(seed);
  const world = new World(random.pick(UNIT_COUNTS));
  const startedAt = world.time.now();
  const elapsedMs = (): number => world.time.now() - startedAt;
  const violations: Violation[] = [];
  const run: RunContext = {
    world,
    random,
    now: elapsedMs,
    trace: print && ((line) => print(`${String(elapsedMs()).padStart(7)} ${line}`)),
    report(check, detail) {
      if (violations.some((earlier) => earlier.check === check)) return;
      run.trace?.(`VIOLATION ${check}: ${detail}`);
      violations.push({ check, atMs: elapsedMs(), detail });
    },
  };
  const onCrash = (error: unknown): void =>
    run.report("crash", String(error instanceof Error ? error.stack : error));
  process.on("unhandledRejection", onCrash);
  await play(run).catch(onCrash);
  // Node reports rejections only between turns of its loop.
  await world.time.pass(0);
  process.off("unhandledRejection", onCrash);
  return violations;
}
