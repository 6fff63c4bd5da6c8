import { jest } from "@jest/globals";

jest.mock("@/lib/platform", () => require("./memory-platform"));

// Styles come from a Metro step, which Jest does not have.
jest.mock("@/global.css", () => ({}));
jest.mock("uniwind", () => ({ useCSSVariable: () => "#808080" }));

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// The real sheet needs Reanimated's UI thread.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
// The real list draws no row until it has been measured, and Jest lays nothing out.
jest.mock("@legendapp/list/react-native", () => ({ LegendList: require("react-native").FlatList }));

// Android's picker looks up its native dialogs as it is imported.
for (const dialog of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({}));
}

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en" }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
