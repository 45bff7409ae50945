import { parseISO } from "date-fns";
import { useState } from "react";
import { Keyboard } from "react-native";

import { ScrollIntoView } from "@components/layout/KeyboardAwareScrollView";
import { useTheme } from "@contexts/ThemeContext";
import { useDevice } from "@device/DeviceContext";
import { useToday } from "@hooks/useToday";
import { formatDayAndMonth, formatIsoDate } from "@utils/dates";

import type { FieldProps } from "./Field";
import { SelectField } from "./SelectField";

type DateFieldProps = FieldProps & {
  /** Formatted as `2027-01-10`. */
  value: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (isoDate: string) => void;
};

export function DateField(props: DateFieldProps) {
  const { value, minimumDate, maximumDate, onChange, ...fieldProps } = props;
  const { datePicker } = useDevice();
  const { scheme, colors } = useTheme();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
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
        {...fieldProps}
        icon="calendar-outline"
        value={value === today ? `Today, ${dateLabel}` : dateLabel}
        onPress={toggleCalendar}
      />
      {isCalendarOpen && (
        <ScrollIntoView>
          <datePicker.Calendar
            value={parseISO(value)}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            colorScheme={scheme}
            accentColor={colors.primary}
            onSelect={selectDate}
            onDismiss={() => setIsCalendarOpen(false)}
          />
        </ScrollIntoView>
      )}
    </>
  );
}
