import { screen } from "@testing-library/react-native";
import { KeyboardAvoidingView } from "react-native";

import { enterCode, requestCode, signInAs } from "../../../test/accountSteps";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

const renderSignIn = () => renderApp({ route: [{ name: "Profile" }, { name: "SignIn" }] });

it("signs a member in, and keeps the session across a restart", async () => {
  const app = await renderApp({ route: { name: "Profile" } });

  await signInAs("  Anna@Example.com ");
  expect(await screen.findByRole("heading", { name: "Anna" })).toBeOnTheScreen();
  await app.setOffline(true);
  await app.restart({ name: "Profile" });

  expect(await screen.findByRole("heading", { name: "Anna" })).toBeOnTheScreen();
});

it("asks a new account for a name, with nothing taken from the email", async () => {
  await renderApp({ route: { name: "Profile" } });

  await signInAs("olga.petrova@example.com");

  expect(await screen.findByLabelText("Display name")).toHaveDisplayValue("");
});

it("saves a new account's trimmed name with the phone's region", async () => {
  const app = await renderApp({ route: { name: "Profile" } });
  await signInAs("olga.petrova@example.com");

  await fillField("Display name", " Оля ");
  await pressButton("Finish");

  expect(await screen.findByRole("heading", { name: "Оля" })).toBeOnTheScreen();
  expect(app.api.getRequests("PATCH /me")[0]?.body).toEqual({
    displayName: "Оля",
    region: "moscow",
  });
});

it("starts no session until the name is chosen", async () => {
  const app = await renderApp({ route: { name: "Profile" } });
  await signInAs("olga@example.com");

  await pressButton("Finish");

  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  expect(await app.phone.device.keychain.getToken()).toBeNull();
});

it("keeps its keyboard avoidance from one step to the next", async () => {
  await renderApp({ route: { name: "SignIn" } });
  await screen.findByLabelText("Email");
  const listInstances = () =>
    screen.UNSAFE_getAllByType(KeyboardAvoidingView).map(({ instance }) => instance);
  const initialInstances = listInstances();

  await requestCode("anna@example.com");
  await screen.findByLabelText("Code");

  expect(listInstances().every((instance) => initialInstances.includes(instance))).toBe(true);
});

it("refuses a mistyped email without a request", async () => {
  const app = await renderSignIn();

  await requestCode("anna@example");

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(app.api.getRequests("POST /auth/code")).toEqual([]);
});

it("shows the server's refusal beside the email, which it keeps", async () => {
  const app = await renderSignIn();
  app.faults.add({
    kind: "status",
    route: "POST /auth/code",
    status: 429,
    message: "Too many tries.",
  });

  await requestCode("anna@example.com");

  expect(await screen.findByText("Too many tries.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("anna@example.com");
});

it("clears a wrong code and accepts the next", async () => {
  await renderSignIn();
  await requestCode("anna@example.com");

  await enterCode("000000");
  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
  await enterCode();

  expect(await screen.findByRole("heading", { name: "Anna" })).toBeOnTheScreen();
});

it.each(["123 456", "Valid for 10 minutes: 123456"])("accepts the pasted text %j", async (text) => {
  await renderSignIn();
  await requestCode("anna@example.com");

  await enterCode(text);

  expect(await screen.findByRole("heading", { name: "Anna" })).toBeOnTheScreen();
});

it("keeps the code through a failed connection", async () => {
  const app = await renderSignIn();
  await requestCode("anna@example.com");
  app.faults.add({ kind: "offline", route: "POST /auth/verify", count: 1 });

  await enterCode();
  expect(await screen.findByText(/Can't reach Tillfinch/)).toBeOnTheScreen();
  await pressButton("Continue");

  expect(await screen.findByRole("heading", { name: "Anna" })).toBeOnTheScreen();
});

it("offers a new code once the countdown has ended", async () => {
  const app = await renderSignIn();
  await requestCode("anna@example.com");
  await screen.findByText(/You can ask again in/);
  expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();

  const getRealTime = Date.now;
  const dateSpy = jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + 30_000);
  await pressButton("Send a new code");

  expect(await screen.findByText(/You can ask again in/)).toBeOnTheScreen();
  expect(app.api.getRequests("POST /auth/code")).toHaveLength(2);
  dateSpy.mockRestore();
});

it("goes back to the email as it was typed", async () => {
  await renderSignIn();
  await requestCode("ana@example.com");

  await pressButton("Use another email");

  expect(await screen.findByLabelText("Email")).toHaveDisplayValue("ana@example.com");
});

it("stays a guest if the keychain cannot store the token", async () => {
  const app = await renderSignIn();
  jest.spyOn(app.phone.device.keychain, "setToken").mockRejectedValue(new Error("Locked"));
  await requestCode("anna@example.com");

  await enterCode();

  expect(await screen.findByText("Something went wrong. Try again.")).toBeOnTheScreen();
  expect(app.api.getRequests("GET /me")).toEqual([]);
});
