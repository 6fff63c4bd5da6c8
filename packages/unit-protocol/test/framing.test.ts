import { expect, test } from "vitest";

import { frameLine, LineDecoder } from "../src";

const TEXT = JSON.stringify({ name: "Bomba ñ 水泵 💡👩‍🌾\n".repeat(3) });
const LONG_TEXT = TEXT.repeat(12);

test("cuts a line into full chunks of min(MTU - 3, 512) bytes at every MTU", () => {
  for (let mtu = 23; mtu <= 517; mtu += 1) {
    const chunks = frameLine(LONG_TEXT, mtu);
    const size = Math.min(mtu - 3, 512);
    expect(new Set(chunks.slice(0, -1).map(({ length }) => length))).toEqual(new Set([size]));
    expect(chunks.at(-1).length).toBeLessThanOrEqual(size);
    expect(Buffer.concat(chunks).toString()).toBe(`${LONG_TEXT}\n`);

    const decoder = new LineDecoder(16_384);
    expect(chunks.flatMap((chunk) => decoder.push(chunk))).toEqual([{ text: LONG_TEXT }]);
  }
});

test.each([
  [19, [20]],
  [20, [20, 1]],
])("sends no empty chunk after %i bytes of text", (length, sizes) => {
  expect(frameLine("x".repeat(length), 23).map((chunk) => chunk.length)).toEqual(sizes);
});

test("joins two lines wherever two cuts fall, inside characters too", () => {
  const bytes = Buffer.from(`${TEXT}\n"ñ"\n`);
  const readings = new Set();
  for (let first = 0; first <= bytes.length; first += 1) {
    for (let second = first; second <= bytes.length; second += 1) {
      const decoder = new LineDecoder(1024);
      const parts = [bytes.subarray(0, first), bytes.subarray(first, second)];
      const lines = [...parts, bytes.subarray(second)].flatMap((part) => decoder.push(part));
      readings.add(JSON.stringify(lines));
    }
  }
  expect([...readings]).toEqual([JSON.stringify([{ text: TEXT }, { text: '"ñ"' }])]);
});

test("takes a line of exactly the limit", () => {
  expect(new LineDecoder(4).push(Buffer.from("ññ\n"))).toEqual([{ text: "ññ" }]);
});

test("reports a longer line once, without waiting for its end, and then recovers", () => {
  const decoder = new LineDecoder(4);
  expect(decoder.push(Buffer.from("12345"))).toEqual([{ flaw: "tooLong" }]);
  expect(decoder.push(Buffer.alloc(100_000, "x"))).toEqual([]);
  expect(decoder.isMidLine).toBe(true);
  expect(decoder.push(Buffer.from("\nok\n"))).toEqual([{ text: "ok" }]);
  expect(decoder.isMidLine).toBe(false);
});

test("reports a line that ends inside a character", () => {
  const bytes = Uint8Array.of(0xc3, 0x0a, 0x61, 0x0a);
  expect(new LineDecoder(4).push(bytes)).toEqual([{ flaw: "notUtf8" }, { text: "a" }]);
});
