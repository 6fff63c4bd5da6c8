// Runs the stand-in, and the app for the browser with fast refresh.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";

const USAGE = "Usage: pnpm dev [--port 8090] [--app-port 8081] [--units 2]";

const root = new URL("../", import.meta.url);
const app = new URL("apps/mobile/", root);
const children = [];

function readOptions() {
  try {
    return parseArgs({
      args: process.argv.slice(2).filter((arg) => arg !== "--"),
      options: {
        port: { type: "string", default: "8090" },
        "app-port": { type: "string", default: "8081" },
        units: { type: "string", default: "2" },
      },
    }).values;
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(1);
  }
}

function stopAll(exitCode) {
  process.exitCode ??= exitCode;
  for (const child of children) child.kill();
}

/** Neither program is any use without the other, so they end together. */
function start(args, options) {
  const child = spawn(process.execPath, args, options).on("exit", () => stopAll(1));
  children.push(child);
  return child;
}

function startApp(port, standInUrl) {
  // Under CI, Metro watches no files.
  const { CI: _ci, ...env } = process.env;
  start([createRequire(app).resolve("expo/bin/cli"), "start", "--localhost", "--port", port], {
    cwd: app,
    env: {
      ...env,
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_STAND_IN_URL: standInUrl,
    },
    stdio: ["ignore", "inherit", "inherit"],
  });
  console.log(`App:           http://localhost:${port}`);
}

const { port, units, "app-port": appPort } = readOptions();
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopAll(0));

const standIn = start(
  ["--import", "tsx", "packages/unit-stand-in/src/cli.ts", "--port", port, "--units", units],
  { cwd: root, stdio: ["ignore", "pipe", "inherit"] },
);
for await (const line of createInterface({ input: standIn.stdout })) {
  const controlUrl = /^Control page:\s+(\S+)/.exec(line)?.[1];
  if (controlUrl) startApp(appPort, controlUrl);
  console.log(line);
}
