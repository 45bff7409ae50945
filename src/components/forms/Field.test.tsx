import { renderAsync, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Field } from "./Field";

it("announces an error to the screen reader when it appears", async () => {
  await renderAsync(<Field label="Price" />);

  await screen.rerenderAsync(<Field label="Price" error="Enter the price." />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ["Enter the price."],
  ]);
});
