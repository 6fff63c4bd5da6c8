import { expect, test } from "vitest";

import { factorySettings, type ChannelConfig } from "@relay-control/unit-protocol";

import { draftOf, parseTimeout } from "@/lib/channel-draft";

const saved: ChannelConfig = { ...factorySettings(1), i: 1, knobSec: 5, timeoutSec: 30 };

test.each([
  ["0", 0],
  ["600", 600],
  ["007", 7],
  [" 45 s ", 45],
  ["１２", 12],
  ["４５ｓ", 45],
  ["۴۵", 45],
  ["\u200F٤٥", 45],
  ["४५", 45],
])("the timeout %j is %i seconds", (typed, seconds) => {
  expect(parseTimeout(typed)).toBe(seconds);
});

test.each(["", " ", "601", "-1", "1.5", "1,5", "1e2", "0x10", "1 2", "2 min", "4²"])(
  "the timeout %j is refused",
  (typed) => expect(parseTimeout(typed)).toBeNull(),
);

test("edits survive a reload, and untouched fields follow it", () => {
  const reloaded: ChannelConfig = { ...saved, name: "Other", mode: "AC_OFF", timeoutSec: 90 };
  expect(draftOf(reloaded, { name: "Pump", timeoutText: "45" })).toMatchObject({
    settings: { name: "Pump", timeoutSec: 45, mode: "AC_OFF" },
    isChanged: true,
  });
});

test("edits that come to the saved settings are no change", () => {
  const edits = { name: ` ${saved.name} `, timeoutText: "30 s", manualOn: true };
  expect(draftOf(saved, edits).isChanged).toBe(false);
});

test("a bad timeout is kept as typed, and is a flaw only while the ring is in use", () => {
  expect(draftOf(saved, { timeoutText: "9x" })).toMatchObject({
    settings: { timeoutSec: 30 },
    timeoutText: "9x",
    isTimeoutInvalid: true,
    isChanged: true,
  });
  expect(draftOf(saved, { timeoutText: "9x", timeoutSource: "KNOB" }).isTimeoutInvalid).toBe(false);
});
