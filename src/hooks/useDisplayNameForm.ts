import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

const MAX_DISPLAY_NAME_LENGTH = 40;

const displayNameSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, "Enter a name.")
    .refine(
      (name) => Array.from(name).length <= MAX_DISPLAY_NAME_LENGTH,
      `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`,
    ),
});

/** Returns the form, and the props of its one `FormTextField`. */
export function useDisplayNameForm(displayName: string) {
  const form = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName },
  });
  const fieldProps = {
    control: form.control,
    name: "displayName",
    label: "Display name",
    hint: "Shown next to your reviews. Your email stays private.",
    autoCapitalize: "words",
    autoCorrect: false,
    returnKeyType: "done",
    textContentType: "nickname",
  } as const;
  return { form, fieldProps };
}
