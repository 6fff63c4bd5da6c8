import { expect, test } from "vitest";

import { i18n } from "@/lib/i18n";
import { loadStateOf, resultMessage } from "@/lib/result-text";

const channel = { index: 1, name: "Pump" };
const numbered = (index) => ({ index, name: `Channel ${index}` });
const result = (action, outcome, more = {}) => ({ unitName: "Barn", action, outcome, ...more });
const messageOf = (results, language = "en", load = "on") =>
  resultMessage(
    i18n.getFixedT(language),
    results,
    results.map(() => load),
  );

const LABELS = [
  ...[true, false].flatMap((on) => ["switch", "hold"].map((type) => ({ type, channel, on }))),
  ...["save", "release", "lateWrite", "repeatOff", "copy"].map((type) => ({ type, channel })),
  ...["delete", "reset", "changePin", "changeWifi", "connect"].map((type) => ({ type })),
];
const OUTCOMES = `done expired unreachable busy refused needsSetup notManual previewChanged invalid
  notStored appError nameNotKept partial unconfirmed missing overwritten holdEnded`.split(/\s+/);

test.each(["en", "es"])(
  "in %s, every result names its unit and channel, and a failure says why",
  (language) => {
    for (const action of LABELS) {
      for (const outcome of OUTCOMES) {
        const { title, detail } = messageOf([result(action, outcome)], language);
        expect(title).toMatch(action.channel ? /^.+ · Pump · Barn$/ : /^[^·]+ · Barn$/);
        expect(`${title} ${detail}`).not.toMatch(/{{|undefined|\w\.\w/);
        if (outcome !== "done") expect(detail).not.toBe("");
      }
    }
  },
);

const off = { type: "switch", channel, on: false };
const unreadable = {
  failure: { kind: "notUnderstood", operation: "getConfig", field: "ch[1].mode" },
};

test.each([
  [result(off, "unconfirmed"), "danger", /Barn Pump is on now\..* the order to switch off, or/],
  [result({ ...off, type: "hold" }, "missing"), "danger", /^Not in effect.*Barn Pump is on now\./],
  [result(off, "done", { mayBeUndone: true }), "warning", /^May be undone.* Switched off\./],
  [result(off, "notUnderstood", unreadable), "danger", /getConfig · ch\[1]\.mode/],
  [result({ type: "repeatOff", channel }, "done"), "warning", /sent your Off again/],
  [result({ type: "repeatOff", channel }, "busy"), "danger", /Pump is on now.*tried to send/],
  [result({ type: "changePin" }, "unconfirmed"), "danger", /even if the old one still works/],
  [result({ type: "changePin" }, "busy"), "danger", /busy.*The old PIN still applies/],
  [result({ type: "delete", keepsPin: true }, "done"), "good", /keeps its PIN for other phones/],
  [result({ type: "delete" }, "pinKept"), "warning", /^Deleted.*the unit keeps its PIN/],
])("%j reads as it should", (one, expectedTone, text) => {
  const { tone, title, detail } = messageOf([one]);
  expect(tone).toBe(expectedTone);
  expect(`${title} ${detail}`).toMatch(text);
});

test("a copy is one message, in which channels that ended alike share a line", () => {
  const results = ["done", "busy", "done", "busy", "done", "unconfirmed"].map((outcome, at) =>
    result({ type: "copy", channel: numbered(at + 1), sourceName: "Shed" }, outcome),
  );
  const { title, detail } = messageOf(results, "es");
  expect(title).toBe("3 de 6 canales copiados de Shed · Barn");
  expect(detail).toMatch(/^Canal 2, Canal 4: No se copió\..*\nCanal 6: Sin confirmar\./);
});

test("a load's last known state is not given as its present one", () => {
  expect(loadStateOf({ isLive: false, isOn: true, state: "ON" })).toBe("unknown");
  expect(loadStateOf({ isLive: true, isOn: true, state: "PENDING" })).toBe("turningOff");
});
