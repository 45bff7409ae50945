import { act, screen } from "@testing-library/react-native";

import type { PhoneState } from "../../../dev/device/phoneState";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

const PAGE_URL = "https://www.example.com/yogurt";

function renderScreen(webPageStatus: PhoneState["webPageStatus"], url = PAGE_URL) {
  return renderApp({
    route: [{ name: "History" }, { name: "Browser", params: { url } }],
    prepare: ({ phone }) => phone.setState({ webPageStatus }),
  });
}

test("shows the host and a spinner while the page loads", async () => {
  await renderScreen("loading");

  expect(await screen.findByRole("heading", { name: "example.com" })).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "Loading page" })).toBeOnTheScreen();
});

test("loads the page again after a failure", async () => {
  const { phone } = await renderScreen("failed");
  await screen.findByText("The page didn't load");

  await act(async () => phone.setState({ webPageStatus: "loaded" }));
  await pressButton("Retry");

  expect(await screen.findByText(`Web page at ${PAGE_URL}`)).toBeOnTheScreen();
});

test("returns to the previous screen on Close", async () => {
  await renderScreen("loaded");

  await pressButton("Close");

  expect(await screen.findByRole("heading", { name: "History" })).toBeOnTheScreen();
});

test.each(["ftp://example.com/prices", "not a link"])("does not load %j", async (url) => {
  await renderScreen("loaded", url);

  expect(await screen.findByText("This link can't be opened")).toBeOnTheScreen();
  expect(screen.queryByText(/Web page at/)).toBeNull();
});
