import { act, render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Button } from "@components/buttons/Button";
import { ToastProvider } from "@components/feedback/ToastProvider";
import { DeviceContext } from "@device/DeviceContext";

import { createSimulatedPhone } from "../../../dev/device/createSimulatedPhone";
import { createMemoryStorage } from "../../../test/fakes/memoryStorage";
import { ConfirmSheet } from "./ConfirmSheet";
import { SheetProvider } from "./SheetProvider";

function DeleteFlow({ onConfirm }: { onConfirm: () => void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        title="Delete card?"
        message="This cannot be undone."
        confirmLabel="Delete"
        onConfirm={onConfirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

async function openSheet() {
  const onConfirm = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <GestureHandlerRootView>
        <DeviceContext value={createSimulatedPhone(createMemoryStorage()).device}>
          <ToastProvider>
            <SheetProvider>
              <DeleteFlow onConfirm={onConfirm} />
            </SheetProvider>
          </ToastProvider>
        </DeviceContext>
      </GestureHandlerRootView>
    </SafeAreaInsetsContext>,
  );
  await userEvent.press(screen.getByRole("button", { name: "Open" }));
  await screen.findByText("Delete card?");
  return onConfirm;
}

it("hides the screen behind it from screen readers", async () => {
  await openSheet();

  expect(screen.queryByRole("button", { name: "Open" })).toBeNull();
});

it("confirms once and returns to the screen", async () => {
  const onConfirm = await openSheet();

  await userEvent.press(screen.getByRole("button", { name: "Delete" }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Delete card?")).toBeNull();
  expect(screen.getByRole("button", { name: "Open" })).toBeOnTheScreen();
});

it("closes on Android back, and consumes the press", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const onConfirm = await openSheet();
  const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;

  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.queryByText("Delete card?")).toBeNull();
  expect(onConfirm).not.toHaveBeenCalled();
});
