import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import type { CalendarProps, DatePicker } from "../types";

/** The library's component would open the dialog again whenever a callback's identity changed. */
function CalendarDialog({ value, minimumDate, maximumDate, onSelect, onDismiss }: CalendarProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

function InlineCalendar(props: CalendarProps) {
  const { value, minimumDate, maximumDate, colorScheme, accentColor, onSelect } = props;
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onSelect(date)}
    />
  );
}

export const datePicker: DatePicker = {
  Calendar: Platform.OS === "android" ? CalendarDialog : InlineCalendar,
};
