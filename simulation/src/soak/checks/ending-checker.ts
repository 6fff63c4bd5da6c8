import { REPLY_DEADLINE_MS } from "@relay-control/unit-protocol";

import { UnitTaps } from "../app/unit-taps";
import type { TrackedUnit } from "../records/tracked-unit";
import { LATEST_DELIVERY_MS, type RunContext } from "../run-context";
import type { User } from "../users/user";
import { WATCH_MS } from "./late-write-checker";

const WIFI_RECOVERY_MS = 10_000;
/** Scans are rationed, so a unit that returns is found only by the next. */
const BLUETOOTH_RECOVERY_MS = 30_000;
/** A request may be out, with setup's check of the LAN and its pause waiting behind it. */
const WIND_DOWN_MS = 2 * REPLY_DEADLINE_MS + 1000;

function hasRecovered({ app, phone, screen }: User, unit: TrackedUnit, since: number): boolean {
  const view = app.view(unit);
  if (!view) return true;
  // Only a tap may raise the pairing dialog again.
  if (view.bluetooth === "pairingRefused") new UnitTaps(app, unit).retry();
  if (view.connection === "needsSetup") return unit.device.access.pin === null;
  if (view.connection === "live") {
    return (phone.lastRead(unit, "status", Infinity)?.answer.at ?? 0) > since;
  }
  if (isOnWifi(unit, view.record.ip)) return false;
  return screen === "devices" ? view.isNearby : view.remedy === "enterPin";
}

function isOnWifi({ device }: TrackedUnit, savedIp: string | null | undefined): boolean {
  const isUp = device.isReachableOverWifi && device.conditions.wifi === "up";
  return isUp && device.address.ip === savedIp;
}

async function checkUserRecovers(run: RunContext, user: User, other: User): Promise<void> {
  const { app, phone, screen } = user;
  const since = run.now();
  const shown = screen === "devices" ? app.units : screen === "none" ? [] : [screen];
  const needsBluetooth = shown.some((unit) => {
    const view = app.view(unit);
    const isPinUnseen = unit.device.isMinimal && view?.connection === "needsSetup";
    return isPinUnseen || !isOnWifi(unit, view?.record.ip);
  });
  // A unit takes one phone at a time over Bluetooth, so the other phone is put away meanwhile.
  const bringBack = needsBluetooth && other.phone.interrupt("background");
  if (bringBack) other.phone.device.foreground.set(false);
  const limitMs = needsBluetooth ? BLUETOOTH_RECOVERY_MS : WIFI_RECOVERY_MS;
  let waiting = shown;
  while (waiting.length > 0 && run.now() - since < limitMs) {
    await run.world.time.pass(500);
    waiting = waiting.filter((unit) => !hasRecovered(user, unit, since));
  }
  for (const unit of waiting) {
    const { connection, wifiProblem, bluetooth } = app.view(unit)!;
    const status = `${connection}, Wi-Fi ${wifiProblem}, Bluetooth ${bluetooth}`;
    run.report("recovery", `${phone.name} has ${unit.name} ${status}`);
  }
  if (!bringBack) return;
  bringBack();
  other.phone.device.foreground.set(true);
}

/** Call it once the faults and all actions have ended. */
export async function checkRecovery(run: RunContext, [first, second]: User[]): Promise<void> {
  await checkUserRecovers(run, first!, second!);
  await checkUserRecovers(run, second!, first!);
}

export async function checkNothingIsLeft(run: RunContext, users: User[]): Promise<void> {
  const { time, site } = run.world;
  const expectNone = (what: string, count: number): void => {
    if (count > 0) run.report("leak", `${count} ${what} left`);
  };
  for (const user of users) user.show("none");
  await time.pass(WIND_DOWN_MS);
  // A write that got no answer keeps its unit polled for a while.
  const hasStopped = (): boolean =>
    users.every(({ app }) => app.process.suspension.timers.size === 0);
  await time.until(hasStopped, WATCH_MS + 2 * WIND_DOWN_MS).catch(() => {});
  for (const { app, phone } of users) {
    const { radio, wifi, foreground } = phone.device;
    expectNone(`timers on ${phone.name}`, app.process.suspension.timers.size);
    expectNone(`Bluetooth connections on ${phone.name}`, radio.connectionCount);
    app.quit();
    expectNone(`listeners on ${phone.name}`, wifi.listeners.size + foreground.listeners.size);
  }
  for (const unit of site.units) {
    expectNone(`connections to unit ${unit.number}`, unit.openHttpCount + (unit.peer ? 1 : 0));
  }
  // A scan that was never stopped shows only here.
  await time.pass(4 * LATEST_DELIVERY_MS);
  expectNone("timers in the world", time.pendingTimers);
}
