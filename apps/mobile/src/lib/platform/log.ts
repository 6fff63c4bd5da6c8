import type { LogEntry } from "@relay-control/unit-client";

/** To the phone's own system log, and nowhere else. An entry holds no values. */
export function log({ kind, operation, details }: LogEntry): void {
  // oxlint-disable-next-line no-console
  console[kind === "unexpected" ? "error" : "info"](
    `[${kind}] ${operation}: ${details.join("\n")}`,
  );
}
