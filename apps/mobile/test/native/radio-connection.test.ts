import { describe, expect, test, vi } from "vitest";

import { bootPhone } from "./support/boot-phone";
import { ANDROIDS, MODELS, MODELS_AT_EACH_MTU } from "./support/models";

const STATUS = { op: "status" } as const;
const LARGEST_WRITE = { 23: 20, 185: 182, 517: 512 };

async function boot(model) {
  const phone = await bootPhone(model);
  const { time, links, unitId, openLink } = phone;
  await time.finish(links.radio.state());
  const onLost = vi.fn();
  return {
    ...phone,
    onLost,
    connect: (id = unitId) => links.radio.connect(id, onLost),
    readStatus: async () => time.finish((await openLink()).send(STATUS)),
  };
}

test.each(MODELS_AT_EACH_MTU)(
  "$label writes the largest chunks allowed",
  async ({ model, mtu }) => {
    const { world, time, ble, openLink } = await boot(model);
    world.control(1, { maxMtu: mtu });
    const link = await openLink();
    const padded = { ...STATUS, padding: "ñ".repeat(400) };
    expect(await time.finish(link.send(padded))).toMatchObject({ ac: "PRESENT" });
    expect(Math.max(...ble.writtenSizes)).toBe(LARGEST_WRITE[mtu]);
  },
);

describe.each(MODELS)("a connection on $name", (model) => {
  test("falls back to 20 bytes when the MTU request fails", async () => {
    const { time, ble, openLink } = await boot(model);
    ble.refusesMtu = true;
    const link = await openLink();
    expect(await time.finish(link.send({ op: "setPin", old: null, new: "1234" }))).toEqual({
      ok: true,
    });
    expect(Math.max(...ble.writtenSizes)).toBe(20);
  });

  test("an id that the phone does not know fails to open, and is not lost", async () => {
    const { time, connect, onLost } = await boot(model);
    await expect(time.finish(connect("unknown").opened)).rejects.toMatchObject({ kind: "dropped" });
    await time.pass(5000);
    expect(onLost).not.toHaveBeenCalled();
  });

  test.each([
    ["the unit goes out of range", ({ world }) => world.control(1, { bluetooth: "away" })],
    ["Bluetooth goes off", ({ ble }) => ble.setPower("PoweredOff")],
  ])("is lost once when %s", async (_, cut) => {
    const phone = await boot(model);
    const { time, events, connect, onLost } = phone;
    const connection = connect();
    await time.finish(connection.opened);
    connection.listen(() => {});
    await time.pass(100);
    cut(phone);
    await time.pass(5000);
    expect(onLost).toHaveBeenCalledOnce();
    expect(events.eventNames()).not.toContain("ReadEvent");
    expect(events.eventNames()).not.toContain("DisconnectionEvent");
    await expect(connection.write(Uint8Array.of(1))).rejects.toMatchObject({ kind: "dropped" });
  });

  test("closing frees the unit, and nothing more is heard of it", async () => {
    const { time, unit, connect, onLost } = await boot(model);
    const connection = connect();
    const onChunk = vi.fn();
    await time.finish(connection.opened);
    connection.listen(onChunk);
    await time.finish(connection.write(Buffer.from('{"op":"status"}\n')));
    await time.until(() => onChunk.mock.calls.length > 0);
    connection.close();
    connection.close();
    onChunk.mockClear();
    await time.pass(5000);
    expect(onChunk).not.toHaveBeenCalled();
    expect(onLost).not.toHaveBeenCalled();
    expect(unit.isAdvertising).toBe(true);
  });

  // From before the library has called the native side until after discovery.
  const CLOSING_TIMES = [0, 1, 2, 3, 4, 450, 902, 903, 904, 905, 1000, 1104, 1106, 1200];

  test("a close at any point of opening leaves no connection behind", async () => {
    const { time, ble, connect, onLost } = await boot(model);
    for (const ms of CLOSING_TIMES) {
      const connection = connect();
      await time.pass(ms);
      connection.close();
      await time.pass(10_000);
      expect(ble.air.connectionCount, `closed after ${ms} ms`).toBe(0);
    }
    expect(onLost).not.toHaveBeenCalled();
  });

  test("a close at any point does not end the connect that follows at once", async () => {
    const { time, connect, onLost } = await boot(model);
    for (const ms of CLOSING_TIMES) {
      const former = connect();
      await time.pass(ms);
      former.close();
      const next = connect();
      await time.finish(next.opened);
      await time.pass(5000);
      expect(await time.finish(next.requestMtu(517)), `closed after ${ms} ms`).toBe(185);
      next.close();
      await time.pass(5000);
    }
    expect(onLost).not.toHaveBeenCalled();
  });

  test("a unit out of range is given up, and reached when it is back", async () => {
    const { world, time, ble, readStatus } = await boot(model);
    world.control(1, { bluetooth: "away" });
    await expect(readStatus()).rejects.toMatchObject({ kind: "silence" });
    await time.pass(100);
    expect(ble.air.connectionCount).toBe(0);
    world.control(1, { bluetooth: "up" });
    expect(await readStatus()).toMatchObject({ ac: "PRESENT" });
  });

  test("waits for a slow pairing dialog", async () => {
    const { world, readStatus } = await boot(model);
    world.control(1, { pairing: "slow" });
    expect(await readStatus()).toMatchObject({ ac: "PRESENT" });
  });

  test("is in the background under the pairing dialog, on Android only", async () => {
    const { world, foreground, readStatus } = await boot(model);
    const seen: boolean[] = [];
    foreground.onChange(() => seen.push(foreground.isActive()));
    world.control(1, { pairing: "slow" });
    await readStatus();
    expect(seen).toEqual([model.os === "ios", true]);
  });

  test.each([
    { pairing: "refused", pairsOnSubscribe: false, kind: "pairingRefused" },
    { pairing: "refused", pairsOnSubscribe: true, kind: "pairingRefused" },
    { pairing: "stale", pairsOnSubscribe: false, kind: "pairingStale" },
  ] as const)(
    "names a $pairing pairing (on subscribing: $pairsOnSubscribe), and works once it is mended",
    async ({ pairing, pairsOnSubscribe, kind }) => {
      const { world, ble, readStatus } = await boot(model);
      ble.pairsOnSubscribe = pairsOnSubscribe;
      world.control(1, { pairing });
      await expect(readStatus()).rejects.toMatchObject({ kind });
      world.control(1, { pairing: "quick" });
      expect(await readStatus()).toMatchObject({ ac: "PRESENT" });
    },
  );
});

test.each(ANDROIDS)("error 133 on $name is a drop, which the client retries", async (model) => {
  const { ble, readStatus } = await boot(model);
  ble.failingConnects = 1;
  await expect(readStatus()).rejects.toMatchObject({ kind: "dropped" });
  expect(await readStatus()).toMatchObject({ ac: "PRESENT" });
});
