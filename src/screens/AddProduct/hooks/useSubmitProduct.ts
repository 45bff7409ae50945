import { addProduct } from "@api/writes/products";
import { usePhotoWrite } from "@hooks/usePhotoWrite";
import { useWriteQueue } from "@hooks/useWriteQueue";

import type { ProductFormValues } from "../productFormSchema";

export function useSubmitProduct(gtin: string) {
  const { enqueue } = useWriteQueue();
  const enqueueWithPhoto = usePhotoWrite();

  /** Resolves with true once the product and a durable copy of its photo are stored. */
  return function submitProduct({ photoUri, ...fields }: ProductFormValues) {
    const buildPayload = (photoFileName: string | null) => ({ gtin, ...fields, photoFileName });
    return photoUri === null
      ? enqueue(addProduct, buildPayload(null))
      : enqueueWithPhoto(addProduct, photoUri, buildPayload);
  };
}
