import { expect, test } from "vitest";

import { toAsciiDigits } from "@/lib/digits";

test("the ten digits of every decimal numbering system become 0 to 9", () => {
  const spellings = Intl.supportedValuesOf("numberingSystem")
    .map((numberingSystem) =>
      new Intl.NumberFormat("en", { numberingSystem, useGrouping: false }).format(9876543210),
    )
    .filter((text) => /^\p{Nd}+$/u.test(text));
  expect(spellings.length).toBeGreaterThan(50);
  for (const text of spellings) expect(toAsciiDigits(text), text).toBe("9876543210");
});

test("other text is left as it is", () => {
  expect(toAsciiDigits("Bomba ñ 💧 ² ½ Ⅳ ۲")).toBe("Bomba ñ 💧 ² ½ Ⅳ 2");
});
