// npm runs this when it installs the repository from a git URL, in a clone that it then packs.
// The demo is not in git, so it is built here. A pnpm install is a checkout's, and builds nothing.
import { execSync } from "node:child_process";
import { existsSync, rmSync } from "node:fs";

const isNpm = process.env.npm_config_user_agent?.startsWith("npm/");
// npm prepares the clone twice.
const isBuilt = existsSync("packages/unit-stand-in/dist/cli.mjs");

if (isNpm && !isBuilt) {
  // npm's settings, such as the outer install's --global or --omit, are not meant for pnpm.
  const isNpmSetting = ([name]) =>
    /^npm_config_(global|prefix|location|omit|package|call)$/i.test(name);
  const env = Object.fromEntries(
    Object.entries(process.env).filter((entry) => !isNpmSetting(entry)),
  );
  const pnpm = (command) => execSync(`npx -y pnpm@12 ${command}`, { env, stdio: "inherit" });

  rmSync("node_modules", { recursive: true, force: true });
  pnpm("install --frozen-lockfile --ignore-scripts");
  pnpm("build:web");
  pnpm("--filter @relay-control/unit-stand-in run prepack");
}
