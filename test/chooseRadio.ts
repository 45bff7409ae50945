import { screen, userEvent } from "@testing-library/react-native";

/** Waits for the radio button with the accessible `name`, and presses it. */
export async function chooseRadio(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole("radio", { name }));
}
