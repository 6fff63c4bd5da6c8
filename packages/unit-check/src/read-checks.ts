import {
  channelAt,
  inferRelay,
  needsUnknownInput,
  type ConfigReply,
  type StatusReply,
  type UnitAddress,
} from "@relay-control/unit-protocol";

import type { RecordingLink } from "./recording-link";
import { checkReply } from "./reply-checks";
import type { Report } from "./report";

function checkAddress(report: Report, claimed: UnitAddress | null, dialled: UnitAddress): void {
  // The app waits out a missing address, but it dials a wrong one.
  const otherwise = claimed ? "FAIL" : "copes";
  const reason = "where the unit answered";
  report.expect(claimed?.ip === dialled.ip, "getConfig ip", `${dialled.ip}, ${reason}`, otherwise);
  if (!claimed) return;
  report.expect(
    claimed.port === dialled.port,
    "getConfig port",
    `${dialled.port}, ${reason}`,
    "FAIL",
  );
}

function checkAgreement(report: Report, status: StatusReply, config: ConfigReply): void {
  if (status.mac) report.expect(status.mac === config.mac, "status mac", "the config's", "FAIL");
  if (status.rev && config.rev) {
    report.expect(status.rev === config.rev, "status rev", "the config's", "copes");
  }
  status.channels.forEach((channel, position) => {
    const settings = channelAt(config.channels, channel.index);
    const reading = { ...channel, ac: status.ac, time: status.time, synced: status.synced };
    if (!settings || needsUnknownInput(settings, reading)) return;
    const expected = `a state that channel ${channel.index}'s settings explain`;
    report.expect(
      inferRelay(settings, reading) !== null,
      `status ch[${position}].s`,
      expected,
      "copes",
    );
  });
}

/** Sends `status` and `getConfig`, and nothing else. Null unless the app can use both. */
export async function checkReads(link: RecordingLink, report: Report): Promise<ConfigReply | null> {
  const status = checkReply(report, "status", await link.send({ op: "status" }));
  const config = checkReply(report, "getConfig", await link.send({ op: "getConfig" }));
  if (config) checkAddress(report, config.address, link.address);
  if (!status || !config) return null;
  checkAgreement(report, status, config);
  return config;
}
