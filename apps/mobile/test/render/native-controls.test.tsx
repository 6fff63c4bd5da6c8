import { afterEach, expect, jest, test } from "@jest/globals";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Keyboard, Platform, ScrollView } from "react-native";

import { LeaveGuard } from "@/components/ui/leave-guard";
import { Page } from "@/components/ui/page";
import { TextField } from "@/components/ui/text-field";
import { JoinForm } from "@/components/wifi/join-form";
import { en } from "@/locales/en";

import { openApp } from "./support/open-app";
import { SCHEDULED_CHANNEL, UNIT } from "./support/saved-unit";

const EDITOR = `/unit/${UNIT.id}/channel/${SCHEDULED_CHANNEL.i}`;
const isIos = Platform.OS === "ios";

const showAlone = (Screen) => openApp("/about", { about: Screen });

afterEach(() => void jest.restoreAllMocks());

test("an error is spoken when it appears", async () => {
  await openApp(EDITOR);
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  fireEvent.changeText(screen.getByLabelText(en.name.channel), "");
  expect(announce).toHaveBeenLastCalledWith(en.name.empty);
});

test("the ring has the native adjustable role, and a screen reader's swipe moves it", async () => {
  await openApp(EDITOR);
  const ring = screen.getByLabelText(en.timeout.title);
  expect([ring.props.accessibilityRole, ring.props.role]).toEqual(["adjustable", undefined]);
  fireEvent(ring, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  expect(screen.getByLabelText(en.timeout.typed).props.value).toBe("5");
});

test("the native time picker works in GMT, there and back", async () => {
  await openApp(`${EDITOR}/schedule`);
  const openPicker = () => {
    if (isIos) return screen.UNSAFE_getAllByType(DateTimePicker)[0].props;
    const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
    fireEvent.press(screen.getByLabelText(/^Start, /));
    return open.mock.lastCall[0];
  };
  const picker = openPicker();
  expect(picker).toMatchObject({ timeZoneName: "GMT", value: new Date("2001-01-01T22:00Z") });
  act(() => picker.onValueChange({}, new Date("2001-01-01T05:30Z")));
  expect(screen.queryByLabelText(/05:30–06:00/)).not.toBeNull();
});

test("a focused field is scrolled clear of both the keyboard and the footer", async () => {
  await openApp(EDITOR);
  const layout = { height: 110 };
  fireEvent(screen.getByTestId("page-footer"), "layout", { nativeEvent: { layout } });
  // The library's mock stands a plain ScrollView in for the one that follows the focus.
  const { props } = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  expect(props.bottomOffset).toBeGreaterThan(layout.height);
});

test("a network's name and password get the keyboard that has no Smart Punctuation", async () => {
  await showAlone(() => <JoinForm target="hidden" onJoin={() => {}} onCancel={() => {}} />);
  const keyboards = () =>
    [en.wifi.ssid.label, en.wifi.password.optional].map(
      (label) => screen.getByLabelText(label).props.keyboardType,
    );
  fireEvent.press(screen.getByLabelText(en.wifi.password.show));
  expect(keyboards()).toEqual(Array(2).fill(isIos ? "ascii-capable" : "default"));
  for (const button of screen.queryAllByLabelText(en.common.allKeyboards)) fireEvent.press(button);
  expect(keyboards()).toEqual(["default", "default"]);
});

test("a page that turns read-only closes the keyboard, and drops its last key", async () => {
  const onChangeText = jest.fn();
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await showAlone(function Form() {
    const [isSaving, setIsSaving] = useState(false);
    return (
      <Page title="Form" readOnly={isSaving}>
        <TextField
          label="Name"
          onChangeText={onChangeText}
          onSubmitEditing={() => setIsSaving(true)}
        />
      </Page>
    );
  });
  dismiss.mockClear();
  fireEvent(screen.getByLabelText("Name"), "submitEditing");
  expect(dismiss).toHaveBeenCalled();
  const { props } = screen.getByLabelText("Name");
  props.onChangeText?.("late");
  expect(props.readOnly).toBe(true);
  expect(onChangeText).not.toHaveBeenCalled();
});

test("the leave guard leaves once, though each render gives it a new function", async () => {
  const leave = jest.fn();
  let renderAgain;
  await showAlone(function Form() {
    const [renders, setRenders] = useState(0);
    renderAgain = () => setRenders(renders + 1);
    return <LeaveGuard enabled leave={() => leave(renders)} />;
  });
  act(() => renderAgain());
  act(() => renderAgain());
  expect(leave.mock.calls).toEqual([[0]]);
});
