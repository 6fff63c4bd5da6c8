#!/usr/bin/env node
import { program } from "commander";

import { systemClock, type UnitAddress } from "@relay-control/unit-protocol";

import { parseAddress, parseChannel } from "./arguments";
import { checkUnit, EXIT_CODES } from "./check-unit";
import { promptForPin } from "./pin-prompt";
import { RecordingLink } from "./recording-link";

program
  .name("relay-check-unit")
  .description("Tells whether a relay unit's firmware and the app agree. By default it only reads.")
  .argument("<ip[:port]>", "the unit's address on the local network", parseAddress)
  .option(
    "--channel <n>",
    "also try the PIN and the writes. This channel's load switches",
    parseChannel,
  )
  .exitOverride(({ exitCode }) => process.exit(exitCode && EXIT_CODES.notChecked))
  .parse();

// Nothing but a kill may end the process before the settings are back, however often it comes.
const interruption = new AbortController();
const interrupt = (): void => interruption.abort();
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, interrupt);
for (const output of [process.stdout, process.stderr]) output.on("error", interrupt);

process.exitCode = await checkUnit({
  link: new RecordingLink(program.processedArgs[0] as UnitAddress, fetch, systemClock),
  channel: program.opts<{ channel?: number }>().channel,
  askPin: () => promptForPin(interruption),
  print: console.log,
  signal: interruption.signal,
});
// A pipe that is still open would keep the process alive.
process.stdin.destroy();
