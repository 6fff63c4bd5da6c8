import {
  afterWrite,
  factorySettings,
  holdsPin,
  isRead,
  needsBluetooth,
  requestSchema,
  type ChannelSettings,
  type RequestOf,
  type UnitRequest,
} from "@relay-control/unit-protocol";

import {
  acknowledgement,
  configReply,
  errorReply,
  joinedReply,
  statusReply,
  type WireError,
} from "./replies";
import type { Origin, SimulatedUnit } from "./simulated-unit";

/** Stands for the reply where the unit ends the connection instead. */
export const HANG_UP = { err: "HANG_UP" };
const INVALID: WireError = { err: "INVALID" };
const BAD_TOKEN: WireError = { err: "BAD_TOKEN" };
const BLANK_SCHEDULE = { enabled: false, days: 0, start: "00:00", end: "00:00" };

function hangsUp(unit: SimulatedUnit, request: UnitRequest | undefined, origin: Origin): boolean {
  if (!unit.isMinimal || origin === "wifi" || unit.access.pin === null) return false;
  return request?.op !== "auth" && !unit.access.hasAdmitted(origin);
}

function isInvalid(unit: SimulatedUnit, request: UnitRequest, origin: Origin): boolean {
  if (!unit.isMinimal && request.mac !== undefined && request.mac !== unit.mac) return true;
  if (origin === "wifi" && needsBluetooth(request)) return true;
  const presentsPin = request.op === "auth" || (request.op === "setPin" && request.old !== null);
  return presentsPin && unit.access.pin === null;
}

function checkAccess(unit: SimulatedUnit, request: UnitRequest, origin: Origin): WireError | null {
  const { access } = unit;
  if (holdsPin(request) && access.lockReply) return access.lockReply;
  if (request.op === "auth") return access.check(request.pin);

  const hasToken = access.isLive(request.token);
  if (origin !== "wifi" && access.pin !== null) {
    if (hasToken) access.admit(origin);
    if (!access.hasAdmitted(origin)) return BAD_TOKEN;
  }
  if (request.op !== "setPin") return hasToken || isRead(request) ? null : BAD_TOKEN;
  if (request.old !== null) return access.check(request.old);
  return access.pin === null ? null : INVALID;
}

async function joinWifi(
  unit: SimulatedUnit,
  { ssid, pass }: RequestOf<"wifiSet">,
): Promise<object> {
  if (unit.wifi.isJoining) return { err: "BUSY" };
  const { peer, conditions } = unit;
  if (conditions.joinDropsBluetoothMs !== null) {
    unit.clock.after(conditions.joinDropsBluetoothMs, () => peer?.drop());
  }
  const reason = await unit.wifi.join(ssid, pass);
  if (reason) return { wifi: "failed", reason };
  if (conditions.wifi === "down") conditions.wifi = "up";
  return joinedReply(unit);
}

function resetSettings(unit: SimulatedUnit, index: number): ChannelSettings {
  return { ...factorySettings(index), ...(unit.isMinimal && { schedule: BLANK_SCHEDULE }) };
}

function perform(
  unit: SimulatedUnit,
  request: UnitRequest,
  origin: Origin,
): object | Promise<object> {
  switch (request.op) {
    case "status":
      return statusReply(unit);
    case "getConfig":
      return configReply(unit);
    case "auth":
      if (origin !== "wifi") unit.access.admit(origin);
      return { token: unit.access.issueToken() };
    case "setChannel":
    case "setManual": {
      const write = unit.isMinimal ? { ...request, name: undefined } : request;
      unit.relays.reconfigure((config) =>
        config.index === write.ch ? afterWrite(config, write) : config,
      );
      return acknowledgement(unit);
    }
    case "wifiScan":
      return { networks: unit.wifi.scan() };
    case "wifiSet":
      return joinWifi(unit, request);
    case "setPin":
      unit.access.setPin(request.new);
      return acknowledgement(unit);
    case "resetChannels":
      unit.relays.reconfigure((config) => ({ ...config, ...resetSettings(unit, config.index) }));
      return acknowledgement(unit);
    case "factoryForget":
      unit.access.setPin(null);
      return acknowledgement(unit);
  }
}

/** What a faultless unit answers to one parsed message. */
export async function handleRequest(
  unit: SimulatedUnit,
  body: unknown,
  origin: Origin,
): Promise<object> {
  const { data: request } = requestSchema.safeParse(body);
  if (hangsUp(unit, request, origin)) {
    if (request) unit.onExchange?.(request, HANG_UP);
    return HANG_UP;
  }
  if (!request || isInvalid(unit, request, origin)) return INVALID;
  const error = checkAccess(unit, request, origin);
  const reply = error ? errorReply(unit, error) : await perform(unit, request, origin);
  unit.onExchange?.(request, reply);
  return reply;
}
