import { expect, test } from "vitest";

import { en } from "@/locales/en";
import { es } from "@/locales/es";

function textsIn(tree: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : textsIn(value, `${prefix}${key}.`),
  );
}

function placeholdersByKey(locale: object): Record<string, Set<string>> {
  return Object.fromEntries(
    textsIn(locale).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

test("Spanish has every English key, with the same placeholders", () => {
  const english = placeholdersByKey(en);
  const spanish = placeholdersByKey(es);
  expect(english["setup.step"]).toEqual(new Set(["{{step}}", "{{steps}}"]));
  for (const [key, placeholders] of Object.entries(english)) {
    expect(spanish[key], key).toEqual(placeholders);
  }
});

test("no area's file hides a key of another's", () => {
  const areas = import.meta.glob(["@/locales/en/*.ts", "!**/index.ts"], { eager: true });
  const keys = Object.values(areas).flatMap((area) => Object.values(area).flatMap(Object.keys));
  expect(keys.sort()).toEqual(Object.keys(en).sort());
});

test("no text is blank", () => {
  expect(textsIn({ en, es }).filter(([, text]) => text.trim() === "")).toEqual([]);
});
