import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { datePicker } from "./datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const TODAY = new Date(2026, 0, 10);
const IS_ANDROID = Platform.OS === "android";
const nativePicker = (IS_ANDROID ? DateTimePickerAndroid.open : DateTimePicker) as jest.Mock;

function createCalendar(onSelect = jest.fn()) {
  return (
    <datePicker.Calendar
      value={TODAY}
      maximumDate={TODAY}
      colorScheme="light"
      accentColor="green"
      onSelect={onSelect}
      onDismiss={() => {}}
    />
  );
}

test("shows the value within its limits", () => {
  render(createCalendar());

  expect(nativePicker.mock.lastCall[0]).toMatchObject({ value: TODAY, maximumDate: TODAY });
});

test("passes on the selected date", () => {
  const onSelect = jest.fn();
  const yesterday = new Date(2026, 0, 9);
  render(createCalendar(onSelect));
  nativePicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, yesterday);

  expect(onSelect).toHaveBeenCalledWith(yesterday);
});

test("opens a dialog only on Android, and only once", () => {
  render(createCalendar()).rerender(createCalendar());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});
