import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

import { expect, onTestFinished, test, vi } from "vitest";

import { post, serve } from "./support/server";

const CLI = fileURLToPath(new URL("../src/cli.ts", import.meta.url));

vi.setConfig({ testTimeout: 60_000 });

function run(...options) {
  const child = spawn(process.execPath, ["--import", "tsx", CLI, ...options.map(String)]);
  onTestFinished(() => void child.kill());
  return { child, exited: once(child, "exit") };
}

async function isFree(port) {
  const server = createServer().listen(port, "127.0.0.1");
  return once(server, "listening").then(
    () => once(server.close(), "close").then(() => true),
    () => false,
  );
}

/** Below the range from which the system hands out ports, so that no other test takes one. */
async function firstOfFreePorts(count) {
  for (let port = 20_000 + (process.pid % 1000) * 10; ; port += count) {
    const ports = Array.from({ length: count }, (_, offset) => port + offset);
    if ((await Promise.all(ports.map(isFree))).every(Boolean)) return port;
  }
}

test("--port P --units N serves the page on P and unit n on P + n, until Ctrl-C", async () => {
  const port = await firstOfFreePorts(4);
  const { child, exited } = run("--port", port, "--units", 3);
  const controlUrl = `http://127.0.0.1:${port}`;
  expect(String(await once(child.stdout, "data"))).toContain(controlUrl);

  const units = await (await fetch(`${controlUrl}/units`)).json();
  const fresh = { pin: null, relays: Array(6).fill(true), status: { ac: "PRESENT" } };
  expect(units).toMatchObject([fresh, fresh, fresh]);
  expect(new Set(units.map(({ mac }) => mac)).size).toBe(3);
  for (const n of [1, 2, 3]) {
    await post(`${controlUrl}/units/${n}`, { pin: "1234" });
    const reply = await post(`http://127.0.0.1:${port + n}/rpc`, { op: "getConfig" });
    const { mac } = units[n - 1];
    expect(await reply.json()).toMatchObject({ mac, ip: "127.0.0.1", port: port + n });
  }

  child.kill("SIGINT");
  expect(await exited).toEqual([0, null]);
  expect(await isFree(port)).toBe(true);
});

async function failureOf({ child, exited }) {
  const message = await text(child.stderr);
  expect(await exited).toEqual([1, null]);
  return message;
}

test.each([
  ["--units", "0", "from 1 to 200"],
  ["--port", "eighty", "whole number"],
  ["--host", "my-laptop", "IPv4 address"],
])("%s %s is refused with a reason", async (option, value, reason) => {
  expect(await failureOf(run(option, value))).toContain(reason);
});

test("a port that is taken is named", async () => {
  const { port } = new URL((await serve()).controlUrl);
  expect(await failureOf(run("--port", port - 1, "--units", 1))).toMatch(
    new RegExp(`could not start.*${port}`),
  );
});
