import { parseISO, subDays } from "date-fns";
import { useState } from "react";
import { Keyboard } from "react-native";

import { SelectField } from "@components/forms/SelectField";
import { useTheme } from "@contexts/ThemeContext";
import { useDevice } from "@device/DeviceContext";
import { formatDayAndMonth, formatIsoDate } from "@utils/dates";

/** An older price would count towards neither the average nor the comparison. */
const MAX_AGE_DAYS = 90;

type DateFieldProps = { value: string; onChange: (isoDate: string) => void };

export function DateField({ value, onChange }: DateFieldProps) {
  const { datePicker } = useDevice();
  const { scheme, colors } = useTheme();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = new Date();
  const dateLabel = formatDayAndMonth(value);

  function toggleCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
  }

  function selectDate(date: Date) {
    setIsCalendarOpen(false);
    onChange(formatIsoDate(date));
  }

  return (
    <>
      <SelectField
        label="Date"
        icon="calendar-outline"
        value={value === formatIsoDate(today) ? `Today, ${dateLabel}` : dateLabel}
        onPress={toggleCalendar}
      />
      {isCalendarOpen && (
        <datePicker.Calendar
          value={parseISO(value)}
          minimumDate={subDays(today, MAX_AGE_DAYS)}
          maximumDate={today}
          colorScheme={scheme}
          accentColor={colors.primary}
          onSelect={selectDate}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
