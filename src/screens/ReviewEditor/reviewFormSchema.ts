import { z } from "zod";

export const MAX_TEXT_LENGTH = 2000;

export const reviewFormSchema = z.object({
  stars: z.number().min(1, "Choose from 1 to 5 stars."),
  // Counts code points, as the server does; `max` would count an emoji twice.
  text: z
    .string()
    .trim()
    .refine(
      (text) => Array.from(text).length <= MAX_TEXT_LENGTH,
      `Shorten your review to ${MAX_TEXT_LENGTH} characters.`,
    ),
  purchased: z.boolean(),
});

export type ReviewFormValues = z.infer<typeof reviewFormSchema>;
