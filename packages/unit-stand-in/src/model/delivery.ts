import * as z from "zod/mini";

import {
  LOCK_SEC,
  MAX_REPLY_BYTES,
  MAX_REQUEST_BYTES,
  parseJson,
  sleep,
  utf8Length,
} from "@relay-control/unit-protocol";

import { takePlanned, type PlannedError } from "./conditions";
import { answer, OK } from "./firmware";
import type { Origin, SimulatedUnit } from "./simulated-unit";

const LATE_MS = 4000;
const ANSWERED_WITH_OK = ["setChannel", "setManual", "setPin", "resetChannels", "factoryForget"];

/** What goes back to the phone. `endless` is filler for as long as anyone listens. */
export type Delivery = { text: string } | "nothing" | "endless";

export const FILLER = new Uint8Array(1024).fill(0x20);

const namedSchema = z.object({ op: z.string() });

function opOf(body: unknown): string {
  return namedSchema.safeParse(body).data?.op ?? "?";
}

function errorReplyFor(unit: SimulatedUnit, { err, left, retrySec }: PlannedError): object {
  if (err === "BAD_PIN") return { err, left: left ?? Math.max(1, unit.guard.triesLeft - 1) };
  return err === "LOCKED" ? { err, retrySec: retrySec ?? LOCK_SEC } : { err };
}

/** Carries one message to the unit and its reply back, through any faults that were ordered. */
export async function deliver(
  unit: SimulatedUnit,
  text: string,
  origin: Origin,
): Promise<Delivery> {
  const body = utf8Length(text) > MAX_REQUEST_BYTES ? undefined : parseJson(text);
  const op = opOf(body);
  const { kind, delayMs = LATE_MS } = takePlanned(unit.plannedMishaps, op) ?? {};
  if (kind === "lostRequest") return "nothing";
  if (kind === "lateRequest") await sleep(unit.clock, delayMs);

  unit.received.add(op);
  if (kind === "notApplied" && ANSWERED_WITH_OK.includes(op)) return { text: JSON.stringify(OK) };
  const plannedError = takePlanned(unit.plannedErrors, op);
  const reply = plannedError ? errorReplyFor(unit, plannedError) : await answer(unit, body, origin);
  const additions = unit.conditions.firmware === "newer" && { uptime: 86_400, board: { rev: "C" } };
  const replyText = JSON.stringify({ ...reply, ...additions });

  switch (kind) {
    case "lostReply":
      return "nothing";
    case "endlessReply":
      return "endless";
    case "cutReply":
      return { text: replyText.slice(0, replyText.length >> 1) };
    case "invalidReply":
      return { text: JSON.stringify({ ok: "yes", ch: 6 }) };
    case "oversizedReply":
      return { text: replyText.padEnd(MAX_REPLY_BYTES + 1) };
    case "lateReply":
      await sleep(unit.clock, delayMs);
  }
  return { text: replyText };
}

/** The same for a request that came over Wi-Fi, which may be silent or slow. */
export async function deliverOverWifi(unit: SimulatedUnit, text: string): Promise<Delivery> {
  const { wifi, httpDelayMs } = unit.conditions;
  if (wifi === "silent") return "nothing";
  const delivery = await deliver(unit, text, "wifi");
  if (httpDelayMs > 0) await sleep(unit.clock, httpDelayMs);
  return delivery;
}
