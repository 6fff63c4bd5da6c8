import { expect, test } from "vitest";

import { isSameName, validateName, tidyName } from "../src";

test.each([
  ["  Sump   pump\n", "Sump pump"],
  ["Sump\u00a0pump\u3000", "Sump pump"],
  ["Sump\tpump\u0000", "Sump pump"],
  ["Ban\u0303o", "Baño"],
  ["\u202aPu\u00admp\u202c\u200e", "Pump"],
  ["ปั๊ม\u200bน้ำ", "ปั๊มน้ำ"],
  ["👩‍🌾 水泵", "👩‍🌾 水泵"],
  ["پمپ\u200cها", "پمپ\u200cها"],
])("%j is kept as %j", (typed, name) => {
  expect(tidyName(typed)).toBe(name);
});

test.each([
  ["", "empty"],
  [" \u00a0\u200b", "empty"],
  ["\u200e", "empty"],
  ["\u200d\ufe0f", "empty"],
  ["泵", null],
  [` ${"💡".repeat(20)} `, null],
  ["n\u0303".repeat(20), null],
  ["x".repeat(21), "tooLong"],
])("as a name of up to 20, the error in %j is %s", (typed, error) => {
  expect(validateName(typed, 20)).toBe(error);
});

test.each([
  [" pump HOUSE ", "Pump house", true],
  ["BAN\u0303O", "Baño", true],
  ["STRASSE", "Straße", true],
  ["Owner’s shed", "Owner's shed", true],
  ["Tank “B”", 'Tank "B"', true],
  ["Bano", "Baño", false],
  ["Pump", "Pump house", false],
  ["", "Pump", false],
])("typing %j confirms %j: %s", (typed, name, confirms) => {
  expect(isSameName(typed, name)).toBe(confirms);
});
