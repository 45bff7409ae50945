import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useDevice } from "@device/DeviceContext";
import { useIsAppActive } from "@hooks/useIsAppActive";

/** Raises the brightness while the screen is in front. Returns false if the phone refused. */
export function useMaxBrightness(): boolean {
  const { brightness, crashReporter } = useDevice();
  const [isRaised, setIsRaised] = useState(true);
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;

  useEffect(() => {
    if (!isVisible) return;
    brightness.maximize().then(
      () => setIsRaised(true),
      () => setIsRaised(false),
    );
    return () => void brightness.restore().catch(crashReporter.reportError);
  }, [brightness, crashReporter, isVisible]);

  return isRaised;
}
