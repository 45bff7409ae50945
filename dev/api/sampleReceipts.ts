import { format, setDate, subMonths } from "date-fns";

import type { Schemas } from "@api/types";
import type { Category } from "@constants/categories";
import { formatIsoDate } from "@utils/dates";

import { SAMPLE_GTINS } from "./sampleProducts";

type Receipt = Schemas["ReceiptDetail"];
type Item = Schemas["ReceiptLine"];

const FISCAL_DRIVE = "9999078911110001";
const BLACKLIST_REASON = "Contains soy protein not on the label.";

export const SAMPLE_RECEIPT_IDS = {
  /** Greenmart, today: has linked items and savings. */
  itemized: `${FISCAL_DRIVE}-1-1`,
  /** Cornerly: has a blacklisted product, a long Russian name and a discount. */
  blacklisted: `${FISCAL_DRIVE}-2-1`,
  fetchFailed: `${FISCAL_DRIVE}-3-1`,
  refund: `${FISCAL_DRIVE}-4-1`,
  /** Fairday, in the previous month. */
  parsed: `${FISCAL_DRIVE}-5-1`,
};

export function createReceipt(id: string, fields: Partial<Receipt>): Receipt {
  const [fiscalDrive = "", docNumber = "", fiscalSign = ""] = id.split("-");
  return {
    id,
    fiscalDrive,
    docNumber,
    fiscalSign,
    storeName: null,
    purchasedAt: `${formatIsoDate(new Date())}T12:30:00`,
    totalMinor: 0,
    opType: 1,
    state: fields.items ? "itemized" : "parsed",
    fetchFailure: null,
    hasFetchedItems: fields.items !== undefined,
    items: [],
    itemCount: fields.items?.length ?? 0,
    unitemizedMinor: 0,
    discountMinor: 0,
    photoUrl: null,
    savings: null,
    ...fields,
  };
}

export function createItem(
  name: string,
  category: Category,
  sumMinor: number,
  fields: Partial<Item> = {},
): Item {
  const links = { productId: null, productName: null, blacklistReason: null };
  const id = `item-${sumMinor}`;
  return { id, name, category, qty: 1, priceMinor: sumMinor, sumMinor, ...links, ...fields };
}

/** The items and savings that a successful fetch gives. They add up to 1,234.50. */
export function createFetchedFields() {
  const milk = { productId: SAMPLE_GTINS.milk, productName: "Whole milk 3.2%, 1 l" };
  const yogurt = { productId: SAMPLE_GTINS.yogurt, productName: "Blueberry yogurt 2.5%, 290 g" };
  const items = [
    createItem("Chicken fillet, chilled", "meat_fish", 34835, { qty: 0.812, priceMinor: 42900 }),
    createItem("Lugovo milk 3.2% 1L", "dairy_eggs", 18900, { ...milk, qty: 2, priceMinor: 9450 }),
    createItem("Bananas", "fruit_vegetables", 15949, { qty: 1.14, priceMinor: 13990 }),
    createItem("Dish gel lemon 500ml", "household", 12900),
    createItem("Lugovo yogurt blueberry", "dairy_eggs", 8990, yogurt),
    createItem("3417 ЛАК.НАБОР асс.", "uncategorised", 31876),
  ];
  const savings = {
    storeName: "Basket Lane",
    items: [
      {
        id: "item-18900",
        name: "Lugovo milk 3.2% 1L",
        productId: milk.productId,
        paidMinor: 18900,
        storeMinor: 15800,
      },
      {
        id: "item-8990",
        name: "Lugovo yogurt blueberry",
        productId: yogurt.productId,
        paidMinor: 8990,
        storeMinor: 8400,
      },
    ],
    paidMinor: 27890,
    storeMinor: 24200,
    savedMinor: 3690,
  };
  return { items, itemCount: items.length, savings };
}

/** Returns a time `dayCount` days ago, but never before the current month. */
function getTimeThisMonth(dayCount: number, time: string): string {
  const today = new Date();
  return `${formatIsoDate(setDate(today, Math.max(today.getDate() - dayCount, 1)))}T${time}:00`;
}

export function createSampleReceipts(): Receipt[] {
  return [
    createReceipt(SAMPLE_RECEIPT_IDS.itemized, {
      storeName: "Greenmart",
      totalMinor: 123450,
      ...createFetchedFields(),
    }),
    createReceipt(SAMPLE_RECEIPT_IDS.blacklisted, {
      storeName: "Cornerly",
      purchasedAt: getTimeThisMonth(2, "11:02"),
      totalMinor: 84200,
      discountMinor: 600,
      items: [
        createItem("Dvorik milk sausages", "meat_fish", 24900, {
          productId: SAMPLE_GTINS.sausages,
          productName: "Milk sausages, 450 g",
          blacklistReason: BLACKLIST_REASON,
        }),
        createItem(
          "Сосиски «Домашние» с сыром, из охлаждённой говядины и свинины, в натуральной оболочке, семейная упаковка, категория Б",
          "meat_fish",
          59900,
        ),
      ],
    }),
    createReceipt(SAMPLE_RECEIPT_IDS.fetchFailed, {
      purchasedAt: getTimeThisMonth(4, "10:15"),
      totalMinor: 21040,
      state: "fetchFailed",
      fetchFailure: "unreachable",
    }),
    createReceipt(SAMPLE_RECEIPT_IDS.refund, {
      storeName: "Dom Market",
      purchasedAt: getTimeThisMonth(5, "09:40"),
      totalMinor: 34900,
      opType: 2,
      items: [createItem("AA batteries, 4 pcs", "other", 34900)],
    }),
    createReceipt(SAMPLE_RECEIPT_IDS.parsed, {
      storeName: "Fairday",
      purchasedAt: `${format(subMonths(new Date(), 1), "yyyy-MM")}-01T18:20:00`,
      totalMinor: 248600,
    }),
  ];
}

/** The server's figures for the sample receipts. They do not follow later writes. */
export function createSampleSpending(): Schemas["Spending"][] {
  const previousMonthDay = subMonths(new Date(), 1);
  return [
    {
      month: format(new Date(), "yyyy-MM"),
      totalMinor: 228690,
      refundMinor: 34900,
      netMinor: 193790,
      receiptCount: 4,
      categories: [
        { category: "meat_fish", amountMinor: 119035, sharePercent: 52 },
        { category: "uncategorised", amountMinor: 52916, sharePercent: 23 },
        { category: "dairy_eggs", amountMinor: 27890, sharePercent: 12 },
        { category: "fruit_vegetables", amountMinor: 15949, sharePercent: 7 },
        { category: "household", amountMinor: 12900, sharePercent: 6 },
      ],
      comparison: {
        throughDate: formatIsoDate(previousMonthDay),
        isWholeMonth: false,
        totalMinor: 248600,
        changePercent: -8,
      },
    },
    {
      month: format(previousMonthDay, "yyyy-MM"),
      totalMinor: 248600,
      refundMinor: 0,
      netMinor: 248600,
      receiptCount: 1,
      categories: [{ category: "uncategorised", amountMinor: 248600, sharePercent: 100 }],
      comparison: null,
    },
  ];
}

export function createSampleNotices(): Schemas["BlacklistNotice"][] {
  return [
    {
      productId: SAMPLE_GTINS.sausages,
      itemName: "Dvorik milk sausages",
      reason: BLACKLIST_REASON,
      receiptId: SAMPLE_RECEIPT_IDS.blacklisted,
      purchasedAt: getTimeThisMonth(2, "11:02"),
    },
  ];
}
