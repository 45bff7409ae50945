import type { PropsWithChildren } from "react";

import { Button } from "@components/buttons/Button";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { usePhotoScan } from "@components/scanning/usePhotoScan";
import { AppText } from "@components/typography/AppText";

import { useScanResults } from "../hooks/useScanResults";
import { SCAN_SYMBOLOGIES } from "../symbologies";
import { HistoryButton } from "./HistoryButton";
import { TypedCodeForm } from "./TypedCodeForm";

/** Scan without the camera. `children` say why it is missing. */
export function ManualScanner({ children }: PropsWithChildren) {
  const { openCodes, openResult } = useScanResults();
  const scanPhoto = usePhotoScan(SCAN_SYMBOLOGIES, openCodes);

  return (
    <ScreenFrame title="Scan" action={<HistoryButton />} isScrollable>
      {children}
      <AppText variant="small" color="muted" align="center">
        or type the digits under the barcode
      </AppText>
      <TypedCodeForm onResult={openResult} />
      <Button label="Pick from photos" icon="image-outline" variant="text" onPress={scanPhoto} />
    </ScreenFrame>
  );
}
