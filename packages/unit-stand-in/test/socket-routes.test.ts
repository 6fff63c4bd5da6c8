import { on, once } from "node:events";

import { expect, test } from "vitest";
import { WebSocket } from "ws";

import { post, serve } from "./support/server";

function open(controlUrl, path) {
  const socket = new WebSocket(controlUrl.replace("http", "ws") + path);
  const frames = on(socket, "message");
  const next = async () => {
    const [data, isBinary] = (await frames.next()).value;
    return isBinary ? data : JSON.parse(data);
  };
  return { socket, next };
}

test("a scan reports units, or the fault that was ordered", async () => {
  const { controlUrl, look } = await serve();
  const { bleId: id, name } = await look();
  expect(await open(controlUrl, "/radio/scan").next()).toMatchObject({ found: { id, name } });
  await post(`${controlUrl}/radio`, { scanFault: "tooOften" });
  expect(await open(controlUrl, "/radio/scan").next()).toEqual({ fault: "tooOften" });
});

test("a connection holds to its MTU, and closes when the unit is out of range", async () => {
  const { controlUrl, look, control } = await serve();
  const { socket, next } = open(controlUrl, `/radio/units/${(await look()).bleId}`);
  const request = Buffer.from('{"op":"auth","pin":"1234"}\n');
  expect(await next()).toEqual({ done: 0 });
  socket.send(request);
  expect(await next()).toEqual({ fault: "dropped" });
  socket.send("517");
  expect(await next()).toEqual({ done: 185 });
  socket.send(request);
  expect([await next(), String(await next())]).toEqual([{ done: 0 }, '{"err":"INVALID"}\n']);
  await Promise.all([once(socket, "close"), control({ bluetooth: "away" })]);
});

test("the radio's report counts a scan", async () => {
  const { controlUrl } = await serve();
  await open(controlUrl, "/radio/scan").next();
  const report = await (await fetch(`${controlUrl}/radio`)).json();
  expect(report).toMatchObject({ scansStarted: 1, connectsStarted: 0 });
});

test.each([
  ["/phone", "wifi"],
  ["/router", "up"],
])("%s takes the phone off Wi-Fi and back, and its socket is told", async (path, key) => {
  const { controlUrl, control, rpc } = await serve();
  await control({ pin: "1234" });
  const { next } = open(controlUrl, "/phone");
  expect(await next()).toEqual({ wifi: true });

  expect(await (await post(controlUrl + path, { [key]: false })).json()).toEqual({ [key]: false });
  expect(await next()).toEqual({ wifi: false });
  const response = await fetch(`${controlUrl}/phone`);
  expect(response.headers.get("access-control-allow-origin")).toBe("*");
  expect(await response.json()).toEqual({ wifi: false });
  await expect(rpc({ op: "status" })).rejects.toThrow();

  await post(controlUrl + path, { [key]: true });
  expect(await next()).toEqual({ wifi: true });
  expect(await rpc({ op: "status" })).toHaveProperty("ac");
});

test("a page from another origin may read the radio's state and ask for permission", async () => {
  const { controlUrl } = await serve();
  await post(`${controlUrl}/radio`, { state: "denied" });
  await post(`${controlUrl}/radio/permission`, "");
  const response = await fetch(`${controlUrl}/radio`, {
    headers: { origin: "http://127.0.0.1:8081" },
  });
  expect(response.headers.get("access-control-allow-origin")).toBe("*");
  expect(await response.json()).toMatchObject({ state: "denied", permissionRequests: 1 });
});
