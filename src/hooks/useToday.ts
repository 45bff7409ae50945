import { startOfTomorrow } from "date-fns";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { formatIsoDate } from "@utils/dates";

function subscribeToDateChange(listener: () => void) {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function checkDate() {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(checkDate, startOfTomorrow().getTime() - Date.now());
    listener();
  }

  // Timers do not run in the background, and the time zone may change there.
  const subscription = AppState.addEventListener("change", checkDate);
  checkDate();
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}

/** Returns the phone's date as `2027-01-10`, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChange, () => formatIsoDate(new Date()));
}

/** Returns the phone's month as `2027-01`, and renders again when it changes. */
export function useCurrentMonth(): string {
  return useToday().slice(0, "yyyy-MM".length);
}
