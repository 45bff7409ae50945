import { screen, within } from "@testing-library/react-native";

/** Waits for the card with `label`, and returns queries that are scoped to it. */
export async function findCard(label: string | RegExp) {
  return within(await screen.findByLabelText(label));
}
