import { describe, expect, test } from "vitest";

import { checkRig, PIN, PUMP } from "./support/check-rig";

const CHANNEL = { channel: 2 };
const countOf = (ops, wanted) => ops.filter((op) => op === wanted).length;

/** Stands in for firmware that misreads requests. */
const rewriting = (rewrite) => (send) => (url, options) => {
  const request = JSON.parse(options.body);
  return send(url, { ...options, body: JSON.stringify({ ...request, ...rewrite(request) }) });
};

test.each(["standard", "bare", "newer", "minimal"])(
  "on %s firmware the load runs once, no other moves, and the settings end as they began",
  async (firmware) => {
    const { run, look } = checkRig({ firmware });
    const before = look();
    const { exitCode, failures, text } = await run(CHANNEL);
    expect([exitCode, failures]).toEqual([0, []]);
    expect(text).not.toContain(PIN);
    expect(look()).toMatchObject({
      channels: before.channels,
      relays: before.relays,
      triesLeft: 5,
    });
    expect(look().relayMoves.slice(before.relayMoves.length)).toEqual([
      { ch: 2, closed: true },
      { ch: 2, closed: false },
    ]);
  },
);

test("the standard firmware departs in nothing, on a slow link too", async () => {
  const result = await checkRig({ httpDelayMs: 2000 }).run(CHANNEL);
  expect(result).toMatchObject({ exitCode: 0, copes: [], failures: [] });
});

test("the app copes with the minimal firmware's writes", async () => {
  const { copes } = await checkRig({ firmware: "minimal" }).run(CHANNEL);
  expect(copes.filter((line) => line.startsWith("set"))).toEqual([
    "setManual err: expected INVALID for another unit's mac",
    "setManual ok: expected true",
    "setChannel ok: expected true",
    "setChannel name: expected a new name stored exactly",
  ]);
});

test("a name that could not be put back is not changed", async () => {
  const name = "A name of more than twenty characters";
  const { run, look } = checkRig({ channels: { 2: { name } } });
  expect((await run(CHANNEL)).text).toContain("skip   setChannel name");
  expect(look().channels[1].name).toBe(name);
});

describe("the PIN", () => {
  test.each([
    ["wrong", "0000", 1, "Tries left: 4"],
    ["malformed", "12", 0, "4 to 6 digits"],
    ["withheld", "", 0, "Nothing was sent"],
  ])("when %s is never retried, and nothing is written", async (_, pin, tries, message) => {
    const { run, look } = checkRig();
    const { exitCode, text } = await run({ ...CHANNEL, askPin: async () => pin });
    expect([exitCode, text]).toEqual([2, expect.stringContaining(message)]);
    const sent = look().received.filter((op) => op !== "status" && op !== "getConfig");
    expect(sent).toEqual(Array(tries).fill("auth"));
  });

  test.each([
    [{ failNext: { op: "auth", err: "LOCKED" } }, 2],
    [{ mishapNext: { op: "auth", kind: "lostReply" } }, 1],
  ])("is not sent again after %j", async (controls, exitCode) => {
    const { run, look } = checkRig(controls);
    expect(await run(CHANNEL)).toMatchObject({ exitCode });
    expect(countOf(look().received, "auth")).toBe(1);
  });

  test("does not go to a unit that took the address during the prompt", async () => {
    const { run, control, look } = checkRig();
    const askPin = async () => {
      control({ swapAddressWith: 2 });
      return PIN;
    };
    expect(await run({ ...CHANNEL, askPin })).toMatchObject({ exitCode: 2 });
    expect(look(2).received).toEqual(["getConfig"]);
  });

  test("is not asked for by a unit that has none", async () => {
    const result = await checkRig({ pin: null }).run({ ...CHANNEL, askPin: expect.unreachable });
    expect(result).toMatchObject({ exitCode: 2, text: expect.stringContaining("Set it up first") });
  });
});

describe("faulty firmware fails, and the settings still go back", () => {
  const storing = (timeoutSec) => ({
    fetch: rewriting((request) => request.timeoutSec === 599 && { timeoutSec }),
  });
  const patched = (op, path, value) => ({ replyPatch: [{ op, path, value }] });

  test.each([
    [
      "an unapplied write",
      { mishapNext: { op: "setChannel", kind: "notApplied" } },
      {},
      "setChannel mode",
    ],
    [
      "a lost reply",
      { mishapNext: { op: "setChannel", kind: "lostReply" } },
      {},
      "setChannel: expected a reply",
    ],
    ["a timeout cut to a byte", {}, storing(87), "setChannel timeoutSec: expected a timeout"],
    [
      "a rev that never changes",
      patched("status", "rev", "1"),
      {},
      "status rev: expected a new one",
    ],
    ["a countdown in ms", patched("status", "ch[1].r", 3000), {}, "status r: expected the seconds"],
    [
      "a state that never moves",
      patched("status", "ch[1].s", "OFF"),
      {},
      "status s: expected PENDING",
    ],
    ["any token taken", patched("setManual", "err"), {}, "expected BAD_TOKEN for a wrong token"],
    [
      "an absent name that is blanked",
      {},
      { fetch: rewriting(({ timeoutSec }) => timeoutSec === 599 && { name: "-" }) },
      "setChannel name: expected no change",
    ],
  ])("%s", async (_, controls, options, line) => {
    const { run, look } = checkRig(controls);
    const { channels, relays } = look();
    const { exitCode, failures } = await run({ ...CHANNEL, ...options });
    expect(exitCode).toBe(1);
    expect(failures).toContainEqual(expect.stringContaining(line));
    expect(look()).toMatchObject({ channels, relays });
  });
});

describe("wherever the run is cut short", () => {
  /** Runs the check once for each of its requests, with something happening after that one. */
  async function afterEachRequest(controls, happen) {
    const runs = [];
    for (let at = 1; ; at += 1) {
      const rig = checkRig(controls);
      const { channels, relays } = rig.look();
      let count = 0;
      rig.unit.onExchange = () => void ((count += 1) === at && happen(rig));
      const result = await rig.run(CHANNEL);
      if (count < at) return runs;
      expect(rig.look().channels, `after request ${at}`).toEqual(channels);
      runs.push({ ...result, startsLoad: rig.look().relays[1] && !relays[1] });
    }
  }

  test.each([
    ["a standby pump", PUMP],
    ["a running Manual load", { mode: "MANUAL", timeoutSource: "KNOB", knobSec: 9 }],
  ])("by Ctrl-C, %s gets its settings back and is not left running", async (_, settings) => {
    const controls = { channels: { 2: settings }, advanceSec: 600 };
    const runs = await afterEachRequest(controls, ({ interruption }) => interruption.abort());
    expect(runs.filter(({ exitCode }) => exitCode === 130).length).toBeGreaterThan(40);
    expect(runs.filter(({ startsLoad, failures }) => startsLoad || failures.length > 0)).toEqual(
      [],
    );
  });

  test("by a restart that ends the token, the settings go back", async () => {
    const runs = await afterEachRequest({}, ({ control }) => control({ restart: true }));
    expect(runs.length).toBeGreaterThan(40);
  });

  test("by a config that stops being readable, the settings go back", async () => {
    const { run, unit, control, look } = checkRig();
    const { channels } = look();
    const replyPatch = [{ op: "getConfig", path: "ch[1].mode", value: 3 }];
    unit.onExchange = ({ op }) => op === "setChannel" && control({ replyPatch });
    expect(await run(CHANNEL)).toMatchObject({ exitCode: 1 });
    expect(look().channels).toEqual(channels);
  });

  test("by a unit that goes silent, the settings are printed", async () => {
    const { run, unit, control } = checkRig();
    unit.onExchange = ({ op }) => op === "setChannel" && control({ wifi: "silent" });
    const { exitCode, text } = await run(CHANNEL);
    expect([exitCode, JSON.parse(/by hand: (.*)/.exec(text)[1])]).toMatchObject([1, PUMP]);
  });
});
