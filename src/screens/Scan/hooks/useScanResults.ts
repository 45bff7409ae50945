import { useNavigation } from "@react-navigation/native";

import { useToast } from "@components/feedback/ToastProvider";
import { useDevice } from "@device/DeviceContext";
import type { ScannedCode } from "@device/types";
import { useMemberAction } from "@hooks/useMemberAction";
import { useMoney } from "@hooks/useMoney";
import { parseScanPayload, type RejectionReason, type ScanResult } from "@utils/parseScanPayload";

const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  invalidCheckDigit: "Try again",
  notGtin: "Try again",
  noProductCode: "This code holds no product code. Scan the barcode instead.",
  notReceipt: "Not a receipt code",
};

export function useScanResults() {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { formatMoney } = useMoney();
  const runAsMember = useMemberAction();
  const showToast = useToast();

  function openResult(result: ScanResult) {
    if (result.kind === "rejected") {
      showToast({ kind: "error", position: "top", message: REJECTION_MESSAGES[result.reason] });
      return;
    }
    haptics.tick();
    if (result.kind === "product") {
      navigation.navigate("Product", { gtin: result.gtin });
    } else {
      const { kind, ...receiptCode } = result;
      runAsMember(
        () => navigation.navigate("ReceiptConfirm", receiptCode),
        `Sign in to save this ${formatMoney(receiptCode.totalMinor)} receipt.`,
      );
    }
  }

  /** Opens one of the codes seen together. A receipt wins, since it can carry barcodes too. */
  function openCodes(codes: ScannedCode[]) {
    const results = codes.map(({ payload, symbology }) => parseScanPayload(payload, symbology));
    const bestResult =
      results.find(({ kind }) => kind === "receipt") ??
      results.find(({ kind }) => kind === "product") ??
      results[0];
    if (bestResult) openResult(bestResult);
  }

  return { openResult, openCodes };
}
