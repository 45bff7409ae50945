import { z } from "zod";

import { productCategories } from "@constants/categories";

const MAX_NAME_LENGTH = 200;
const MAX_BRAND_LENGTH = 100;

export const productFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Enter the product's name.")
    .max(MAX_NAME_LENGTH, `Shorten the name to ${MAX_NAME_LENGTH} characters.`),
  brand: z
    .string()
    .trim()
    .max(MAX_BRAND_LENGTH, `Shorten the brand to ${MAX_BRAND_LENGTH} characters.`),
  category: z
    .enum(productCategories)
    .nullable()
    .pipe(z.enum(productCategories, "Choose a category.")),
  photoUri: z.string().nullable(),
});

export type ProductFormValues = z.output<typeof productFormSchema>;
