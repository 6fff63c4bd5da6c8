import { expect, test } from "vitest";

import { decodeText, frameLine, LineDecoder } from "../src";

const TEXT = JSON.stringify({ name: "Bomba ñ 水泵 💡👩‍🌾\n".repeat(3) });
const LONG_TEXT = TEXT.repeat(12);

const push = (decoder, bytes) =>
  decoder.push(Buffer.from(bytes)).map((line) => (line === "tooLong" ? line : decodeText(line)));

test("cuts a line into full chunks of min(MTU - 3, 512) bytes at every MTU", () => {
  for (let mtu = 23; mtu <= 517; mtu += 1) {
    const chunks = frameLine(LONG_TEXT, mtu);
    const size = Math.min(mtu - 3, 512);
    expect(new Set(chunks.slice(0, -1).map(({ length }) => length))).toEqual(new Set([size]));
    expect(chunks.at(-1).length).toBeLessThanOrEqual(size);
    expect(Buffer.concat(chunks).toString()).toBe(`${LONG_TEXT}\n`);

    const decoder = new LineDecoder(16_384);
    expect(chunks.flatMap((chunk) => push(decoder, chunk))).toEqual([LONG_TEXT]);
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
      const lines = [...parts, bytes.subarray(second)].flatMap((part) => push(decoder, part));
      readings.add(JSON.stringify(lines));
    }
  }
  expect([...readings]).toEqual([JSON.stringify([TEXT, '"ñ"'])]);
});

test("takes a line of exactly the limit", () => {
  expect(push(new LineDecoder(4), "ññ\n")).toEqual(["ññ"]);
});

test("reports a longer line once, without waiting for its end, and then recovers", () => {
  const decoder = new LineDecoder(4);
  expect(decoder.push(Buffer.from("12345"))).toEqual(["tooLong"]);
  expect(decoder.push(Buffer.alloc(100_000, "x"))).toEqual([]);
  expect(decoder.isMidLine).toBe(true);
  expect(push(decoder, "\nok\n")).toEqual(["ok"]);
  expect(decoder.isMidLine).toBe(false);
});

test("bytes that are not UTF-8 read as U+FFFD, and spoil no other line", () => {
  expect(push(new LineDecoder(4), [0xc3, 0x0a, 0x61, 0x0a])).toEqual(["\uFFFD", "a"]);
});

test.each(["ok\r\n", "ok\n\0", "\0ok\0\n", "\r\n\nok\n \n", "ok\n\r", "ok\n  "])(
  "CR, NUL and blank lines are skipped in %j, and leave no line begun",
  (text) => {
    const decoder = new LineDecoder(4);
    expect([...text].flatMap((byte) => push(decoder, byte))).toEqual(["ok"]);
    expect(decoder.isMidLine).toBe(false);
  },
);
