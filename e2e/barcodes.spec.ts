import { createCard } from "../dev/api/cards";
import { expect, test } from "./support/fixtures";
import { inspectBarcode } from "./support/inspectBarcode";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "./support/viewports";

const CODES = [
  { format: "EAN13", text: "2900000148215" },
  { format: "CODE128", text: "d0340000000093" },
  { format: "CODE128", text: "6332040030541927282" },
  { format: "CODE128", text: "Aa1-Bb2-Cc3-Dd4-Ee5-Ff6-Gg7-Hh8-Ii9-Jj0Z" },
  { format: "QR", text: "Карта покупателя № 15" },
  { format: "QR", text: "ж".repeat(40) },
] as const;

const ZXING_FORMATS = { EAN13: "EAN13", CODE128: "CODE128", QR: "QRCODE" };

const SCREENS = [
  { viewport: SMALL_PHONE_VIEWPORT, deviceScaleFactor: 1 },
  { viewport: SMALL_PHONE_VIEWPORT, deviceScaleFactor: 2 },
  { viewport: PHONE_VIEWPORT, deviceScaleFactor: 3 },
];

for (const screenOptions of SCREENS) {
  const { viewport, deviceScaleFactor } = screenOptions;

  test.describe(`${viewport.width} points wide at ${deviceScaleFactor}x`, () => {
    test.use(screenOptions);

    test("zxing-cpp reads every card back exactly, in both themes", async ({ app, page }) => {
      const cards = CODES.map(({ format, text }, index) =>
        createCard({ storeName: `Store ${index}`, format, number: text }),
      );
      await app.launch({ backend: "memory", account: "member", records: { cards } });
      await page.getByRole("tab", { name: "Wallet" }).click();

      for (const [index, { format, text }] of CODES.entries()) {
        await page.getByRole("button", { name: `Store ${index}` }).click();
        const barcode = page.getByRole("img", { name: `${format} barcode` });
        await expect(barcode).toBeInViewport({ ratio: 1 });

        for (const colorScheme of ["light", "dark"] as const) {
          await page.emulateMedia({ colorScheme });
          const { barcodes } = inspectBarcode(await page.screenshot());
          expect(barcodes, colorScheme).toEqual([{ format: ZXING_FORMATS[format], text }]);
        }
        // A module that is not a whole number of pixels would leave grey edges.
        expect(inspectBarcode(await barcode.screenshot()).isBlackAndWhite, text).toBe(true);
        await page.getByRole("button", { name: "Back" }).click();
      }
    });
  });
}
