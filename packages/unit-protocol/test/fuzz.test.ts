import { isUtf8 } from "node:buffer";

import fc from "fast-check";
import { expect, test } from "vitest";

import { LineDecoder, LinkFault, UnitRefusal } from "../src";
import { holdsFor } from "./support/histories";
import { outcomeOf, outcomeOfText, REPLIES } from "./support/samples";

const LIMIT = 8;
const operations = fc.constantFrom(...Object.keys(REPLIES));

function linesIn(bytes) {
  const lines = bytes.toString("latin1").split("\n");
  return lines.flatMap((line, index) => {
    const content = Buffer.from(line, "latin1");
    if (content.length > LIMIT) return [{ flaw: "tooLong" }];
    if (index === lines.length - 1) return [];
    return [isUtf8(content) ? { text: content.toString() } : { flaw: "notUtf8" }];
  });
}

test("the decoder agrees with splitting the whole stream, whatever the bytes and cuts", () => {
  const bytes = fc.oneof(fc.constantFrom(0x0a, 0x61, 0x7b, 0xc3, 0xb1), fc.nat(255));
  holdsFor(fc.array(fc.array(bytes)), ["text", "tooLong", "notUtf8"], (chunks, reach) => {
    const decoder = new LineDecoder(LIMIT);
    const lines = chunks.flatMap((chunk) => decoder.push(Uint8Array.from(chunk)));
    expect(lines).toEqual(linesIn(Buffer.from(chunks.flat())));
    for (const line of lines) reach(line.flaw ?? "text");
  });
});

/** Whatever comes in, out comes one of two errors, or a reply that reads back as itself. */
function judge(op, outcome) {
  if (outcome instanceof UnitRefusal) return "refusal";
  if (outcome instanceof LinkFault) return outcome.kind;
  expect(outcome).not.toBeInstanceOf(Error);
  expect(outcomeOf(op, outcome)).toEqual(outcome);
  return "reply";
}

function placesIn(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])]);
}

test("a reply with any value in any place is read or refused, and never crashes", () => {
  const damage = fc.record({ op: operations, place: fc.nat(), value: fc.jsonValue() });
  holdsFor(damage, ["reply", "refusal", "badReply"], ({ op, place, value }, reach) => {
    const reply = { ...structuredClone(REPLIES[op]), err: undefined };
    const places = placesIn(reply);
    const [parent, key] = places[place % places.length];
    parent[key] = value;
    reach(judge(op, outcomeOf(op, reply)));
  });
});

test("so is a reply with garbled text", () => {
  const damage = fc.record({ op: operations, at: fc.nat(), junk: fc.string({ unit: "binary" }) });
  holdsFor(damage, ["reply", "badReply"], ({ op, at, junk }, reach) => {
    const text = JSON.stringify(REPLIES[op]);
    const cut = at % text.length;
    reach(judge(op, outcomeOfText(op, text.slice(0, cut) + junk + text.slice(cut + 1))));
  });
});

test.each(Object.entries(REPLIES))("no part of a reply to %s passes for the whole", (op, reply) => {
  const text = JSON.stringify(reply);
  const verdicts = Array.from(text, (_, end) => judge(op, outcomeOfText(op, text.slice(0, end))));
  expect(new Set(verdicts)).toEqual(new Set(["badReply"]));
});
