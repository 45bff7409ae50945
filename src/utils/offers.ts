import { differenceInCalendarDays, parseISO } from "date-fns";

import { formatDayAndMonth } from "./dates";

/** Returns `Until 31 January`, `Ends tomorrow`, `Ends today` or `Ended 8 January`. */
export function describeOfferEnd(validUntil: string, today: string): string {
  const remainingDays = differenceInCalendarDays(parseISO(validUntil), parseISO(today));
  if (remainingDays === 0) return "Ends today";
  if (remainingDays === 1) return "Ends tomorrow";
  return `${remainingDays < 0 ? "Ended" : "Until"} ${formatDayAndMonth(validUntil)}`;
}
