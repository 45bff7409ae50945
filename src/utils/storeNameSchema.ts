import { z } from "zod";

import { MAX_STORE_NAME_LENGTH } from "./storeNames";

export const storeNameSchema = z
  .string()
  .trim()
  .regex(/[\p{L}\p{N}]/u, "Enter the store's name.")
  .max(MAX_STORE_NAME_LENGTH, `Use up to ${MAX_STORE_NAME_LENGTH} characters.`);
