import { randomUUID } from "node:crypto";

import type { Schemas } from "@api/types";
import { saveDisplayName } from "@api/writes/account";
import { deleteCard, saveCard } from "@api/writes/cards";
import { submitPrice } from "@api/writes/prices";
import { addProduct } from "@api/writes/products";
import {
  addReceiptItem,
  createReceipt,
  deleteReceipt,
  deleteReceiptItem,
  renameReceiptStore,
} from "@api/writes/receipts";
import { deleteReview, saveReview, thankReview } from "@api/writes/reviews";
import type { WriteDefinition } from "@offline/defineWrite";
import { calculateCheckDigit } from "@utils/gtin";
import { createParsedReceipt } from "@utils/receipts";

import type { Random } from "./createRandom";
import { RECEIPT_MONTH, REGION, type ServerState } from "./serverState";

/** A one-pixel JPEG. */
const PHOTO_URI =
  "data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAv/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AT//Z";

export type ScenarioOptions = {
  random: Random;
  products: Schemas["ProductSummary"][];
  reviews: Schemas["ReviewDetail"][];
  /** The state before the first write. Each write updates it to what the server must then hold. */
  expected: ServerState;
  enqueue: <Payload>(
    definition: WriteDefinition<string, Payload>,
    payload: NoInfer<Payload>,
  ) => Promise<void>;
  saveFile: (uri: string) => Promise<string>;
};

/** Enqueues one write, or returns undefined if the record that it needs does not exist yet. */
type Action = (index: number) => Promise<void> | undefined;

/** Returns a function that enqueues one random write. `index` makes each write's content unique. */
export function createScenario(options: ScenarioOptions) {
  const { random, products, expected, enqueue, saveFile } = options;
  const unthankedReviews = [...options.reviews];
  const receipts: Schemas["ReceiptSummary"][] = [];
  const pickProduct = () => random.pickItem(products)!;

  const actions: Record<string, Action> = {
    renameAccount(index) {
      expected.displayName = `Shopper ${index}`;
      return enqueue(saveDisplayName, { displayName: expected.displayName });
    },
    saveReview(index) {
      const product = pickProduct();
      const review = { stars: 1 + random.getInteger(5), text: `Отзыв ${index}` };
      expected.reviews[product.id] = review;
      return enqueue(saveReview, { product, purchased: true, ...review });
    },
    deleteReview() {
      const product = pickProduct();
      if (!expected.reviews[product.id]) return;
      delete expected.reviews[product.id];
      return enqueue(deleteReview, { product });
    },
    thankReview() {
      const review = unthankedReviews.pop();
      if (!review) return;
      expected.thanksCounts[review.id] = review.thanksCount + 1;
      return enqueue(thankReview, { reviewId: review.id, gtin: review.productId, authorName: "" });
    },
    submitPrice(index) {
      const { id: productId, avgPrice } = pickProduct();
      const price = {
        id: randomUUID(),
        storeName: `Kiosk ${index}`,
        // Close to the average, so that the price is not flagged as an outlier.
        amountMinor: avgPrice! + (index % 100),
      };
      const observedAt = new Date().toISOString().slice(0, 10);
      expected.prices[price.id] = price.amountMinor;
      return enqueue(submitPrice, { ...price, productId, region: REGION, observedAt });
    },
    async addProduct(index) {
      const dataDigits = String(460_888_000_000 + index);
      const product = {
        gtin: dataDigits + calculateCheckDigit(dataDigits),
        name: `Product ${index}`,
      };
      expected.products[product.gtin] = { name: product.name, hasPhoto: true };
      const photoFileName = await saveFile(PHOTO_URI);
      await enqueue(addProduct, { ...product, brand: "Zarya", category: "pantry", photoFileName });
    },
    saveCard(index) {
      // Half of the saves edit an existing card.
      const existingId = random.getInteger(2) === 0 && random.pickItem(Object.keys(expected.cards));
      const card = { id: existingId || randomUUID(), storeName: "Greenmart", number: `00${index}` };
      expected.cards[card.id] = card.number;
      return enqueue(saveCard, {
        ...card,
        format: "CODE128",
        color: "#1C6B48",
        editedAt: new Date().toISOString(),
      });
    },
    deleteCard() {
      const id = random.pickItem(Object.keys(expected.cards));
      // Most cards stay, so that their numbers can be compared.
      if (!id || random.getInteger(4) > 0) return;
      delete expected.cards[id];
      return enqueue(deleteCard, { id, storeName: "Greenmart" });
    },
    createReceipt(index) {
      const numbers = {
        fiscalDrive: "9287440300000001",
        docNumber: `${index + 1}`,
        fiscalSign: "77",
      };
      const purchase = {
        purchasedAt: `${RECEIPT_MONTH}-05T12:30:00`,
        totalMinor: 100_000,
        opType: 1,
      };
      const receipt = createParsedReceipt({ ...numbers, ...purchase }, `Store ${index}`);
      receipts.push(receipt);
      expected.receipts[receipt.id] = { storeName: receipt.storeName, items: [] };
      return enqueue(createReceipt, { receipt, ...numbers });
    },
    renameReceiptStore(index) {
      const receipt = random.pickItem(receipts);
      if (!receipt) return;
      const storeName = `Store ${index}`;
      expected.receipts[receipt.id]!.storeName = storeName;
      return enqueue(renameReceiptStore, { receipt, storeName });
    },
    addReceiptItem(index) {
      // Choosing among the newest receipts gives each of them several items.
      const receipt = random.pickItem(receipts.slice(-3));
      if (!receipt) return;
      const item = { id: randomUUID(), name: `Молоко ${index}` };
      expected.receipts[receipt.id]!.items.push(item);
      return enqueue(addReceiptItem, { receipt, item: { ...item, qty: 1, sumMinor: 8990 } });
    },
    deleteReceiptItem() {
      const receipt = random.pickItem(receipts);
      const item = receipt && expected.receipts[receipt.id]!.items.shift();
      if (!item) return;
      return enqueue(deleteReceiptItem, { receipt, itemId: item.id, itemName: item.name });
    },
    deleteReceipt() {
      // Most receipts stay, so that their items can be compared.
      if (receipts.length === 0 || random.getInteger(4) > 0) return;
      const [receipt] = receipts.splice(random.getInteger(receipts.length), 1);
      delete expected.receipts[receipt!.id];
      return enqueue(deleteReceipt, { receipt: receipt! });
    },
  };

  return async function enqueueRandomWrite(index: number) {
    let enqueuedWrite: Promise<void> | undefined;
    while (!enqueuedWrite) {
      const runAction = random.pickItem(Object.values(actions))!;
      enqueuedWrite = runAction(index);
    }
    await enqueuedWrite;
  };
}
