import {
  afterWrite,
  factorySettings,
  holdsPin,
  isRead,
  needsBluetooth,
  requestSchema,
  type ErrorReply,
  type RequestOf,
  type UnitRequest,
} from "@relay-control/unit-protocol";

import { configOf, statusOf } from "./readings";
import type { Origin, SimulatedUnit } from "./simulated-unit";

export const OK = { ok: true };
const INVALID: ErrorReply = { err: "INVALID" };
const BAD_TOKEN: ErrorReply = { err: "BAD_TOKEN" };

function isInvalid(unit: SimulatedUnit, request: UnitRequest, origin: Origin): boolean {
  if (request.mac !== undefined && request.mac !== unit.mac) return true;
  if (origin === "wifi" && needsBluetooth(request)) return true;
  const presentsPin = request.op === "auth" || (request.op === "setPin" && request.old !== null);
  return presentsPin && unit.guard.pin === null;
}

function checkAccess(unit: SimulatedUnit, request: UnitRequest, origin: Origin): ErrorReply | null {
  const { guard } = unit;
  if (holdsPin(request) && guard.lockReply) return guard.lockReply;
  if (request.op === "auth") return guard.check(request.pin);

  const hasToken = guard.isLive(request.token);
  if (origin !== "wifi" && guard.pin !== null) {
    if (hasToken) guard.admit(origin);
    if (!guard.hasAdmitted(origin)) return BAD_TOKEN;
  }
  if (request.op !== "setPin") return hasToken || isRead(request) ? null : BAD_TOKEN;
  if (request.old !== null) return guard.check(request.old);
  return guard.pin === null ? null : INVALID;
}

async function joinWifi(
  unit: SimulatedUnit,
  { ssid, pass }: RequestOf<"wifiSet">,
): Promise<object> {
  if (unit.station.isJoining) return { err: "BUSY" };
  const { peer, conditions } = unit;
  if (conditions.joinDropsBluetoothMs !== null) {
    unit.clock.after(conditions.joinDropsBluetoothMs, () => peer?.drop());
  }
  const reason = await unit.station.join(ssid, pass);
  if (reason) return { wifi: "failed", reason };
  if (conditions.wifi === "down") conditions.wifi = "up";
  return { wifi: "connected", ip: unit.reportedIp, port: unit.address.port };
}

function perform(
  unit: SimulatedUnit,
  request: UnitRequest,
  origin: Origin,
): object | Promise<object> {
  switch (request.op) {
    case "status":
      return statusOf(unit);
    case "getConfig":
      return configOf(unit);
    case "auth":
      if (origin !== "wifi") unit.guard.admit(origin);
      return { token: unit.guard.issueToken() };
    case "setChannel":
    case "setManual":
      unit.relays.reconfigure((config) =>
        config.i === request.ch ? afterWrite(config, request) : config,
      );
      return OK;
    case "wifiScan":
      return { networks: unit.station.scan() };
    case "wifiSet":
      return joinWifi(unit, request);
    case "setPin":
      unit.guard.setPin(request.new);
      return OK;
    case "resetChannels":
      unit.relays.reconfigure((config) => ({ ...config, ...factorySettings(config.i) }));
      return OK;
    case "factoryForget":
      unit.guard.setPin(null);
      return OK;
  }
}

/** What a faultless unit answers to one parsed message. */
export async function answer(unit: SimulatedUnit, body: unknown, origin: Origin): Promise<object> {
  const { data: request } = requestSchema.safeParse(body);
  if (!request || isInvalid(unit, request, origin)) return INVALID;
  const reply = checkAccess(unit, request, origin) ?? (await perform(unit, request, origin));
  unit.onExchange?.(request, reply);
  return reply;
}
