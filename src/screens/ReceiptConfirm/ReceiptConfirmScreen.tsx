import { useEffect, useState } from "react";

import { useReceipt, useReceipts, useReceiptStatus } from "@api/queries/receipts";
import { createReceipt, fetchReceiptItems } from "@api/writes/receipts";
import { Button } from "@components/buttons/Button";
import { useToast } from "@components/feedback/ToastProvider";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { useSession } from "@hooks/useSession";
import { useUnsavedChangesGuard } from "@hooks/useUnsavedChangesGuard";
import { useWriteQueue } from "@hooks/useWriteQueue";
import type { RootScreenProps } from "@navigation/routes";
import { FetchStatus } from "@screens/ReceiptDetail/components/FetchStatus";
import { ReceiptBody } from "@screens/ReceiptDetail/components/ReceiptBody";
import { ReceiptHeader } from "@screens/ReceiptDetail/components/ReceiptHeader";
import { ReceiptsSignedOut } from "@screens/Receipts/components/ReceiptsSignedOut";
import { createParsedReceipt, getReceiptId, getReceiptMonth } from "@utils/receipts";

const TITLE = "New receipt";

export function ReceiptConfirmScreen({ navigation, route }: RootScreenProps<"ReceiptConfirm">) {
  const code = route.params;
  const receiptId = getReceiptId(code);
  const month = getReceiptMonth(code);
  const { isSignedIn } = useSession();
  const { enqueue } = useWriteQueue();
  const showToast = useToast();
  // Loads the month from storage, so that a duplicate is also found offline.
  const { receipts: listedReceipts } = useReceipts(month);
  const { query, receipt } = useReceipt(receiptId);
  const status = useReceiptStatus(receiptId);

  const [phase, setPhase] = useState<"draft" | "storing" | "stored">("draft");
  const [typedStoreName, setTypedStoreName] = useState<string | null>(null);
  const draft = createParsedReceipt(code, typedStoreName ?? status.data?.storeName ?? null);
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(
    phase === "draft" && typedStoreName !== null,
  );

  // The server decides when it can answer, because the cache may hold a receipt deleted elsewhere.
  const knownReceipt = receipt ?? listedReceipts.find(({ id }) => id === receiptId);
  const isDuplicate =
    phase === "draft" &&
    typedStoreName === null &&
    knownReceipt !== undefined &&
    Boolean(knownReceipt.isPending || status.isError || status.data?.isSaved);

  useEffect(() => {
    if (!isDuplicate) return;
    showToast({ kind: "info", message: "You already have this receipt" });
    navigation.replace("ReceiptDetail", { receiptId });
  }, [isDuplicate, navigation, receiptId, showToast]);

  async function storeReceipt(): Promise<boolean> {
    if (phase !== "draft") return phase === "stored";
    setPhase("storing");
    const { fiscalDrive, docNumber, fiscalSign } = code;
    const payload = { receipt: draft, fiscalDrive, docNumber, fiscalSign };
    const isStored = await enqueue(createReceipt, payload);
    setPhase(isStored ? "stored" : "draft");
    return isStored;
  }

  async function fetchItems() {
    if (await storeReceipt()) await enqueue(fetchReceiptItems, { receipt: draft });
  }

  async function saveReceipt() {
    if (!(await storeReceipt())) return;
    showToast({ message: "Receipt saved" });
    allowLeaving();
    navigation.popTo("Tabs", { screen: "Receipts", params: { month } });
  }

  async function renameDraftStore(storeName: string) {
    setTypedStoreName(storeName);
    return true;
  }

  if (!isSignedIn) return <ReceiptsSignedOut title={TITLE} />;

  const storedReceipt = phase === "stored" ? receipt : undefined;
  return (
    <ScreenFrame
      title={TITLE}
      isScrollable={!storedReceipt}
      bottomBar={<Button label="Save" onPress={saveReceipt} />}
    >
      {storedReceipt ? (
        <ReceiptBody receipt={storedReceipt} query={query} />
      ) : (
        <>
          <ReceiptHeader receipt={draft} onRenameStore={renameDraftStore} />
          <FetchStatus receipt={draft} onFetch={fetchItems} />
        </>
      )}
      {discardSheet}
    </ScreenFrame>
  );
}
