/**
 * Every `isoValue` is an ISO 8601 month, date or date-time. One with a UTC offset is shown in the
 * phone's time zone; one without is shown as written.
 */
import { differenceInCalendarDays, format, isThisYear, parseISO } from "date-fns";

/** Returns the local calendar day of `date` as `2027-01-10`. */
export function formatIsoDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** Returns `8 Jan`, or `8 Jan 2025` outside the current year. */
export function formatShortDate(isoValue: string): string {
  const date = parseISO(isoValue);
  return format(date, isThisYear(date) ? "d MMM" : "d MMM yyyy");
}

/** Returns `8 Jan` in any year, for dates within a period that makes the year obvious. */
export function formatDateWithoutYear(isoValue: string): string {
  return format(parseISO(isoValue), "d MMM");
}

/**
 * Returns `Today`, `Yesterday` or the short date. Take `today` from `useToday`, or React Compiler
 * keeps the result past midnight.
 */
export function formatRelativeDate(isoValue: string, today: string): string {
  const ageDays = differenceInCalendarDays(parseISO(today), parseISO(isoValue));
  if (ageDays === 0) return "Today";
  if (ageDays === 1) return "Yesterday";
  return formatShortDate(isoValue);
}

/** Returns `10 January 2027`. */
export function formatLongDate(isoValue: string): string {
  return format(parseISO(isoValue), "d MMMM yyyy");
}

/** Returns `31 January`, or `31 January 2028` outside the current year. */
export function formatDayAndMonth(isoValue: string): string {
  const date = parseISO(isoValue);
  return isThisYear(date) ? format(date, "d MMMM") : formatLongDate(isoValue);
}

/** Returns `January 2027`. */
export function formatMonth(isoValue: string): string {
  return format(parseISO(isoValue), "MMMM yyyy");
}

/** Returns `12:30`. */
export function formatTime(isoValue: string): string {
  return format(parseISO(isoValue), "HH:mm");
}
