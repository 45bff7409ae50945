import { z } from "zod";

import { CARD_FORMATS } from "@constants/cards";
import { findCardNumberError } from "@utils/cardNumbers";
import { storeNameSchema } from "@utils/storeNameSchema";

export const cardFormSchema = z
  .object({
    storeName: storeNameSchema,
    number: z.string(),
    format: z.enum(CARD_FORMATS),
    color: z.string(),
  })
  .superRefine(({ number, format }, context) => {
    const message = findCardNumberError(number, format);
    if (message !== null) context.addIssue({ code: "custom", path: ["number"], message });
  });

export type CardFormValues = z.infer<typeof cardFormSchema>;
