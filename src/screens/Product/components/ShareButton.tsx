import type { Product } from "@api/queries/products";
import { IconButton } from "@components/buttons/IconButton";
import { useToast } from "@components/feedback/ToastProvider";
import { useDevice } from "@device/DeviceContext";

export function ShareButton({ product }: { product: Product }) {
  const { sharing } = useDevice();
  const showToast = useToast();

  function shareProduct() {
    sharing
      .shareText(`${product.name} on Tillfinch\ntillfinch://product/${product.id}`)
      .catch(() => showToast({ kind: "error", message: "Couldn't open sharing. Try again." }));
  }

  return (
    <IconButton icon="share-variant-outline" iconSize={22} label="Share" onPress={shareProduct} />
  );
}
