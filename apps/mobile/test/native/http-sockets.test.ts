import { once } from "node:events";
import { createServer } from "node:http";

import { expect, onTestFinished, test } from "vitest";

import { MAX_REPLY_BYTES } from "@relay-control/unit-protocol";

import { bootPhone } from "./support/boot-phone";
import { realHttpLinks } from "./support/link-benches";
import { MODELS } from "./support/models";

const AUTH = { op: "auth", pin: "1234" } as const;
const GOOD_REPLY = JSON.stringify({ token: "abc" });

/** A loopback server that misbehaves for the first request, and answers the rest. */
async function serve(misbehave = null) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ headers: request.headers, socket: request.socket });
    request.resume().on("end", () => {
      if (misbehave && requests.length === 1) misbehave(response);
      else response.end(GOOD_REPLY);
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close().closeAllConnections());
  const { port } = server.address();
  const link = (await realHttpLinks())({ ip: "127.0.0.1", port });
  return { link, port, requests };
}

function writeEvery(ms, text) {
  return (response) => {
    const timer = setInterval(() => response.write(text), ms);
    response.on("close", () => clearInterval(timer));
  };
}

test.each([301, 302, 303, 307, 308])("a %i redirect is not followed", async (status) => {
  const elsewhere = await serve();
  const location = `http://127.0.0.1:${elsewhere.port}/rpc`;
  const { link } = await serve((response) => response.writeHead(status, { location }).end());
  await expect(link.send(AUTH)).rejects.toMatchObject({ kind: "dropped" });
  expect(elsewhere.requests).toEqual([]);
});

test.each([
  { reply: "an endless", kind: "badReply", misbehave: writeEvery(1, " ".repeat(4096)) },
  { reply: "a trickling", kind: "silence", misbehave: writeEvery(100, " ") },
  {
    reply: "an oversized",
    kind: "badReply",
    misbehave: (response) => response.end(GOOD_REPLY.padEnd(MAX_REPLY_BYTES + 1)),
  },
  {
    reply: "a cut",
    kind: "dropped",
    misbehave: (response) =>
      response
        .writeHead(200, { "Content-Length": GOOD_REPLY.length })
        .write(GOOD_REPLY.slice(0, 5), () => response.socket.resetAndDestroy()),
  },
])("$reply reply is a fault that frees the socket, and the next request works", async (trouble) => {
  const { link, requests } = await serve(trouble.misbehave);
  await expect(link.send(AUTH)).rejects.toMatchObject({ kind: trouble.kind });
  await expect.poll(() => requests[0].socket.destroyed, { timeout: 10_000 }).toBe(true);
  expect(await link.send(AUTH)).toEqual({ token: "abc" });
  expect(requests).toHaveLength(2);
});

test("bytes that are not UTF-8 spoil only the text that they are in", async () => {
  const body = Buffer.from('{"networks":[{"ssid":"a\xff"},{"ssid":"Barn"}]}', "latin1");
  const { link } = await serve((response) => response.end(body));
  const { networks } = await link.send({ op: "wifiScan" });
  expect(networks.map(({ ssid }) => ssid)).toEqual(["a\uFFFD", "Barn"]);
});

test("no connection is used twice", async () => {
  const { link, requests } = await serve();
  for (let count = 0; count < 3; count += 1) await link.send(AUTH);
  expect(requests.map(({ headers }) => headers.connection)).toEqual(["close", "close", "close"]);
  expect(new Set(requests.map(({ socket }) => socket)).size).toBe(3);
});

test("the phone's fetch keeps the headers that it is given", async () => {
  const { port, requests } = await serve();
  const { links } = await bootPhone(MODELS[0], { fetch });
  await links.fetch(`http://127.0.0.1:${port}/rpc`, { headers: { "Cache-Control": "no-store" } });
  expect(requests[0].headers).toMatchObject({ "cache-control": "no-store", connection: "close" });
});
