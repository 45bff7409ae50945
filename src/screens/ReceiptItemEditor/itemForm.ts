import { z } from "zod";

import type { ReceiptItem } from "@api/queries/receiptOverlay";
import type { Category } from "@constants/categories";
import { formatAmountInput, MAX_AMOUNT_MINOR, parseAmountMinor } from "@utils/money";

const MAX_NAME_LENGTH = 256;
const QUANTITY_PATTERN = /^\d{1,6}([.,]\d{1,6})?$/;
const QUANTITY_MESSAGE = "Enter a quantity such as 2 or 0.75.";
const AMOUNT_MESSAGE = "Enter an amount such as 89.90.";

export const itemFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Enter the item's name.")
    .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`),
  qty: z
    .string()
    .trim()
    .regex(QUANTITY_PATTERN, QUANTITY_MESSAGE)
    .transform((text) => Number(text.replace(",", ".")))
    .refine((qty) => qty > 0, QUANTITY_MESSAGE),
  sumMinor: z
    .string()
    .transform(parseAmountMinor)
    .pipe(z.number(AMOUNT_MESSAGE).max(MAX_AMOUNT_MINOR, "That amount is too large.")),
  /** Null leaves the category to the server. */
  category: z.custom<Category | null>(),
  product: z.object({ id: z.string(), name: z.string() }).nullable(),
});

export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

export function getDefaultValues(item: ReceiptItem | undefined): ItemFormInput {
  if (!item) return { name: "", qty: "1", sumMinor: "", category: null, product: null };
  const { name, qty, sumMinor, category, productId, productName } = item;
  return {
    name,
    qty: String(qty),
    sumMinor: formatAmountInput(sumMinor),
    category: category === "uncategorised" ? null : category,
    product: productId === null ? null : { id: productId, name: productName ?? productId },
  };
}

/** Returns only what differs from `item`, since the server remembers each category that it is sent. */
export function getItemChanges(item: ReceiptItem, values: ItemFormOutput) {
  const { name, qty, sumMinor, category } = values;
  const productId = values.product?.id ?? null;
  const hasNewProduct = productId !== null && productId !== item.productId;
  return {
    ...(name !== item.name && { name }),
    ...(qty !== item.qty && { qty }),
    ...(sumMinor !== item.sumMinor && { sumMinor }),
    ...(productId !== item.productId && { productId }),
    ...(category !== null && (category !== item.category || hasNewProduct) && { category }),
  };
}
