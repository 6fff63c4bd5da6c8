import fc from "fast-check";
import { expect, test } from "vitest";

import { LineDecoder, LinkError, RefusedError, UnreadableReplyError } from "../src";
import { holdsFor } from "./support/histories";
import { outcomeOf, outcomeOfText, REPLIES } from "./support/samples";

const LIMIT = 8;
const operations = fc.constantFrom(...Object.keys(REPLIES));

function linesIn(bytes) {
  const lines = bytes.toString("latin1").replaceAll("\0", "").replaceAll("\r", "").split("\n");
  return lines.flatMap((line, index) => {
    if (line.length > LIMIT) return ["tooLong"];
    if (index === lines.length - 1 || !/[!-\xff]/.test(line)) return [];
    return [Uint8Array.from(Buffer.from(line, "latin1"))];
  });
}

test("the decoder agrees with splitting the whole stream, whatever the bytes and cuts", () => {
  const bytes = fc.oneof(
    fc.constantFrom(0x0a, 0x0a, 0x0d, 0x00, 0x20, 0x61, 0x7b, 0xc3, 0xb1),
    fc.nat(255),
  );
  holdsFor(fc.array(fc.array(bytes)), ["line", "tooLong"], (chunks, reach) => {
    const decoder = new LineDecoder(LIMIT);
    const lines = chunks.flatMap((chunk) => decoder.push(Uint8Array.from(chunk)));
    expect(lines).toEqual(linesIn(Buffer.from(chunks.flat())));
    for (const line of lines) reach(line === "tooLong" ? line : "line");
  });
});

/** Whatever comes in, out comes one of three errors, or a reply whose loads can be reasoned about. */
function kindOf(outcome) {
  if (outcome instanceof RefusedError) return "refusal";
  if (outcome instanceof LinkError) return outcome.kind;
  if (outcome instanceof UnreadableReplyError) return "unreadable";
  expect(outcome).not.toBeInstanceOf(Error);
  for (const channel of outcome.channels ?? []) {
    expect([1, 2, 3, 4, 5, 6]).toContain(channel.index);
    expect(channel.state ?? channel.mode).toMatch(/^(ON|OFF|PENDING|AC_ON|AC_OFF|ALWAYS|MANUAL)$/);
    const seconds = [channel.remainingSec, channel.timeoutSec, channel.knobSec];
    expect(seconds.every((sec = 0) => Number.isInteger(sec) && sec >= 0)).toBe(true);
  }
  expect(outcome.time).not.toBeNaN();
  return "reply";
}

function placesIn(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])]);
}

test("a reply with any value in any place is read or refused, and never crashes", () => {
  const damage = fc.record({ op: operations, place: fc.nat(), value: fc.jsonValue() });
  holdsFor(damage, ["reply", "refusal", "unreadable"], ({ op, place, value }, reach) => {
    const reply = { ...structuredClone(REPLIES[op]), err: undefined };
    const places = placesIn(reply);
    const [parent, key] = places[place % places.length];
    parent[key] = value;
    reach(kindOf(outcomeOf(op, reply)));
  });
});

test("so is a reply with garbled text", () => {
  const damage = fc.record({ op: operations, at: fc.nat(), junk: fc.string({ unit: "binary" }) });
  holdsFor(damage, ["reply", "badReply", "unreadable"], ({ op, at, junk }, reach) => {
    const text = JSON.stringify(REPLIES[op]);
    const cut = at % text.length;
    reach(kindOf(outcomeOfText(op, text.slice(0, cut) + junk + text.slice(cut + 1))));
  });
});

test.each(Object.entries(REPLIES))("no part of a reply to %s passes for the whole", (op, reply) => {
  const text = JSON.stringify(reply);
  const parts = Array.from(text, (_, end) => text.slice(0, end)).slice(1);
  expect(new Set(parts.map((part) => kindOf(outcomeOfText(op, part))))).toEqual(
    new Set(["badReply"]),
  );
});
