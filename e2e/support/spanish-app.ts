import { createRequire } from "node:module";

import type { Locator, Page } from "@playwright/test";

import { App } from "./app";

// The app's package is CommonJS.
const require = createRequire(import.meta.url);
const { en } = require("../../apps/mobile/src/locales/en");
const { es } = require("../../apps/mobile/src/locales/es");

function textsIn(tree: object): string[] {
  return Object.keys(tree)
    .sort()
    .map((key) => tree[key as keyof object] as string | object)
    .flatMap((value) => (typeof value === "string" ? [value] : textsIn(value)));
}

function patternOf(template: string) {
  return template.replace(/[.*+?^$()[\]|\\]/g, "\\$&").replace(/{{\w+}}/g, ".+");
}

const SPANISH = textsIn(es);
const PAIRS = textsIn(en)
  .map((english, position) => ({ english, spanish: SPANISH[position] }))
  // One that is little but placeholders would match anything.
  .filter(({ english }) => /\w{2}/.test(english.replace(/{{\w+}}/g, "")));

/** Matches the Spanish for a whole English text. Anything else is left as it is. */
function inSpanish(text: string | RegExp) {
  if (typeof text !== "string") return text;
  const pairs = PAIRS.filter(({ english }) => new RegExp(`^${patternOf(english)}$`).test(text));
  const patterns = pairs.map(({ spanish }) => patternOf(spanish));
  return pairs.length > 0 ? new RegExp(`^(${patterns.join("|")})$`) : text;
}

/** Drives the app in Spanish by its English words. */
export class SpanishApp extends App {
  override text(text: string | RegExp) {
    return super.text(inSpanish(text));
  }
  override button(name: string | RegExp, scope?: Page | Locator) {
    return super.button(inSpanish(name), scope);
  }
  override field(name: string | RegExp) {
    return super.field(inSpanish(name));
  }
}
