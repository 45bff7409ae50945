import { screen, userEvent } from "@testing-library/react-native";

/** Waits for the field with `label`, and replaces its content with `text`. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
