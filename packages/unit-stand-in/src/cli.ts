#!/usr/bin/env node
import { isIPv4 } from "node:net";

import { InvalidArgumentError, program } from "commander";

import { startStandIn, type StandInOptions } from "./server/start-stand-in";
import { wholeNumber } from "./whole-number";

const APP_PORT = 8081;

// Units report this as their IP, so it has to be one that a phone can dial.
function ownAddress(text: string): string {
  if (isIPv4(text) && text !== "0.0.0.0") return text;
  throw new InvalidArgumentError("Give this computer's IPv4 address on your network.");
}

const port = wholeNumber(0, 65_000);

const { app, appPort, ...options } = program
  .name("relay-stand-in")
  .description("Six-channel relay units in software, with a page to control them.")
  .option("--port <port>", "control page; unit n listens on this plus n", port, 8090)
  .option("--units <count>", "how many factory-fresh units", wholeNumber(1, 200), 2)
  .option("--host <ip>", "this computer's address, to let a phone in", ownAddress, "127.0.0.1")
  .option("--app", `also serve the app for the browser, on port ${APP_PORT}`)
  .option("--app-port <port>", "the same, on another port", port)
  .parse()
  .opts<StandInOptions & { app?: boolean }>();

const standIn = await startStandIn({
  ...options,
  appPort: appPort ?? (app ? APP_PORT : undefined),
}).catch((error: Error) => program.error(`The stand-in could not start: ${error.message}`));

if (standIn.appUrl) console.log(`App:           ${standIn.appUrl}`);
console.log(`Control page:  ${standIn.controlUrl}`);
console.log("Press Ctrl-C to stop.");

for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit(0));
