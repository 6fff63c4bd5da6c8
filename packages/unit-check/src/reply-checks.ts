import { isUtf8 } from "node:buffer";

import {
  LinkError,
  MAX_REPLY_BYTES,
  parseJson,
  RefusedError,
  replyDeadlineMs,
  RPC_PATH,
  type Operation,
  type ReplyTo,
} from "@relay-control/unit-protocol";
import { departuresOf } from "@relay-control/unit-protocol/expected-replies";

import type { Exchange, ExchangeError } from "./recording-link";
import type { Report } from "./report";

function failuresOf(op: Operation, error: ExchangeError, httpStatus: number | null): string[] {
  if (error instanceof RefusedError) return [`${op} err: expected none, got ${error.code}`];
  if (!(error instanceof LinkError)) {
    return error.findings.map(({ field, expected }) => `${op} ${field}: expected ${expected}`);
  }
  if (error.kind === "silence") {
    return [`${op}: expected a reply within ${replyDeadlineMs(op) / 1000} s`];
  }
  return [
    httpStatus === null
      ? `${op}: expected a reply to POST ${RPC_PATH}, but the connection failed or was redirected`
      : `${op}: expected whole JSON of at most ${MAX_REPLY_BYTES} bytes (HTTP status ${httpStatus})`,
  ];
}

export function checkHttpStatus(report: Report, op: Operation, { httpStatus }: Exchange): void {
  if (httpStatus !== 200) report.add("copes", `${op}: expected HTTP status 200, got ${httpStatus}`);
}

/** Reports on a reply that should be no error. Null if the app can't use it. */
export function checkReply<Op extends Operation>(
  report: Report,
  op: Op,
  exchange: Exchange<Op>,
): ReplyTo<Op> | null {
  const { bytes, httpStatus } = exchange;
  if (exchange.error) {
    for (const failure of failuresOf(op, exchange.error, httpStatus)) report.add("FAIL", failure);
    return null;
  }
  report.add("ok", `${op}: a reply that the app reads`);
  checkHttpStatus(report, op, exchange);
  if (!isUtf8(bytes)) report.add("copes", `${op}: expected UTF-8`);
  for (const { field, expected } of departuresOf(op, parseJson(bytes.toString()))) {
    report.add("copes", `${op} ${field}: expected ${expected}`);
  }
  return exchange.reply;
}
