import { REPLY_DEADLINE_MS } from "@relay-control/unit-protocol";

import type { Faults } from "./faults";
import type { Scene } from "./scene";
import { LATEST_DELIVERY_MS } from "./unit-judge";
import type { User } from "./user";

const RECOVERY_MS = 10_000;
/** A request may be out, with setup's check of the LAN and its pause waiting behind it. */
const WIND_DOWN_MS = 2 * REPLY_DEADLINE_MS + 1000;

function hasRecovered(user: User, since: number): boolean {
  const { reach, status, bluetooth } = user.ownerOf(user.openUnit)!.snapshot.get();
  if (reach === "needsSetup") return user.openUnit?.guard.pin === null;
  return reach === "live" ? status!.fetchedAt > since : bluetooth === "needsPin";
}

/** Call it once the faults and all actions have ended. */
export async function checkRecovery(scene: Scene, faults: Faults, users: User[]): Promise<void> {
  const { time } = scene.world;
  const [first, second] = users;
  // A unit takes one phone at a time over Bluetooth, so without a router they can't share one.
  if (!faults.hasRouter && first?.openUnit === second?.openUnit) second?.show(null);
  const since = time.now();
  const waiting = new Set(users.filter((user) => user.ownerOf(user.openUnit)));
  const haveAllRecovered = (): boolean => {
    for (const user of waiting) {
      const owner = user.ownerOf(user.openUnit)!;
      // Only a tap may raise the pairing dialog again.
      if (owner.snapshot.get().bluetooth === "pairingRefused") void owner.retryBluetooth();
      if (hasRecovered(user, since)) waiting.delete(user);
    }
    return waiting.size === 0;
  };
  await time.until(haveAllRecovered, RECOVERY_MS).catch(() => {
    for (const user of waiting) {
      const { reach, wifiProblem, bluetooth } = user.ownerOf(user.openUnit)!.snapshot.get();
      const standing = `${reach}, Wi-Fi ${wifiProblem}, Bluetooth ${bluetooth}`;
      scene.report("recovery", `${user.judge.name} has unit ${user.openUnit?.number} ${standing}`);
    }
  });
}

export async function checkNothingIsLeft(scene: Scene, users: User[]): Promise<void> {
  const { time, site } = scene.world;
  const expectNone = (what: string, count: number): void => {
    if (count > 0) scene.report("leak", `${count} ${what} left`);
  };
  scene.note("every screen closes");
  for (const user of users) user.closeScreens();
  await time.pass(WIND_DOWN_MS);
  for (const { judge } of users) {
    const { client, radio, wifi, foreground } = judge.phone;
    expectNone(`timers on ${judge.name}`, judge.suspension.timers.size);
    expectNone(`Bluetooth connections on ${judge.name}`, radio.connectionCount);
    client.dispose();
    expectNone(`listeners on ${judge.name}`, wifi.listeners.size + foreground.listeners.size);
  }
  for (const unit of site.units) {
    expectNone(`connections to unit ${unit.number}`, unit.openHttpCount + (unit.peer ? 1 : 0));
  }
  // A scan that was never stopped shows only here.
  await time.pass(LATEST_DELIVERY_MS);
  expectNone("timers in the world", time.pendingTimers);
}
