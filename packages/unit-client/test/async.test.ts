import { describe, expect, test } from "vitest";

import { VirtualTime } from "@relay-control/simulation";
import { sleep } from "@relay-control/unit-protocol";

import { CancelledError, CancelScope } from "../src/async/cancel-scope";
import { Poller } from "../src/async/poller";
import { SerialQueue } from "../src/async/serial-queue";
import { steadyClock } from "../src/async/steady-clock";

const NEVER = new Promise(() => {});

function setUp() {
  const time = new VirtualTime();
  const lateErrors = [];
  return { time, lateErrors, root: new CancelScope(time, (error) => lateErrors.push(error)) };
}

describe("a cancel scope", () => {
  test("ends its children, their waits and their timers, and not its parent", async () => {
    const { time, root } = setUp();
    const scope = root.child();
    const waits = [scope.child().sleep(1000), scope.run(() => NEVER, 5000)];
    scope.cancel();
    for (const wait of waits) await expect(wait).rejects.toThrow(CancelledError);
    expect([root.isCancelled, time.pendingTimers]).toEqual([false, 0]);
  });

  test("ends at a deadline, which can be moved or lifted until then", async () => {
    const { time, root } = setUp();
    const [moved, lifted] = [root.child(), root.child()];
    for (const scope of [moved, lifted]) scope.setDeadline(100);
    await time.pass(99);
    moved.setDeadline(100);
    lifted.setDeadline(Infinity);
    expect(await time.until(() => moved.isCancelled)).toBe(100);
    moved.setDeadline(100);
    expect([moved.isCancelled, lifted.isCancelled]).toEqual([true, false]);
  });

  test("gives no result that comes after its deadline while timers were paused", async () => {
    let now = 0;
    const root = new CancelScope({ now: () => now, after: () => () => {} });
    await expect(root.run(async () => (now = 101), 100)).rejects.toThrow(CancelledError);
  });

  test("starts no work once it has ended, and reports work that fails later", async () => {
    const { time, root, lateErrors } = setUp();
    const failure = new Error("late");
    const running = root.run(() => sleep(time, 10).then(() => Promise.reject(failure)));
    root.cancel();
    await expect(running).rejects.toThrow(CancelledError);
    await expect(root.run(() => expect.unreachable())).rejects.toThrow(CancelledError);
    await time.pass(10);
    expect(lateErrors).toEqual([failure]);
  });
});

describe("a serial queue", () => {
  function queued() {
    const { time, root } = setUp();
    const queue = new SerialQueue(time);
    const started = [];
    const add = (name, priority, scope = root) =>
      queue.run(priority, scope, () => {
        started.push(`${name}@${time.now() % 1000}`);
        return sleep(time, 10);
      });
    return { time, root, queue, started, add };
  }

  test("runs one job at a time, by priority and then in order", async () => {
    const { time, started, add } = queued();
    const jobs = [
      add("a", "routine"),
      add("b", "routine"),
      add("c", "user"),
      add("d", "user"),
      add("e", "first"),
    ];
    await time.finish(Promise.all(jobs));
    expect(started.slice(0, 4)).toEqual(["a@0", "e@10", "c@20", "d@30"]);
    expect(started[4]).toMatch(/^b@4/);
  });

  test("lets no routine job between two steps of one change", async () => {
    const { time, started, add } = queued();
    const change = add("write", "user").then(() => add("read", "user"));
    await time.finish(Promise.all([change, add("poll", "routine")]));
    expect(started.map((one) => one.split("@")[0])).toEqual(["write", "read", "poll"]);
  });

  test("drops a waiting job that is cancelled, and outlives one that fails", async () => {
    const { time, root, queue, started, add } = queued();
    const scope = root.child();
    const jobs = [
      queue.run("user", root, () => Promise.reject(new Error())),
      add("a", "user", scope),
      add("b", "user"),
    ];
    scope.cancel();
    const ends = await time.finish(Promise.allSettled(jobs));
    expect([ends.map(({ status }) => status), started]).toEqual([
      ["rejected", "rejected", "fulfilled"],
      ["b@0"],
    ]);
  });
});

describe("a poller", () => {
  function polling(job) {
    const { time, root } = setUp();
    const [startedAt, runs, errors] = [time.now(), [], []];
    const run = (scope) => job(scope, runs.push(time.now() - startedAt));
    const poller = new Poller(root, run, (error) => errors.push(error));
    poller.setRunning(true);
    return { time, poller, runs, errors };
  }

  test("rests as long as its job says, and runs once more for calls made meanwhile", async () => {
    const { time, poller, runs } = polling((scope) => scope.sleep(10).then(() => 100));
    await time.pass(115);
    poller.runNow();
    poller.runNow();
    await time.pass(200);
    expect(runs).toEqual([0, 110, 120, 230]);
  });

  test("reports a rejection, and goes on", async () => {
    const failure = new Error("once");
    const { time, runs, errors } = polling(async (_, count) =>
      count === 1 ? Promise.reject(failure) : Infinity,
    );
    await time.pass(60_000);
    expect([runs, errors]).toEqual([[0, 3000], [failure]]);
  });

  test("cancels its job when it is stopped, and can be started again", async () => {
    const { time, poller, runs } = polling((scope) => scope.sleep(1000).then(() => 0));
    poller.setRunning(false);
    poller.runNow();
    await time.pass(50);
    expect(time.pendingTimers).toBe(0);
    poller.setRunning(true);
    expect(runs).toEqual([0, 50]);
  });
});

test.each([
  [true, 0],
  [false, 3_600_000],
])("a clock set back an hour, in the foreground: %s, counts as %i ms", (isActive, elapsedMs) => {
  let now = 5_000_000;
  const clock = steadyClock({ now: () => now }, { isActive: () => isActive });
  const before = clock.now();
  now -= 3_600_000;
  expect(clock.now() - before).toBe(elapsedMs);
});
