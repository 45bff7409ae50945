import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { SAMPLE_SIGN_IN_CODE } from "../dev/api/account";
import { fillField } from "./fillField";
import { pressButton } from "./pressButton";

export async function requestCode(email: string) {
  await fillField("Email", email);
  await pressButton("Send code");
}

export async function enterCode(code = SAMPLE_SIGN_IN_CODE) {
  // `userEvent.paste` would blur the field, which a correct code has already unmounted.
  fireEvent.changeText(await screen.findByLabelText("Code"), code);
}

/** Signs in from any screen that shows a Sign in button. */
export async function signInAs(email: string) {
  const [signInButton] = await screen.findAllByRole("button", { name: "Sign in" });
  await userEvent.press(signInButton!);
  await requestCode(email);
  await enterCode();
}

/** Queues a write from Profile. */
export async function renameAccount(displayName: string) {
  await pressButton("Edit display name");
  await fillField("Display name", displayName);
  await pressButton("Save name");
}
