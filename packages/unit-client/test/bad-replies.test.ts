import { describe, expect, test } from "vitest";

import { dashboard, dashboardOver, distinct } from "./support/rig";

const BROKEN_REPLIES = ["cutReply", "oversizedReply", "endlessReply"];

test.each(BROKEN_REPLIES)(
  "a %s over Wi-Fi is an error at once, and the next poll works",
  async (kind) => {
    const { control, time, view } = await dashboard();
    control({ bluetooth: "away", ac: "LOST", mishapNext: { op: "status", kind } });
    await time.until(() => view().wifiProblem === "badReply", 3000);
    expect(view().status.ac).toBe("PRESENT");
    await time.until(() => view().status.ac === "LOST", 3200);
  },
);

test.each([...BROKEN_REPLIES, "lostReply"])(
  "a %s ends the Bluetooth connection alone",
  async (kind) => {
    const { control, time, view, look, shown } = await dashboardOver("bluetooth");
    control({ ac: "LOST", mishapNext: { op: "status", kind } });
    await time.until(() => !look().bluetoothConnected, 6000);
    expect(view().status.ac).toBe("PRESENT");
    await time.until(() => view().status.ac === "LOST", 3000);
    expect(distinct(shown.map(({ connection }) => connection))).toEqual(["live"]);
  },
);

test("a late Bluetooth reply never answers the next request", async () => {
  const { control, time, count, shown, view } = await dashboardOver("bluetooth");
  const polls = count("status");
  control({ ac: "UNKNOWN", mishapNext: { op: "status", kind: "lateReply", delayMs: 4100 } });
  await time.until(() => count("status") > polls);
  control({ ac: "LOST" });
  await time.pass(15_000);
  expect(shown.map(({ status }) => status.ac)).not.toContain("UNKNOWN");
  expect(view().status.ac).toBe("LOST");
});

describe("over HTTP", () => {
  test("an endless body is read only a little past the limit", async () => {
    const { tap, time, view } = await dashboard();
    let bytes = 0;
    const read = async () => ({ done: false, value: new Uint8Array(100).fill((bytes += 100)) });
    tap.fetch = async () => ({ status: 200, body: { getReader: () => ({ read }) } });
    await time.until(() => view().wifiProblem === "badReply");
    expect(bytes).toBe(16_400);
  });

  test("an endless body's connection is ended, so that nothing goes on filling up", async () => {
    const { control, time, view, http } = await dashboard();
    control({ mishapNext: { kind: "endlessReply" } });
    await time.until(() => view().wifiProblem === "badReply");
    expect(http[0].options.signal.aborted).toBe(true);
  });

  test("a body that stalls fails at 3 s", async () => {
    const { tap, time, view, http } = await dashboard();
    tap.fetch = async () => new Response(new ReadableStream());
    await time.until(() => view().wifiProblem === "noAnswer");
    expect(time.now() - http[0].at).toBe(3000);
  });

  test("an error body counts under any status", async () => {
    const { tap, save, outcome } = await dashboard();
    tap.fetch = async ({ op }, send) =>
      op === "setChannel" ? Response.json({ err: "BUSY" }, { status: 503 }) : send();
    expect(await outcome(save(1, { mode: "ALWAYS" }))).toBe("busy");
  });
});
