import { isUtf8 } from "node:buffer";

import * as z from "zod/mini";

import {
  decodeText,
  LOCK_SEC,
  MAX_REPLY_BYTES,
  MAX_REQUEST_BYTES,
  parseJson,
  sleep,
} from "@relay-control/unit-protocol";

import { takeQueued, type QueuedError } from "./faults";
import { encodeJson } from "./raw-bytes";
import { acknowledgement, errorReply } from "./replies";
import { applyReplyPatches } from "./reply-patch";
import { handleRequest, HANG_UP } from "./request-handler";
import type { Origin, SimulatedUnit } from "./simulated-unit";

const LATE_MS = 4000;
const ACKNOWLEDGED = ["setChannel", "setManual", "setPin", "resetChannels", "factoryForget"];

/** What goes back to the phone. `endless` is filler for as long as anyone listens. */
export type Delivery = Uint8Array | "nothing" | "endless";

const SPACE = 0x20;
export const FILLER = new Uint8Array(1024).fill(SPACE);

const namedSchema = z.object({ op: z.string() });

/** Undefined, which the unit calls INVALID, for a message that is too long or not UTF-8 JSON. */
function parseMessage(message: Uint8Array): unknown {
  const isReadable = message.length <= MAX_REQUEST_BYTES && isUtf8(message);
  return isReadable ? parseJson(decodeText(message)) : undefined;
}

function opOf(body: unknown): string {
  return namedSchema.safeParse(body).data?.op ?? "?";
}

function queuedErrorReply(unit: SimulatedUnit, { err, left, retrySec }: QueuedError): object {
  if (err === "BAD_PIN") return { err, left: left ?? Math.max(1, unit.access.triesLeft - 1) };
  if (err !== "LOCKED") return { err };
  return retrySec === undefined ? errorReply(unit, { err, retrySec: LOCK_SEC }) : { err, retrySec };
}

function oversized(reply: Uint8Array): Uint8Array {
  const padded = new Uint8Array(Math.max(reply.length, MAX_REPLY_BYTES + 1)).fill(SPACE);
  padded.set(reply);
  return padded;
}

/** Carries one message to the unit and its reply back, through any faults that were ordered. */
export async function deliver(
  unit: SimulatedUnit,
  message: Uint8Array,
  origin: Origin,
): Promise<Delivery> {
  const body = parseMessage(message);
  const op = opOf(body);
  const { kind, delayMs = LATE_MS } = takeQueued(unit.queuedMishaps, op) ?? {};
  if (kind === "lostRequest") return "nothing";
  if (kind === "lateRequest") await sleep(unit.clock, delayMs);

  unit.received.add(op);
  if (kind === "notApplied" && ACKNOWLEDGED.includes(op)) return encodeJson(acknowledgement(unit));
  const queuedError = takeQueued(unit.queuedErrors, op);
  const reply = queuedError
    ? queuedErrorReply(unit, queuedError)
    : await handleRequest(unit, body, origin);
  if (reply === HANG_UP && origin !== "wifi") {
    origin.drop();
    return "nothing";
  }
  const { firmware, replyPatch } = unit.conditions;
  const additions = firmware === "newer" && { uptime: 86_400, board: { rev: "C" } };
  const bytes = encodeJson(applyReplyPatches({ ...reply, ...additions }, op, replyPatch));

  switch (kind) {
    case "lostReply":
      return "nothing";
    case "endlessReply":
      return "endless";
    case "cutReply":
      return bytes.slice(0, bytes.length >> 1);
    case "invalidReply":
      return encodeJson({ ok: "yes", ch: 6 });
    case "oversizedReply":
      return oversized(bytes);
    case "lateReply":
      await sleep(unit.clock, delayMs);
  }
  return bytes;
}

/** The same for a request that came over Wi-Fi, which may be silent or slow. */
export async function deliverOverWifi(unit: SimulatedUnit, message: Uint8Array): Promise<Delivery> {
  const { wifi, httpDelayMs } = unit.conditions;
  if (wifi === "silent") return "nothing";
  const delivery = await deliver(unit, message, "wifi");
  if (httpDelayMs > 0) await sleep(unit.clock, httpDelayMs);
  return unit.lan.isPhoneOnWifi ? delivery : "nothing";
}
