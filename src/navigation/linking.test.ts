import { findLinkAction } from "./linking";

it.each([
  ["product/4600000000015", "Product", { gtin: "4600000000015" }],
  ["product/04600000000015", "Product", { gtin: "4600000000015" }],
  ["product/4600000000015?gtin=x&utm_source=chat", "Product", { gtin: "4600000000015" }],
  ["product/4600000000015/prices", "ComparePrices", { gtin: "4600000000015" }],
  ["receipt/abc", "ReceiptDetail", { receiptId: "abc" }],
  ["wallet", "Tabs", { screen: "Wallet" }],
  ["reviews", "MyReviews", undefined],
  ["moderation", "Moderation", undefined],
])("opens %s", (path, name, params) => {
  expect(findLinkAction(path)).toMatchObject({
    type: "NAVIGATE",
    payload: { name, ...(params && { params }) },
  });
});

it.each(["product/milk", "product/", "Browser?url=https://example.com", "unknown"])(
  "ignores %s",
  (path) => {
    expect(findLinkAction(path)).toBeUndefined();
  },
);
