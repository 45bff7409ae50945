import { createCard } from "../../../dev/api/cards";
import { createTimestampAfter, overlayCards, type CardWrite } from "./cardOverlay";

const card = createCard({ editedAt: "2027-01-10T12:00:00.000Z" });

function createEdit(editedAt: string): CardWrite {
  const payload = { ...card, storeName: "Cornerly", editedAt };
  return { id: 1, type: "card.save", payload, createdAt: 1, status: "pending", isPending: true };
}

it("shows a queued edit as pending", () => {
  const cards = overlayCards([card], [createEdit("2027-01-11T12:00:00.000Z")]);

  expect(cards).toMatchObject([{ storeName: "Cornerly", isPending: true }]);
});

it("ignores a queued edit that another phone's edit supersedes", () => {
  expect(overlayCards([card], [createEdit("2027-01-09T12:00:00.000Z")])).toEqual([card]);
});

it("dates a write after a version from a phone whose clock is ahead", () => {
  expect(createTimestampAfter("2999-01-01T00:00:00Z")).toBe("2999-01-01T00:00:00.001Z");
});
