import {
  addDays,
  addMonths,
  endOfDay,
  format,
  isSameDay,
  isSameMonth,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
} from "date-fns";
import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import type { CalendarProps } from "@device/types";

const GRID_DAY_COUNT = 42;
const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** A month grid. Each day is a button named like "4 January 2027". */
export function Calendar(props: CalendarProps) {
  const { value, minimumDate, maximumDate, colorScheme, accentColor, onSelect } = props;
  const [month, setMonth] = useState(startOfMonth(value));
  const color = colorScheme === "dark" ? "white" : "black";

  function renderDay(day: Date) {
    const isDisabled =
      (minimumDate !== undefined && day < startOfDay(minimumDate)) ||
      (maximumDate !== undefined && day > endOfDay(maximumDate));
    return (
      <Pressable
        key={day.getTime()}
        role="button"
        aria-label={format(day, "d MMMM yyyy")}
        disabled={isDisabled}
        onPress={() => onSelect(day)}
        style={styles.cell}
      >
        <View style={[styles.day, isSameDay(day, value) && { borderColor: accentColor }]}>
          <Text
            allowFontScaling={false}
            style={[
              styles.dayText,
              { color },
              !isSameMonth(day, month) && styles.muted,
              isDisabled && styles.disabled,
            ]}
          >
            {day.getDate()}
          </Text>
        </View>
      </Pressable>
    );
  }

  function renderMonthButton(label: string, symbol: string, monthOffset: number) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setMonth(addMonths(month, monthOffset))}
        style={styles.cell}
      >
        <Text allowFontScaling={false} style={[styles.arrow, { color: accentColor }]}>
          {symbol}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.grid}>
      {renderMonthButton("Previous month", "‹", -1)}
      <Text allowFontScaling={false} style={[styles.month, { color }]}>
        {format(month, "MMMM yyyy")}
      </Text>
      {renderMonthButton("Next month", "›", 1)}
      {WEEKDAY_NAMES.map((name) => (
        <Text key={name} allowFontScaling={false} style={[styles.weekday, styles.muted, { color }]}>
          {name}
        </Text>
      ))}
      {Array.from({ length: GRID_DAY_COUNT }, (_, index) =>
        renderDay(addDays(startOfISOWeek(month), index)),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  month: { width: "71%", textAlign: "center", fontSize: 16, fontWeight: "600" },
  arrow: { fontSize: 28 },
  weekday: { width: "14.2%", textAlign: "center", fontSize: 12 },
  cell: { width: "14.2%", height: 44, alignItems: "center", justifyContent: "center" },
  day: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 20,
    borderWidth: 2,
    borderColor: "transparent",
  },
  dayText: { fontSize: 16 },
  muted: { opacity: 0.6 },
  disabled: { opacity: 0.3 },
});
