import * as z from "zod/mini";

import {
  acSchema,
  channelBehaviourShape,
  channelNameSchema,
  intBetween,
  parseWallTime,
  pinSchema,
  wallTimeTextSchema,
} from "@relay-control/unit-protocol";

import { conditionsSchema } from "./conditions";
import { delaySchema, mishapSchema, queuedErrorSchema } from "./faults";
import { LONGEST_KNOB_SEC, maxKnobSec } from "./firmware";
import type { SimulatedUnit } from "./simulated-unit";
import type { Site } from "./site";
import { HOME_NETWORK } from "./wifi-adapter";

const channelKeySchema = z.enum(["1", "2", "3", "4", "5", "6"]);
const knobSecSchema = intBetween(0, LONGEST_KNOB_SEC);

const channelSchema = z.strictObject({
  name: channelNameSchema,
  manualOn: z.boolean(),
  knobSec: knobSecSchema,
  ...channelBehaviourShape,
});

const accessPointSchema = z.strictObject({
  ssid: z.string(),
  ssidHex: z.optional(z.string().check(z.regex(/^([0-9a-f]{2}){1,32}$/i))),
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
    knobSec: z.partialRecord(channelKeySchema, knobSecSchema),
    channels: z.partialRecord(channelKeySchema, z.partial(channelSchema)),
    advanceSec: z.number().check(z.gte(0), z.lte(10 * 365 * 86_400)),
    ...conditionsSchema.shape,
    networks: z.array(accessPointSchema),
    joinMs: delaySchema,
    swapAddressWith: z.int(),
    failNext: queuedErrorSchema,
    mishapNext: mishapSchema,
  }),
);
export type Controls = z.infer<typeof controlsSchema>;

/** Why the unit can't take these controls, or null if it can. */
export function validateControls(unit: SimulatedUnit, controls: Controls): string | null {
  const firmware = controls.firmware ?? (controls.reset ? "standard" : unit.conditions.firmware);
  const maxSec = maxKnobSec(firmware);
  const knobs = [
    ...Object.values(controls.knobSec ?? {}),
    ...Object.values(controls.channels ?? {}).map(({ knobSec = 0 }) => knobSec),
  ];
  const isTooLong = knobs.some((sec) => sec > maxSec);
  return isTooLong ? `knobSec goes up to ${maxSec} on the ${firmware} firmware` : null;
}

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
    unit.access.setPin(controls.pin);
    unit.wifi.joined ??= HOME_NETWORK;
  }
  if (controls.time) unit.relays.setClock(parseWallTime(controls.time));
  unit.time.synced = controls.synced ?? unit.time.synced;
  if (controls.ac) unit.relays.setAc(controls.ac);
  unit.relays.reconfigure((config) => {
    const key = channelKeySchema.parse(String(config.index));
    const knobSec = controls.knobSec?.[key] ?? config.knobSec;
    return { ...config, knobSec, ...controls.channels?.[key] };
  });
  unit.time.advance(Math.round((controls.advanceSec ?? 0) * 1000));

  Object.assign(unit.conditions, z.partial(conditionsSchema).parse(controls));
  if (controls.bluetooth === "away") unit.peer?.drop();
  unit.wifi.accessPoints = controls.networks ?? unit.wifi.accessPoints;
  unit.wifi.joinMs = controls.joinMs ?? unit.wifi.joinMs;
  if (swapPartner) site.assign(unit, swapPartner.address);
  if (controls.failNext) unit.queuedErrors.push(controls.failNext);
  if (controls.mishapNext) unit.queuedMishaps.push(controls.mishapNext);
}
