import { subDays } from "date-fns";

import type { Schemas } from "@api/types";
import { formatIsoDate } from "@utils/dates";

import { drawPackshot } from "./packshots";

type Product = Schemas["ProductDetail"];

export const SAMPLE_GTINS = {
  /** Has everything: a rating, a quality score, additives and a price history. */
  yogurt: "4600000000015",
  /** Blacklisted, with better alternatives. */
  sausages: "4600000000022",
  milk: "4600000000039",
  turkeySausages: "4600000000046",
  chickenSausages: "4600000000053",
  oatMilk: "4600000000060",
  /** Has a 120-character Russian name, one price and no photo. */
  longName: "4600000000077",
  /** Has a name and nothing else. */
  bare: "4600000000084",
  /** The GTIN of the Data Matrix sample, whose check digit is wrong. */
  kefir: "4600000000013",
  unknown: "4607001770015",
  unknownBlacklisted: "4600000000091",
} as const;

const additives = {
  E202: {
    name: "Potassium sorbate",
    nameRu: "Сорбат калия",
    function: "Preservative",
    hazard: 1,
    note: "Keeps mould and yeast from growing. It can irritate sensitive people.",
  },
  E250: {
    name: "Sodium nitrite",
    nameRu: "Нитрит натрия",
    function: "Preservative",
    hazard: 3,
    note: "Keeps cured meat pink and safe from botulism. It can form nitrosamines, which are linked to cancer.",
  },
  E407: {
    name: "Carrageenan",
    nameRu: "Каррагинан",
    function: "Thickener",
    hazard: 1,
    note: "A seaweed extract. Its effect on the gut is still being studied.",
  },
  E440: {
    name: "Pectin",
    nameRu: "Пектин",
    function: "Gelling agent",
    hazard: 0,
    note: "A fibre from apples and citrus peel.",
  },
  E450: {
    name: "Diphosphates",
    nameRu: "Пирофосфаты",
    function: "Stabiliser",
    hazard: 2,
    note: "Many diets already hold more phosphate than is advised.",
  },
  E9999: { name: null, nameRu: null, function: null, hazard: null, note: null },
};

function getPastDate(dayCount: number): string {
  return formatIsoDate(subDays(new Date(), dayCount));
}

/** Builds the composition fields from text in which a mention is written `[text|code]`. */
function createComposition(markedText: string, additiveCodes: (keyof typeof additives)[] = []) {
  const composition = markedText.split(/[[\]]/).map((part) => {
    const [text = "", additiveCode = null] = part.split("|");
    return { text, additiveCode };
  });
  return {
    ingredients: composition.map(({ text }) => text).join(""),
    composition,
    additiveCodes,
    additives: additiveCodes.map((code) => ({ code, ...additives[code] })),
  };
}

function createPrices(
  averageMinor: number,
  lowestMinor: number,
  amounts: number[],
  storeCount = 5,
) {
  const history = amounts.map((amountMinor, index) => ({
    date: getPastDate((amounts.length - 1 - index) * 14),
    amountMinor,
  }));
  const lowest = { amountMinor: lowestMinor, storeName: "Greenmart" };
  return { avgPrice: averageMinor, prices: { averageMinor, lowest, storeCount, history } };
}

function createImages(...parameters: Parameters<typeof drawPackshot>) {
  const url = drawPackshot(...parameters);
  return { brand: parameters[1], imageUrl: url, thumbnailUrl: url };
}

export function createBlacklistEntry(text: string): Schemas["BlacklistEntry"] {
  return {
    agency: "Fair Basket Watch",
    text,
    publishedOn: getPastDate(40),
    url: "https://watchdog.example.com/findings/118",
  };
}

export function createProduct(
  fields: Pick<Product, "id" | "name" | "category"> & Partial<Product>,
): Product {
  return {
    brand: "",
    manufacturer: "",
    imageUrl: null,
    thumbnailUrl: null,
    ratingAvg: null,
    ratingCount: 0,
    qualityScore: null,
    qualityRatings: [],
    blacklisted: false,
    blacklistReason: null,
    blacklist: [],
    status: "active",
    source: "catalogue",
    attribution: null,
    ingredients: null,
    composition: [],
    additiveCodes: [],
    additives: [],
    region: "moscow",
    avgPrice: null,
    prices: { averageMinor: null, lowest: null, storeCount: 0, history: [] },
    ...fields,
  };
}

export function createSampleProducts(): Product[] {
  const blacklistReason = "Contains soy protein not on the label.";
  return [
    createProduct({
      id: SAMPLE_GTINS.yogurt,
      name: "Blueberry yogurt 2.5%, 290 g",
      category: "dairy_eggs",
      manufacturer: "Lugovo Dairy Plant",
      ratingAvg: 4.6,
      ratingCount: 128,
      qualityScore: 4.8,
      qualityRatings: [
        {
          agency: "National Quality Lab",
          score: 4.8,
          text: "Fat and protein match the label. No vegetable fat or antibiotics were found.",
          publishedOn: getPastDate(120),
          url: "https://quality.example.com/tests/yogurt",
        },
      ],
      ...createImages("cup", "Lugovo", "#5B54B5"),
      ...createComposition(
        "Whole milk, blueberry filling (sugar, blueberries, [pectin|E440], [carrageenan|E407], [potassium sorbate|E202]), skimmed milk powder, live cultures.",
        ["E407", "E202", "E440"],
      ),
      ...createPrices(8990, 7490, [8620, 8700, 8590, 8950, 8900, 9250, 9140]),
    }),
    createProduct({
      id: SAMPLE_GTINS.sausages,
      name: "Milk sausages, 450 g",
      category: "meat_fish",
      manufacturer: "Dvorik Meat Works",
      ratingAvg: 2.3,
      ratingCount: 41,
      blacklisted: true,
      blacklistReason,
      blacklist: [createBlacklistEntry(blacklistReason)],
      ...createImages("pack", "Dvorik", "#B5402E"),
      ...createComposition(
        "Pork, water, chicken, milk powder, salt, [diphosphates|E450], [carrageenan|E407], spices, [sodium nitrite|E250].",
        ["E250", "E407", "E450"],
      ),
      ...createPrices(24900, 22900, [26500, 25900, 24900, 25200, 23900]),
    }),
    createProduct({
      id: SAMPLE_GTINS.milk,
      name: "Whole milk 3.2%, 1 l",
      category: "dairy_eggs",
      manufacturer: "Lugovo Dairy Plant",
      ratingAvg: 4.7,
      ratingCount: 312,
      ...createImages("carton", "Lugovo", "#2F78B7"),
      ...createComposition("Whole milk."),
      ...createPrices(9450, 8900, [9450, 9450, 9450]),
    }),
    createProduct({
      id: SAMPLE_GTINS.turkeySausages,
      name: "Turkey sausages",
      category: "meat_fish",
      ratingAvg: 4.7,
      ratingCount: 19,
      ...createImages("pack", "Ferma", "#2F7F5B"),
      ...createComposition("Turkey, water, salt, spices."),
      ...createPrices(23900, 22500, [23500, 24300]),
    }),
    createProduct({
      id: SAMPLE_GTINS.chickenSausages,
      name: "Chicken sausages",
      category: "meat_fish",
      ratingAvg: 4.4,
      ratingCount: 27,
      ...createImages("pack", "Zarya", "#B0792A"),
      ...createComposition("Chicken, water, salt, [potassium sorbate|E202].", ["E202"]),
      ...createPrices(26250, 24900, [26000, 26500]),
    }),
    createProduct({
      id: SAMPLE_GTINS.oatMilk,
      name: "Oat milk, barista, 1 l",
      category: "drinks",
      ratingAvg: 4.4,
      ratingCount: 58,
      ...createImages("carton", "Ovesa", "#2F7F5B"),
      ...createComposition("Water, oats, rapeseed oil, salt."),
      ...createPrices(15990, 14900, [16500, 15480]),
    }),
    createProduct({
      id: SAMPLE_GTINS.longName,
      name: "Молоко питьевое ультрапастеризованное обогащённое витаминами и кальцием для детского питания с трёх лет 3,2% 950 мл пакет",
      brand: "Большое Лукошкино подворье",
      category: "baby",
      manufacturer: "Лукошкинский молочноконсервный комбинат",
      attribution: "Open Food Facts contributors, ODbL",
      ...createComposition(
        "Молоко нормализованное, стабилизатор [каррагинан|E407], [Е9999|E9999].",
        ["E407", "E9999"],
      ),
      ...createPrices(123450, 123450, [123450], 1),
    }),
    createProduct({
      id: SAMPLE_GTINS.bare,
      name: "Dish gel, lemon, 500 ml",
      brand: "Blik",
      category: "household",
    }),
    createProduct({
      id: SAMPLE_GTINS.kefir,
      name: "Kefir 1%, 900 ml",
      category: "dairy_eggs",
      ...createImages("bottle", "Zarya", "#B0792A"),
      ...createComposition("Skimmed milk, whole milk, kefir grains."),
      ...createPrices(10400, 9900, [10200, 10600]),
    }),
  ];
}
