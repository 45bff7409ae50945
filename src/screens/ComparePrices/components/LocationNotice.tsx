import { Notice } from "@components/feedback/Notice";
import { useDevice } from "@device/DeviceContext";

import type { PhoneLocation } from "../hooks/usePhoneLocation";

/** Says why distances are missing after the user was asked, and offers the fix. */
export function LocationNotice({ location }: { location: PhoneLocation }) {
  const { systemSettings } = useDevice();

  if (location.permission === "denied") {
    return (
      <Notice
        tone="neutral"
        icon="map-marker-off-outline"
        title="Distances are hidden"
        message="Allow location in Settings to see them."
        onPress={systemSettings.open}
      />
    );
  }
  if (location.hasNoFix) {
    return (
      <Notice
        tone="neutral"
        icon="crosshairs-question"
        title={location.isLocating ? "Finding your location…" : "Couldn't find your location"}
        message="Check that location is on, then tap to try again."
        onPress={location.locate}
      />
    );
  }
  return null;
}
