import { z } from "zod";

import { storeNameSchema } from "@utils/storeNameSchema";

export const MAX_TITLE_LENGTH = 120;
const MAX_CODE_LENGTH = 40;
const MAX_URL_LENGTH = 2000;

const createTextSchema = (maxLength: number) =>
  z.string().trim().max(maxLength, `Use up to ${maxLength} characters.`);

export const offerFormSchema = z.object({
  storeName: storeNameSchema,
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, "Describe the offer."),
  code: createTextSchema(MAX_CODE_LENGTH).transform((code) => code || null),
  url: createTextSchema(MAX_URL_LENGTH)
    .regex(/^(https?:\/\/[^\s/]\S*)?$/i, "Enter a link that starts with http:// or https://.")
    .transform((url) => url || null),
  validUntil: z.iso.date(),
  active: z.boolean(),
});
