import { afterEach, expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";

import { en } from "@/locales/en";

import { openApp } from "./support/open-app";
import { UNIT } from "./support/saved-unit";

function BrokenScreen(): never {
  throw new Error("Broken on purpose");
}

afterEach(() => void jest.restoreAllMocks());

test("a render error gives the crash screen, which leads back to Devices", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  await openApp("/about", { about: BrokenScreen });
  expect(screen.queryByText(en.errorScreen.crash.title)).not.toBeNull();

  fireEvent.press(screen.getByText(en.errorScreen.toDevices));

  expect(await screen.findByText(UNIT.name)).toBeTruthy();
  expect(screen.queryByText(en.errorScreen.crash.title)).toBeNull();
});
