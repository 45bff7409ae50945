import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView, TextInput, type KeyboardEvent } from "react-native";

import { KeyboardAwareScrollView } from "./KeyboardAwareScrollView";

const VIEWPORT_HEIGHT = 300;

function showKeyboard(inputTop: number) {
  const addListener = jest.spyOn(Keyboard, "addListener");
  const input = {
    measureLayout: (_content: unknown, onSuccess: (...layout: number[]) => void) =>
      onSuccess(0, inputTop, 300, 48),
  };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input as TextInput);
  render(
    <KeyboardAwareScrollView contentStyle={null}>
      <TextInput aria-label="Price" />
    </KeyboardAwareScrollView>,
  );
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  addListener.mock.lastCall?.[1]({} as KeyboardEvent);
}

it("scrolls a covered input into view, with room for its error", () => {
  showKeyboard(400);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 196 });
});

it("stays still when the input is already in view", () => {
  showKeyboard(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
