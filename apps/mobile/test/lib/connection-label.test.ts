import { expect, test } from "vitest";

import { rowLabel } from "@/lib/connection-label";

const OVERDUE = { connection: "live", isOverdue: true, wifiProblem: "noAnswer", remedy: null };

test.each([
  ["a slow reply", { link: "wifi", wifiProblem: "late" }, "live"],
  ["a missed poll", { link: "wifi", bluetooth: "searching" }, "checking"],
  ["a missed poll in range", { link: "wifi", bluetooth: "needsPin", remedy: "enterPin" }, "nearby"],
  ["a wait for a connection", { link: "bluetooth", bluetooth: "nearby" }, "bluetooth"],
  ["a missed Bluetooth poll", { link: "bluetooth", bluetooth: "connected" }, "checking"],
  ["a walk out of range", { link: "bluetooth", bluetooth: "searching" }, "checking"],
  ["a lost admission", { link: "bluetooth", bluetooth: "needsPin", remedy: "enterPin" }, "nearby"],
])("a live row's word after %s", (_, fields, label) => {
  expect(rowLabel({ ...OVERDUE, ...fields })).toBe(label);
});
