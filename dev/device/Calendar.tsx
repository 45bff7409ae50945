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
        style={[styles.cell, isSameDay(day, value) && { borderColor: accentColor }]}
      >
        <Text allowFontScaling={false} style={[{ color }, isDisabled && styles.disabled]}>
          {isSameMonth(day, month) ? day.getDate() : format(day, "d/M")}
        </Text>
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
        <Text style={{ color }}>{symbol}</Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.grid}>
      {renderMonthButton("Previous month", "‹", -1)}
      <Text style={[styles.month, { color }]}>{format(month, "MMMM yyyy")}</Text>
      {renderMonthButton("Next month", "›", 1)}
      {Array.from({ length: GRID_DAY_COUNT }, (_, index) =>
        renderDay(addDays(startOfISOWeek(month), index)),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  month: { width: "71%", textAlign: "center", fontSize: 16, fontWeight: "600" },
  cell: {
    width: "14.2%",
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 22,
    borderWidth: 2,
    borderColor: "transparent",
  },
  disabled: { opacity: 0.3 },
});
