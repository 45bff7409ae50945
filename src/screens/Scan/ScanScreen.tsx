import { CameraAccessNotice } from "@components/scanning/CameraAccessNotice";
import { useCameraStatus } from "@components/scanning/useCameraStatus";

import { LiveScanner } from "./components/LiveScanner";
import { ManualScanner } from "./components/ManualScanner";

export function ScanScreen() {
  const { status, markUnavailable, retryCamera } = useCameraStatus();

  if (status === "granted") return <LiveScanner onUnavailable={markUnavailable} />;
  return (
    <ManualScanner>
      <CameraAccessNotice status={status} subject="barcodes and receipts" onRetry={retryCamera} />
    </ManualScanner>
  );
}
