import { fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native";

import { KeyboardAwareScrollView } from "./KeyboardAwareScrollView";

function resizeViewport(height: number) {
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height } } });
}

function showKeyboard() {
  DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 400 } });
}

function renderWithFocusedInput(inputTop: number) {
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
  resizeViewport(700);
}

afterEach(() => DeviceEventEmitter.emit("keyboardDidHide", {}));

it("scrolls to a covered input when the layout precedes the keyboard event, as on iOS", () => {
  renderWithFocusedInput(400);

  resizeViewport(300);
  showKeyboard();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 196 });
});

it("scrolls to a covered input when the layout follows the keyboard event, as on Android", () => {
  renderWithFocusedInput(400);

  showKeyboard();
  resizeViewport(300);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 196 });
});

it("stays still when the input remains in view", () => {
  renderWithFocusedInput(100);

  showKeyboard();
  resizeViewport(300);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
