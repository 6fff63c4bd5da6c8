import { expect, test } from "vitest";

import { INVALID, PIN, setChannel } from "./support/unit-rig";
import { post, serve } from "./support/server";

const STATUS = { op: "status" };
const RESET = { cause: { code: "ECONNRESET" } };

async function servedWithToken() {
  const rig = await serve();
  await rig.control({ pin: PIN });
  return { ...rig, ...(await rig.rpc({ op: "auth", pin: PIN })) };
}

test("a unit on no network resets the connection", async () => {
  const { rpc, control } = await serve();
  await expect(rpc(STATUS)).rejects.toMatchObject(RESET);
  await control({ pin: PIN });
  expect(await rpc(STATUS)).toHaveProperty("ac", "PRESENT");
  await control({ wifi: "down" });
  await expect(rpc(STATUS)).rejects.toMatchObject(RESET);
});

test("errors come as JSON with status 200", async () => {
  const { rpcUrl } = await servedWithToken();
  const response = await post(rpcUrl(), { op: "auth", pin: "0000" });
  expect(response.status).toBe(200);
  expect(response.headers.get("content-type")).toBe("application/json");
  expect(response.headers.get("cache-control")).toBe("no-store");
  expect(await response.json()).toEqual({ err: "BAD_PIN", left: 4 });
});

test("a body that is too large, or not UTF-8, is INVALID", async () => {
  const { rpc, token, look } = await servedWithToken();
  const change = JSON.stringify(setChannel({ token, name: "Baño" }));
  expect(await rpc(change.padEnd(1025))).toEqual(INVALID);
  expect(await rpc(Buffer.from(change, "latin1"))).toEqual(INVALID);
  expect((await look()).channels[1].name).toBe("Channel 2");
});

test.each([0, 2000])("a silent unit holds a request padded to %i until a restart", async (size) => {
  const { rpc, token, control, look } = await servedWithToken();
  await control({ wifi: "silent" });
  const change = JSON.stringify(setChannel({ token })).padEnd(size);
  const outcome = rpc(change).catch((error) => error);
  await expect.poll(async () => (await look()).openHttp, { timeout: 4000 }).toBe(1);
  await control({ restart: true, wifi: "up" });
  expect(await outcome).toMatchObject(RESET);
  expect((await look()).channels[1].mode).toBe("AC_ON");
});

test("an endless reply runs past the reply limit, and the next one is whole", async () => {
  const { rpcUrl, rpc, control } = await servedWithToken();
  await control({ mishapNext: { kind: "endlessReply" } });
  let bytes = 0;
  for await (const chunk of (await post(rpcUrl(), STATUS)).body) {
    if ((bytes += chunk.length) > 16_384) break;
  }
  expect(bytes).toBeGreaterThan(16_384);
  expect(await rpc(STATUS)).toHaveProperty("ac");
});

test("a page from another origin may post JSON and read the reply", async () => {
  const { rpcUrl } = await servedWithToken();
  const origin = "http://127.0.0.1:8081";
  const preflight = await fetch(rpcUrl(), {
    method: "OPTIONS",
    headers: {
      origin,
      "access-control-request-method": "POST",
      "access-control-request-headers": "cache-control,content-type",
    },
  });
  expect(preflight.ok).toBe(true);
  expect(Object.fromEntries(preflight.headers)).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-headers": "cache-control,content-type",
  });
  const response = await post(rpcUrl(), STATUS, { headers: { origin } });
  expect(response.headers.get("access-control-allow-origin")).toBe("*");
});
