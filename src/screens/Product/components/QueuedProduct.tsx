import { useGtinStatus } from "@api/queries/products";
import type { addProduct } from "@api/writes/products";
import { useDevice } from "@device/DeviceContext";
import type { PendingWrite } from "@hooks/usePendingWrites";

import { SubmittedProduct } from "./SubmittedProduct";

const statusesByWriteStatus = { pending: "queued", failed: "failed", sent: "pending" } as const;

/** A submission that only the write queue knows of so far. */
export function QueuedProduct({ write }: { write: PendingWrite<typeof addProduct> }) {
  const { fileStorage } = useDevice();
  const { gtin, name, brand, category, photoFileName } = write.payload;
  const blacklist = useGtinStatus(gtin).data?.blacklist ?? [];
  const imageUrl =
    write.isPending && photoFileName !== null ? fileStorage.getFileUri(photoFileName) : null;

  return (
    <SubmittedProduct
      gtin={gtin}
      status={statusesByWriteStatus[write.status]}
      header={{ name, brand, category, imageUrl }}
      blacklist={blacklist}
    />
  );
}
