import { expect, test } from "vitest";

import { checkTypedName } from "@/components/unit-settings/typed-name";

test.each([
  [" shed  🐄 1", "Shed 🐄 1", "matches"],
  ["shed 1", "Shed 🐄 1", "matches"],
  ["café", "👨‍👩‍👧 Café 👍🏽 🇪🇸 ❤️", "matches"],
  ["Shed ۲", "Shed 2", "matches"],
  ["🐄", "🐄", "matches"],
  [" ", "🐄", "partial"],
  ["shed ", "Shed 🐄 1", "partial"],
  ["Shed 🐖 1", "Shed 🐄 1", "differs"],
  ["Shed 2", "Shed 1", "differs"],
  ["Cafe", "Café", "differs"],
])("typing %j for %j: %s", (typed, name, verdict) => {
  expect(checkTypedName(typed, name)).toBe(verdict);
});
