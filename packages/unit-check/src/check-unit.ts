import { channelAt, pinSchema, type ConfigReply } from "@relay-control/unit-protocol";

import { checkReads } from "./read-checks";
import type { RecordingLink } from "./recording-link";
import { FailedCheckError, Report, StoppedError } from "./report";
import { restoreChannel } from "./restore";
import { checkTokens } from "./token-checks";
import { UnitSession } from "./unit-session";
import { WriteChecks } from "./write-checks";

export const EXIT_CODES = { agrees: 0, fails: 1, notChecked: 2, interrupted: 130 } as const;

export type CheckOptions = {
  link: RecordingLink;
  /** The channel to write to. With none, the unit is only read. */
  channel?: number;
  askPin(): Promise<string>;
  print(line: string): void;
  /** Ends the checks early. Settings are still put back. */
  signal: AbortSignal;
};

async function askConsent(options: CheckOptions, index: number, mac: string): Promise<string> {
  options.print(
    [
      "",
      `WARNING: the load on channel ${index} of unit ${mac} will switch off and on.`,
      "Its settings are then put back, also on Ctrl-C. The load stays off until its own timeout ends.",
      "Enter the PIN only if that is safe.",
    ].join("\n"),
  );
  const pin = (await options.askPin()).trim();
  options.signal.throwIfAborted();
  if (pinSchema.safeParse(pin).success) return pin;
  throw new StoppedError("A PIN is 4 to 6 digits. Nothing was sent or switched.");
}

async function checkChannel(
  options: CheckOptions,
  report: Report,
  index: number,
  { mac, hasPin }: ConfigReply,
): Promise<void> {
  if (hasPin === false) throw new StoppedError("The unit has no PIN. Set it up first.");
  const session = new UnitSession(options.link, report, mac, await askConsent(options, index, mac));
  await session.signIn();

  // Read after the prompt, during which someone may have changed the channel.
  const before = await session.read("getConfig");
  const original = channelAt(before.channels, index);
  report.require(original !== undefined, "getConfig ch", `an entry for channel ${index}`);
  await checkTokens(session, original);

  const writes = new WriteChecks(session, original, options.signal);
  try {
    await writes.run(before);
  } finally {
    if (writes.written) await restoreChannel(session, writes.written, original);
  }
}

/** Runs the checks, prints their lines and resolves with the exit code. */
export async function checkUnit(options: CheckOptions): Promise<number> {
  const { link, channel, print, signal } = options;
  const report: Report = new Report(print);
  let exitCode: number = EXIT_CODES.agrees;
  try {
    const config = await checkReads(link, report);
    signal.throwIfAborted();
    if (channel !== undefined) {
      if (!config || report.hasFailures) throw new FailedCheckError();
      await checkChannel(options, report, channel, config);
    }
  } catch (error) {
    if (error instanceof FailedCheckError) {
      report.add("skip", "the remaining checks, which depend on one that failed");
    } else if (error instanceof StoppedError) {
      print(error.message);
      exitCode = EXIT_CODES.notChecked;
    } else if (error === signal.reason) {
      print("Interrupted.");
      exitCode = EXIT_CODES.interrupted;
    } else throw error;
  }
  print(`\n${report.summary()}`);
  if (report.hasFailures) return EXIT_CODES.fails;
  // The count alone would read as a pass.
  if (exitCode !== EXIT_CODES.agrees) print("No verdict: the checks were not all made.");
  return exitCode;
}
