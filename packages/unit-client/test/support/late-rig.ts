import { dashboard, manual } from "./rig";

export const late = (op, delayMs = 10_000) => ({
  mishapNext: { op, kind: "lateRequest", delayMs },
});
export const summary = (results) =>
  results().map(({ action, outcome }) => `${action.type} ${outcome}`);

/** A Manual pump that is off, with no Bluetooth to send a write again. */
export function pump(fields) {
  return dashboard({ channels: { 1: manual(false, { name: "Pump" }) }, ...fields }).then((rig) => {
    rig.control({ bluetooth: "away" });
    return rig;
  });
}
