import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { DeviceContext } from "@device/DeviceContext";

import { createSimulatedPhone } from "../../../dev/device/createSimulatedPhone";
import { createMemoryStorage } from "../../../test/fakes/memoryStorage";
import type { ToastOptions } from "./Toast";
import { ToastProvider, useToast } from "./ToastProvider";

function renderToasts() {
  const { device } = createSimulatedPhone(createMemoryStorage());
  const { result } = renderHook(useToast, {
    wrapper: ({ children }: PropsWithChildren) => (
      <DeviceContext value={device}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <ToastProvider>{children}</ToastProvider>
        </SafeAreaInsetsContext>
      </DeviceContext>
    ),
  });
  return (options: ToastOptions) => act(() => result.current(options));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("gives a replacing toast its own full duration", () => {
  const showToast = renderToasts();
  showToast({ message: "Code copied" });
  act(() => jest.advanceTimersByTime(3000));

  showToast({ message: "Card saved" });
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByRole("alert")).toHaveTextContent("Card saved");

  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByRole("alert")).toBeNull();
});

it("runs the action and closes", () => {
  const showToast = renderToasts();
  const onPress = jest.fn();
  showToast({ message: "Receipt deleted", action: { label: "Undo", onPress } });

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole("alert")).toBeNull();
});
