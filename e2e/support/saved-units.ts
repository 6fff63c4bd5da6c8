import { expect } from "@playwright/test";

import type { Controls } from "@relay-control/unit-stand-in";

import { PIN, type App } from "./app";

/** Gives the stand-in's first units a PIN, and stores them on the phone as setup would have. */
export async function saveUnits(app: App, names: string[], fields = {}) {
  const records = names.map((name, position) => {
    const number = position + 1;
    app.control({ pin: PIN }, number);
    const { mac, bleId, address } = app.unit(number);
    const addedAt = new Date(number).toISOString();
    return {
      id: `u${number}`,
      name,
      mac,
      bleId,
      ...address,
      firmware: "1",
      lastSeen: null,
      addedAt,
      ...fields,
    };
  });
  await app.page.addInitScript((saved) => {
    // A relaunch keeps what the app has stored since.
    if (localStorage.length > 0) return;
    for (const data of saved) {
      localStorage.setItem(`relay-control\\unit/${data.id}`, JSON.stringify({ format: 1, data }));
    }
  }, records);
}

export function unitRow(app: App, name: string) {
  return app.page
    .getByTestId("unit-row")
    .filter({ has: app.page.getByText(name, { exact: true }) });
}

/** Ends on the Dashboard of a saved unit, Barn, with no PIN typed yet. */
export async function openSavedUnit(app: App, controls: Controls = {}) {
  await saveUnits(app, ["Barn"]);
  app.control(controls);
  await app.open();
  await unitRow(app, "Barn").click();
  await expect(app.link).toHaveText("Wi-Fi");
}
