import { z } from "zod";

import { MAX_AMOUNT_MINOR, parseAmountMinor } from "@utils/money";

export const priceFormSchema = z.object({
  amount: z
    .string()
    .trim()
    .min(1, "Enter the price.")
    .transform(parseAmountMinor)
    .pipe(
      z
        .number("Enter a price like 89.90.")
        .positive("The price must be more than zero.")
        .max(MAX_AMOUNT_MINOR, "That price is too high."),
    ),
  storeName: z.string().min(1, "Choose or type the store."),
  observedAt: z.iso.date(),
});
