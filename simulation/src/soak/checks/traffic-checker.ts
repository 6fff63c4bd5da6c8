import type { Exchange } from "../records/exchange";

const WINDOW_MS = 5000;
/** Two polls, a countdown's end and a failover take fewer. A loop takes several times as many. */
const MOST_REQUESTS = 40;

/** A unit that nobody is acting on is not polled in a loop. */
export function checkTraffic({ phone, unit, sentAt }: Exchange): void {
  const since = sentAt - WINDOW_MS;
  if ((phone.exchanges.at(-MOST_REQUESTS)?.sentAt ?? -Infinity) < since) return;
  if (phone.actions.some(({ endedAt }) => endedAt === null || endedAt > since)) return;
  const recent = phone.exchanges.filter((one) => one.unit === unit && one.sentAt >= since);
  if (recent.length < MOST_REQUESTS) return;
  phone.run.report("traffic", `${phone.name} sent ${unit.name} ${recent.length} requests in 5 s`);
}
