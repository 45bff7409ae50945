import { useState } from "react";

import { Viewfinder } from "@components/scanning/Viewfinder";
import { Sheet } from "@components/sheets/Sheet";
import { useDarkBars } from "@contexts/BarSchemeContext";
import { LastViewedCard } from "@screens/History/components/LastViewedCard";
import type { ScanResult } from "@utils/parseScanPayload";

import { useScanResults } from "../hooks/useScanResults";
import { SCAN_SYMBOLOGIES } from "../symbologies";
import { HistoryButton } from "./HistoryButton";
import { TypedCodeForm } from "./TypedCodeForm";

export function LiveScanner({ onUnavailable }: { onUnavailable: () => void }) {
  const { openCodes, openResult } = useScanResults();
  const [isTyping, setIsTyping] = useState(false);
  useDarkBars();

  function openTypedResult(result: ScanResult) {
    // The form shows the reason, and a toast would cover it.
    if (result.kind === "rejected") return;
    setIsTyping(false);
    openResult(result);
  }

  return (
    <>
      <Viewfinder
        title="Tillfinch"
        action={<HistoryButton />}
        hint="Point at a barcode or a receipt QR code"
        symbologies={SCAN_SYMBOLOGIES}
        isPaused={isTyping}
        onScan={openCodes}
        onTypeCode={() => setIsTyping(true)}
        onUnavailable={onUnavailable}
      >
        <LastViewedCard />
      </Viewfinder>
      <Sheet
        isOpen={isTyping}
        title="Type the code"
        message="Enter all the digits printed under the barcode."
        onClose={() => setIsTyping(false)}
      >
        <TypedCodeForm shouldAutoFocus onResult={openTypedResult} />
      </Sheet>
    </>
  );
}
