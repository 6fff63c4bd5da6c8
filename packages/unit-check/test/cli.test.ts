import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { expect, onTestFinished, test, vi } from "vitest";

import { applyControls, inspect, startStandIn } from "@relay-control/unit-stand-in";

import { PIN, PUMP } from "./support/check-rig";

const CLI = fileURLToPath(new URL("../src/cli.ts", import.meta.url));
const PATIENCE = { timeout: 50_000 };

/** Starts the command against a stand-in on loopback. `launch` may wrap its arguments. */
async function start(controls, options = [], launch = (command) => command) {
  const { site, stop } = await startStandIn({ host: "127.0.0.1", port: 0, units: 1 });
  onTestFinished(stop);
  const unit = site.unit(1);
  applyControls(site, unit, { pin: PIN, channels: { 2: PUMP }, advanceSec: 600, ...controls });

  const address = `127.0.0.1:${unit.address.port}`;
  const [file, ...args] = launch([process.execPath, "--import", "tsx", CLI, address, ...options]);
  const child = spawn(file, args);
  onTestFinished(() => void child.kill("SIGKILL"));
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (data) => (output += data));
  return {
    child,
    unit,
    before: inspect(unit),
    look: () => inspect(unit),
    prompted: () => vi.waitUntil(() => output.includes("PIN: "), PATIENCE),
    ended: once(child, "close").then(([exitCode]) => ({ exitCode, output })),
  };
}

// util-linux's `script` gives the command a terminal.
const onTerminal = (command) => ["script", "-qec", `exec '${command.join("' '")}'`, "/dev/null"];
const terminalTest = test.runIf(process.platform === "linux");
const CHANNEL = ["--channel", "2"];

test.each([
  [{}, 0, "0 where the app copes, 0 that"],
  [{ firmware: "minimal" }, 0, "copes  status rev"],
  [
    { replyPatch: [{ op: "status", path: "ac", value: 1 }] },
    1,
    "FAIL   status ac: expected one of",
  ],
  [{ wifi: "down" }, 1, "FAIL   status: expected a reply to POST /rpc"],
])("reading %j exits with %i", async (controls, exitCode, line) => {
  const { ended } = await start(controls);
  expect(await ended).toEqual({ exitCode, output: expect.stringContaining(line) });
});

test("a channel that does not exist is refused before anything is sent", async () => {
  const { ended, look } = await start({}, ["--channel", "7"]);
  expect(await ended).toEqual({ exitCode: 2, output: expect.stringContaining("from 1 to 6") });
  expect(look().received).toEqual([]);
});

test("with a PIN from a pipe that stays open, it warns, checks and puts the settings back", async () => {
  const { child, ended, look, before } = await start({ firmware: "minimal" }, CHANNEL);
  child.stdin.write(` ${PIN}\r\n`);
  const { exitCode, output } = await ended;
  expect([exitCode, output]).toEqual([0, expect.stringMatching(/channel 2 .* will switch/)]);
  expect(output).toContain("ok     status s: ON by the end of a 3 s timeout");
  expect(look().channels).toEqual(before.channels);
});

test("a wrong PIN costs one try, whatever else the pipe holds", async () => {
  const { child, ended, look } = await start({}, CHANNEL);
  child.stdin.end("0000\n1111\n");
  expect(await ended).toEqual({ exitCode: 2, output: expect.stringMatching(/No verdict.*\n$/) });
  expect(look().triesLeft).toBe(4);
});

test("Ctrl-C, again and again, still puts the settings back", async () => {
  const { child, unit, ended, look, before } = await start({ httpDelayMs: 20 }, CHANNEL);
  unit.onExchange = () => look().channels[1].mode === "MANUAL" && child.kill("SIGINT");
  child.stdin.end(PIN);
  expect(await ended).toEqual({ exitCode: 130, output: expect.stringContaining("settings back") });
  expect(look().channels).toEqual(before.channels);
});

terminalTest(
  "a terminal does not show the PIN, and its Ctrl-C puts the settings back",
  async () => {
    const { child, unit, prompted, ended, look, before } = await start({}, CHANNEL, onTerminal);
    unit.onExchange = ({ timeoutSec }) => timeoutSec === 3 && child.stdin.write("\x03");
    await prompted();
    child.stdin.write(`${PIN}\r`);
    const { exitCode, output } = await ended;
    expect([exitCode, output]).toEqual([130, expect.not.stringContaining(PIN)]);
    expect(look().channels).toEqual(before.channels);
  },
);

terminalTest("Ctrl-C at a terminal's prompt sends nothing", async () => {
  const { child, prompted, ended, look } = await start({}, CHANNEL, onTerminal);
  await prompted();
  child.stdin.write("24\x03");
  expect(await ended).toMatchObject({ exitCode: 130 });
  expect(look().received).toEqual(["status", "getConfig"]);
});
