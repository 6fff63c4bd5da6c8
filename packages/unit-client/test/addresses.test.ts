import { expect, test } from "vitest";

import { isLocalAddress } from "../src/links/address-rules";
import { dashboard, distinct } from "./support/rig";

// Every request here ends in the rig's spy and the in-process site. No socket is opened.

const LOCAL = ["10.0.0.1", "172.16.0.1", "172.31.255.254", "192.168.0.9", "169.254.10.20"];
const FOREIGN = [
  "203.0.113.5",
  "172.15.0.1",
  "172.32.0.1",
  "192.169.0.1",
  "100.64.0.1",
  "0.0.0.0",
  "010.0.0.1",
  "10.0.1",
  "10.0.0.256",
  "10.0.0.1.example.com",
  "10.0.0.1@example.com",
  "10.0.0.1\n",
  "relay.local",
  "localhost",
  "fe80::1",
  "",
];

test.each([true, false])("with loopback allowed: %s", (allowLoopback) => {
  const allowed = [...LOCAL, ...FOREIGN, "127.0.0.1"].filter((ip) =>
    isLocalAddress(ip, allowLoopback),
  );
  expect(allowed).toEqual(allowLoopback ? [...LOCAL, "127.0.0.1"] : LOCAL);
});

test.each(["203.0.113.5", "relay.example.com", "127.0.0.1"])(
  "a unit that reports %s gets no HTTP there, and is used over Bluetooth",
  async (reportedIp) => {
    const { control, time, view, http, save, outcome } = await dashboard();
    control({ reportedIp, wifi: "silent" });
    await time.pass(20_000);
    expect(view()).toMatchObject({ link: "bluetooth", wifiProblem: "notLocal" });
    expect(await outcome(save(1, { mode: "ALWAYS" }))).toBe("done");
    expect(distinct(http.map(({ url }) => new URL(url).hostname))).toEqual(["192.168.1.11"]);
  },
);

test("every request is a JSON POST to /rpc that is not cached and follows no redirect", async () => {
  const { http, save, outcome } = await dashboard();
  await outcome(save(1, { mode: "ALWAYS" }));
  expect(http.length).toBeGreaterThan(1);
  for (const { url, options } of http) {
    expect(new URL(url).href).toBe("http://192.168.1.11/rpc");
    expect(options).toMatchObject({
      method: "POST",
      headers: { "Content-Type": "application/json", "Cache-Control": "no-store" },
      redirect: "error",
      credentials: "omit",
    });
  }
});
