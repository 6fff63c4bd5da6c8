import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AccessibilityInfo } from "react-native";

import { systemClock } from "@relay-control/unit-protocol";
import {
  applyControls,
  inspect,
  Site,
  TYPICAL_LINK,
  virtualFetch,
} from "@relay-control/unit-stand-in";

import { lan } from "./support/memory-platform";
import { openApp } from "./support/open-app";
import { UNIT } from "./support/saved-unit";

// The stand-in's server needs Node, and the unit itself does not.
jest.mock("../../../../packages/unit-stand-in/src/server/start-stand-in", () => ({}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual<object>("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(1000);
}

test("a live unit's channel is edited, and saved with the PIN", async () => {
  jest.useFakeTimers();
  const site = new Site(systemClock, [{ ip: UNIT.ip, port: UNIT.port }]);
  const unit = site.unit(1);
  applyControls(site, unit, { pin: "2468", channels: { 2: { name: "Pump" } } });
  lan.fetch = virtualFetch(site, TYPICAL_LINK);
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
  const state = () => within(screen.getByTestId("tile-2")).getByTestId("state");

  await openApp(`/unit/${UNIT.id}`);
  await pass(1000);
  expect(state()).toHaveTextContent("On");

  await press(/^Pump/);
  await press("AC OFF", "radio");
  expect(screen.getByTestId("preview")).toHaveTextContent("Saving turns Pump off now.");
  await press("Save");
  expect(screen.getByTestId("pin-purpose")).toHaveTextContent("Save Pump · Workshop");
  for (const key of [..."2468", "Confirm"]) await press(key);

  expect(inspect(unit).relays).toEqual([true, false, true, true, true, true]);
  expect(state()).toHaveTextContent("Off");
  expect(screen.getByTestId("result")).toHaveTextContent("Saved · Pump · Workshop");
  expect(announce.mock.calls).toEqual([["Saved · Pump · Workshop.", { queue: true }]]);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([[NotificationFeedbackType.Success]]);

  await pass(5000);
  expect(screen.queryByTestId("result")).toBeNull();
});
