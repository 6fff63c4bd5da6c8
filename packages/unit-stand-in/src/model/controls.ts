import * as z from "zod/mini";

import {
  acSchema,
  channelConfigSchema,
  parseWallTime,
  pinSchema,
  timeoutSecSchema,
  wallTimeTextSchema,
} from "@relay-control/unit-protocol";

import { conditionsSchema, delaySchema, mishapSchema, plannedErrorSchema } from "./conditions";
import type { SimulatedUnit } from "./simulated-unit";
import type { Site } from "./site";
import { HOME_NETWORK } from "./wifi-station";

const channelKeySchema = z.enum(["1", "2", "3", "4", "5", "6"]);

const accessPointSchema = z.strictObject({
  ssid: z.string(),
  rssi: z.int(),
  password: z.string(),
  hidden: z.optional(z.boolean()),
  stalls: z.optional(z.boolean()),
});

export const controlsSchema = z.partial(
  z.strictObject({
    reset: z.boolean(),
    restart: z.boolean(),
    frozen: z.boolean(),
    pin: z.nullable(pinSchema),
    time: wallTimeTextSchema,
    synced: z.boolean(),
    ac: acSchema,
    knobSec: z.partialRecord(channelKeySchema, timeoutSecSchema),
    channels: z.partialRecord(
      channelKeySchema,
      z.partial(z.omit(z.strictObject(channelConfigSchema.shape), { i: true })),
    ),
    advanceSec: z.number().check(z.gte(0), z.lte(10 * 365 * 86_400)),
    ...conditionsSchema.shape,
    networks: z.array(accessPointSchema),
    joinMs: delaySchema,
    swapAddressWith: z.int(),
    failNext: plannedErrorSchema,
    mishapNext: mishapSchema,
  }),
);
export type Controls = z.infer<typeof controlsSchema>;

/** Does to a unit what a person, the weather or a test might, in the documented order. */
export function applyControls(site: Site, unit: SimulatedUnit, controls: Controls): void {
  const swapPartner =
    controls.swapAddressWith === undefined ? null : site.unit(controls.swapAddressWith);
  if (controls.reset) {
    unit.reset();
    site.assign(unit, unit.homeAddress);
  }
  if (controls.restart) unit.restart();
  if (controls.frozen !== undefined) unit.time.setFrozen(controls.frozen);
  if (controls.pin !== undefined) {
    unit.guard.setPin(controls.pin);
    unit.station.joined ??= HOME_NETWORK;
  }
  if (controls.time) unit.relays.setClock(parseWallTime(controls.time));
  unit.time.synced = controls.synced ?? unit.time.synced;
  if (controls.ac) unit.relays.setAc(controls.ac);
  unit.relays.reconfigure((config) => {
    const key = channelKeySchema.parse(String(config.i));
    const knobSec = controls.knobSec?.[key] ?? config.knobSec;
    return { ...config, knobSec, ...controls.channels?.[key] };
  });
  unit.time.advance(Math.round((controls.advanceSec ?? 0) * 1000));

  Object.assign(unit.conditions, z.partial(conditionsSchema).parse(controls));
  if (controls.bluetooth === "away") unit.peer?.drop();
  unit.station.accessPoints = controls.networks ?? unit.station.accessPoints;
  unit.station.joinMs = controls.joinMs ?? unit.station.joinMs;
  if (swapPartner) site.assign(unit, swapPartner.address);
  if (controls.failNext) unit.plannedErrors.push(controls.failNext);
  if (controls.mishapNext) unit.plannedMishaps.push(controls.mishapNext);
}
