import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { chooseRadio } from "../../../test/chooseRadio";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

const SAVE_ROUTE = "PUT /cards/{cardId}";
const LONG_NUMBER = "6332040030541927282";

function openNewCard() {
  return renderApp({ route: [{ name: "Wallet" }, { name: "CardEditor" }], account: "member" });
}

async function openStoredCard() {
  const params = { cardId: "card-Greenmart" };
  const app = await renderApp({
    route: [{ name: "Wallet" }, { name: "Card", params }, { name: "CardEditor", params }],
    account: "member",
  });
  await screen.findByDisplayValue("2900000044821");
  return app;
}

async function fillCard(format: string, number: string) {
  await fillField("Store name", "Fairday");
  await chooseRadio(format);
  await userEvent.paste(screen.getByLabelText("Card number"), number);
}

it("saves the number exactly as entered, and opens the card", async () => {
  const app = await openNewCard();
  await fillCard("CODE128", " 007 a ");
  await chooseRadio("Pink");

  await pressButton("Save card");

  expect(await screen.findByRole("img", { name: "CODE128 barcode" })).toBeOnTheScreen();
  expect(app.api.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { storeName: "Fairday", number: " 007 a ", format: "CODE128", color: "#A32E73" } },
  ]);
});

it.each([
  ["EAN13", LONG_NUMBER, /exactly 13 digits. This one has 19/],
  ["CODE128", "7".repeat(41), /up to 40 characters long. This one has 41/],
  ["QR", "я".repeat(41), /up to 40 characters long. This one has 41/],
])("refuses the %s %s with the reason, and keeps it whole", async (format, number, reason) => {
  const app = await openNewCard();
  await fillCard(format, number);

  await pressButton("Save card");

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByLabelText("Card number")).toHaveDisplayValue(number);
  expect(screen.getByLabelText("Card number")).not.toHaveProp("maxLength");
  expect(app.api.getRequests(SAVE_ROUTE)).toEqual([]);
});

it("points out a pasted space, which would change the barcode", async () => {
  await openNewCard();

  await fillCard("CODE128", "00415508 ");

  expect(screen.getByText(/space at the start or end/)).toBeOnTheScreen();
});

it("names both missing fields at once", async () => {
  await openNewCard();

  await pressButton("Save card");

  expect(await screen.findByText("Enter the store's name.")).toBeOnTheScreen();
  expect(screen.getByText("Enter the card's number.")).toBeOnTheScreen();
});

it("replaces the error with a preview when the format changes to fit the number", async () => {
  await openNewCard();
  await fillCard("EAN13", LONG_NUMBER);
  await screen.findByText(/exactly 13 digits/);
  expect(screen.queryByRole("img", { name: "Barcode preview" })).toBeNull();

  await chooseRadio("CODE128");

  expect(await screen.findByRole("img", { name: "Barcode preview" })).toBeOnTheScreen();
  expect(screen.queryByText(/exactly 13 digits/)).toBeNull();
});

it("completes the name of a known store", async () => {
  await openNewCard();
  await fillField("Store name", "basket");

  await pressButton("Basket Lane");

  expect(screen.getByLabelText("Store name")).toHaveDisplayValue("Basket Lane");
});

it("asks before discarding typed text", async () => {
  await openNewCard();
  await fillCard("QR", "15");

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

it("makes one card when the response to its creation is lost", async () => {
  const app = await openNewCard();
  app.faults.add({ kind: "lostResponse", route: SAVE_ROUTE, count: 1 });
  await fillCard("QR", "15");

  await pressButton("Save card");

  await waitFor(() => expect(app.api.getRequests(SAVE_ROUTE)).toHaveLength(2));
  expect(app.api.records.cards.filter(({ number }) => number === "15")).toHaveLength(1);
});

it("shows an offline edit on the card at once", async () => {
  const app = await openStoredCard();
  await app.setOffline(true);
  await userEvent.paste(screen.getByLabelText("Card number"), "2900000148215");

  await pressButton("Save card");

  expect(await screen.findByText("2 900000 148215")).toBeOnTheScreen();
});

it("returns to the wallet after deleting a card with unsaved changes", async () => {
  await openStoredCard();
  await userEvent.paste(screen.getByLabelText("Store name"), "Fairday");

  await pressButton("Delete card");
  await pressButton("Delete");

  await screen.findByRole("button", { name: /^Cornerly/ });
  expect(screen.queryByRole("button", { name: /^Greenmart/ })).toBeNull();
});

describe("scanning", () => {
  it.each([
    ["ean-13", "2900000148215", "EAN13", "2900000148215"],
    ["upc-a", "036000291452", "EAN13", "0036000291452"],
    ["code-128", "d0340000000093", "CODE128", "d0340000000093"],
    ["qr-code", "Карта № 15", "QR", "Карта № 15"],
  ] as const)("fills in a %s", async (symbology, payload, expectedFormat, expectedNumber) => {
    const app = await openNewCard();
    await pressButton("Scan the card");

    await app.scanCode(payload, symbology);

    expect(await screen.findByDisplayValue(expectedNumber)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: expectedFormat })).toBeChecked();
  });

  it("keeps editing the same card", async () => {
    const app = await openStoredCard();
    await pressButton("Scan the card");
    await app.scanCode("2900000148215", "ean-13");

    await pressButton("Save card");

    await waitFor(() =>
      expect(app.api.getRequests(SAVE_ROUTE)).toMatchObject([
        { path: { cardId: "card-Greenmart" }, body: { number: "2900000148215" } },
      ]),
    );
  });

  it("says so when the card's own format cannot be shown", async () => {
    const app = await openNewCard();
    await pressButton("Scan the card");

    await app.scanCode("A12345", "code-39");

    expect(await screen.findByText(/^Shown as CODE128/)).toBeOnTheScreen();
  });

  it("keeps a scanned value that is too long, and gives the reason", async () => {
    const app = await openNewCard();
    await pressButton("Scan the card");

    await app.scanCode("x".repeat(41), "qr-code");

    expect(await screen.findByText(/This one has 41/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("x".repeat(41))).toBeOnTheScreen();
  });

  it("prefers the barcode to a QR code in a photo, also without the camera", async () => {
    const app = await openNewCard();
    app.phone.setState({
      hasCamera: false,
      photoCodes: [
        { symbology: "qr-code", payload: "https://example.com" },
        { symbology: "ean-13", payload: "2900000148215" },
      ],
    });
    await pressButton("Scan the card");

    await pressButton("Pick from photos");

    expect(await screen.findByDisplayValue("2900000148215")).toBeOnTheScreen();
  });
});
