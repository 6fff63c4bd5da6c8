import { once } from "node:events";
import { createInterface } from "node:readline";

/** One line from a terminal or a pipe. Empty if the input ends, or the run is interrupted. */
export async function promptForPin(interruption: AbortController): Promise<string> {
  // On a terminal, readline does the echoing, and it has no output to echo to.
  const lines = createInterface({
    input: process.stdin,
    terminal: process.stdin.isTTY,
    signal: interruption.signal,
  });
  let pin = "";
  lines.once("line", (line) => {
    pin = line;
    lines.close();
  });
  lines.on("SIGINT", () => interruption.abort());
  process.stderr.write("PIN: ");
  await once(lines, "close");
  process.stderr.write("\n");
  return pin;
}
