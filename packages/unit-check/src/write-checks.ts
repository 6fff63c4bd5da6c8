import {
  afterWrite,
  applyChanges,
  behaviourOf,
  changesBetween,
  channelAt,
  channelNameSchema,
  CONFIRM_DEADLINE_MS,
  hasUndecodedBytes,
  isEmpty,
  setChannel,
  setManual,
  sleep,
  unmetChanges,
  type ChannelChanges,
  type ChannelConfig,
  type ChannelReport,
  type ChannelWrite,
  type ConfigReply,
} from "@relay-control/unit-protocol";

import type { Report } from "./report";
import type { UnitSession } from "./unit-session";

const COUNTDOWN_SEC = 3;
const COUNTDOWN_SLACK_MS = 1000;
const READ_INTERVAL_MS = 250;
const TRIAL_NAME = "Check ñ 水 💡";

/** With `manualOn` false, these turn the load off at once. */
export const UNDELAYED_MANUAL: ChannelChanges = {
  mode: "MANUAL",
  timeoutSource: "VIRTUAL",
  timeoutSec: 0,
  scheduleEnabled: false,
};

/** Tries the writes and a countdown on one channel. The load goes off, then on once. */
export class WriteChecks {
  /** What the unit should hold after the writes so far. Null before the first. */
  written: ChannelConfig | null = null;
  private readonly report: Report;

  constructor(
    private readonly session: UnitSession,
    private readonly original: ChannelConfig,
    private readonly signal: AbortSignal,
  ) {
    this.report = session.report;
  }

  async run(before: ConfigReply): Promise<void> {
    await this.toggle(false, "manualOn stored");
    await this.change(UNDELAYED_MANUAL, "Manual with no timeout stored");
    await this.awaitState("OFF", "OFF once Manual is off");

    await this.checkSettings(before);
    await this.checkName();
    await this.checkCountdown();

    await this.change({ mode: "ALWAYS" }, "a new mode stored");
    const after = await this.toggle(false, "manualOn stored outside Manual");
    await this.awaitState("ON", "ON in Always, whatever manualOn");
    this.checkOtherChannels(before, after);
  }

  private async checkSettings(before: ConfigReply): Promise<void> {
    const { rev } = await this.session.read("status");
    const schedule = { scheduleEnabled: true, days: 0b101_0101, start: "22:15", end: "02:45" };
    const timeout = { timeoutSource: "KNOB", timeoutSec: 599 } as const;
    const config = await this.change(
      { ...timeout, ...schedule },
      "a timeout, its source and a schedule stored",
    );
    const [name, formerName] = [config, before].map((each) => this.channelIn(each)?.name);
    this.report.expect(
      name === formerName,
      "setChannel name",
      "no change when it is absent",
      "FAIL",
    );
    if (rev === null) return;
    const isNew = (await this.session.read("status")).rev !== rev;
    this.report.expect(isNew, "status rev", "a new one after a change", "FAIL");
  }

  private async checkName(): Promise<void> {
    const { name } = this.original;
    if (hasUndecodedBytes(name) || !channelNameSchema.safeParse(name).success) {
      return this.report.add("skip", "setChannel name: the present name could not be put back");
    }
    const config = await this.change({ name: TRIAL_NAME }, "the settings kept beside a new name");
    const isStored = this.channelIn(config)?.name === TRIAL_NAME;
    this.report.expect(isStored, "setChannel name", "a new name stored exactly", "copes");
  }

  private async checkCountdown(): Promise<void> {
    const { clock } = this.session.link;
    await this.change({ ...UNDELAYED_MANUAL, timeoutSec: COUNTDOWN_SEC }, "a schedule lifted");
    const sentAt = clock.now();
    await this.send(setManual(this.original, true));
    const answeredAt = clock.now();
    const { remainingSec } = await this.awaitState(
      "PENDING",
      "PENDING during the timeout",
      answeredAt + COUNTDOWN_SEC * 1000,
    );
    const isInRange = remainingSec >= 1 && remainingSec <= COUNTDOWN_SEC;
    this.report.expect(isInRange, "status r", "the seconds left, rounded up", "FAIL");

    const latest = answeredAt + COUNTDOWN_SEC * 1000 + COUNTDOWN_SLACK_MS;
    await this.awaitState("ON", `ON by the end of a ${COUNTDOWN_SEC} s timeout`, latest);
    const isEarly = clock.now() < sentAt + COUNTDOWN_SEC * 1000 - COUNTDOWN_SLACK_MS;
    this.report.expect(!isEarly, "status s", "no switch before the timeout ends", "FAIL");
  }

  private checkOtherChannels(before: ConfigReply, after: ConfigReply): void {
    const areUntouched = before.channels.every((channel) => {
      const now = channelAt(after.channels, channel.index);
      return (
        channel.index === this.original.index || (now && isEmpty(changesBetween(channel, now)))
      );
    });
    this.report.expect(areUntouched, "getConfig ch", "no change to the other channels", "FAIL");
  }

  private toggle(on: boolean, expected: string): Promise<ConfigReply> {
    return this.writeAndReadBack(setManual(this.original, on), expected);
  }

  private change(changes: ChannelChanges, expected: string): Promise<ConfigReply> {
    const current = this.written ?? this.original;
    return this.writeAndReadBack(setChannel(current, applyChanges(current, changes)), expected);
  }

  private async send(write: ChannelWrite): Promise<ChannelConfig> {
    this.signal.throwIfAborted();
    this.written = afterWrite(this.written ?? this.original, write);
    await this.session.write(write);
    return this.written;
  }

  private async writeAndReadBack(write: ChannelWrite, expected: string): Promise<ConfigReply> {
    const wanted = await this.send(write);
    const fields = { ...behaviourOf(wanted), manualOn: wanted.manualOn };
    const unmetIn = (config: ConfigReply): string[] => {
      const channel = this.channelIn(config);
      return channel ? Object.keys(unmetChanges(channel, fields)) : ["ch"];
    };
    const config = await this.readUntil(
      () => this.session.read("getConfig"),
      (each) => unmetIn(each).length === 0,
    );
    const unmet = unmetIn(config);
    this.report.require(unmet.length === 0, `${write.op} ${unmet.join(", ")}`.trim(), expected);
    return config;
  }

  private async awaitState(
    state: ChannelReport["state"],
    expected: string,
    deadline?: number,
  ): Promise<ChannelReport> {
    const read = async (): Promise<ChannelReport | undefined> =>
      channelAt((await this.session.read("status")).channels, this.original.index);
    const channel = await this.readUntil(read, (each) => each?.state === state, deadline);
    this.report.require(channel?.state === state, "status s", expected);
    return channel;
  }

  /** The first reading that is wanted, or the first that was asked for after the deadline. */
  private async readUntil<Reading>(
    read: () => Promise<Reading>,
    isWanted: (reading: Reading) => boolean,
    deadline = this.session.link.clock.now() + CONFIRM_DEADLINE_MS,
  ): Promise<Reading> {
    const { clock } = this.session.link;
    for (;;) {
      this.signal.throwIfAborted();
      const isLast = clock.now() >= deadline;
      const reading = await read();
      if (isLast || isWanted(reading)) return reading;
      await sleep(clock, READ_INTERVAL_MS);
    }
  }

  private channelIn({ channels }: ConfigReply): ChannelConfig | undefined {
    return channelAt(channels, this.original.index);
  }
}
