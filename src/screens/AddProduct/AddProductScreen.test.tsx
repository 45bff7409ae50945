import { screen, waitFor } from "@testing-library/react-native";

import { SAMPLE_GTINS } from "../../../dev/api/sampleProducts";
import { chooseRadio } from "../../../test/chooseRadio";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderedApp } from "../../../test/renderApp";

const params = { gtin: SAMPLE_GTINS.unknown };

function renderForm() {
  return renderApp({
    route: [
      { name: "Product", params },
      { name: "AddProduct", params },
    ],
    account: "member",
  });
}

async function fillForm() {
  await fillField("Name", " Rye bread ");
  await pressButton(/^Category/);
  await chooseRadio("Bakery");
}

async function takePhoto() {
  await pressButton("Add a photo");
  await pressButton("Take a photo");
}

function getSentFields(app: RenderedApp) {
  const [request] = app.api.getRequests("POST /products");
  return Object.fromEntries(request?.form as FormData);
}

it("names each missing field", async () => {
  await renderForm();

  await pressButton("Send for review");

  expect(await screen.findByText("Enter the product's name.")).toBeOnTheScreen();
  expect(screen.getByText("Choose a category.")).toBeOnTheScreen();
});

it("sends the fields without a photo that was removed", async () => {
  const app = await renderForm();
  await fillForm();
  await takePhoto();
  await pressButton("Remove photo");

  await pressButton("Send for review");

  await screen.findByText("Awaiting review");
  expect(getSentFields(app)).toEqual({
    gtin: params.gtin,
    name: "Rye bread",
    brand: "",
    category: "bakery",
  });
});

it("sends a queued photo after a restart", async () => {
  const app = await renderForm();
  await fillForm();
  await takePhoto();
  await app.setOffline(true);
  await pressButton("Send for review");
  await screen.findByText("Waiting to be sent");

  await app.restart();
  await app.setOffline(false);

  await waitFor(() => expect(app.api.getRequests("POST /products")).toHaveLength(1));
  expect(getSentFields(app).photo).toMatchObject({ type: "image/jpeg", size: 4 });
});

it("keeps the form when the photo cannot be stored", async () => {
  const app = await renderForm();
  jest.spyOn(app.phone.device.fileStorage, "saveFile").mockRejectedValue(new Error("ENOSPC"));
  await fillForm();
  await takePhoto();

  await pressButton("Send for review");

  expect(await screen.findByText(/^Couldn't save the photo/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue(/Rye bread/);
});

it("offers Settings when camera access is denied", async () => {
  const app = await renderForm();
  app.phone.setState({ photoResult: { status: "denied" } });

  await takePhoto();
  await pressButton("Settings");

  expect(app.phone.getState().settingsOpenCount).toBe(1);
});

it("shows the server's reason for a refusal", async () => {
  const app = await renderForm();
  const message = "Someone has already added this product. It's awaiting review.";
  app.faults.add({ kind: "status", status: 409, message, route: "POST /products" });
  await fillForm();

  await pressButton("Send for review");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
