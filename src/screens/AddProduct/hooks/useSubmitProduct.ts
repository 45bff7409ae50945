import { addProduct } from "@api/writes/products";
import { useToast } from "@components/feedback/ToastProvider";
import { useDevice } from "@device/DeviceContext";
import { useWriteQueue } from "@hooks/useWriteQueue";

import type { ProductFormValues } from "../productFormSchema";

export function useSubmitProduct(gtin: string) {
  const { crashReporter, fileStorage } = useDevice();
  const { enqueue } = useWriteQueue();
  const showToast = useToast();

  /** Resolves with true once the product and a durable copy of its photo are stored. */
  return async function submitProduct({ photoUri, ...fields }: ProductFormValues) {
    let photoFileName: string | null = null;
    if (photoUri !== null) {
      try {
        photoFileName = await fileStorage.saveFile(photoUri);
      } catch (error) {
        crashReporter.reportError(error);
        const message = "Couldn't save the photo on this phone. Add it again or remove it.";
        showToast({ message, kind: "error" });
        return false;
      }
    }
    const isQueued = await enqueue(addProduct, { gtin, ...fields, photoFileName });
    if (!isQueued && photoFileName !== null) {
      await fileStorage.deleteFile(photoFileName).catch(crashReporter.reportError);
    }
    return isQueued;
  };
}
