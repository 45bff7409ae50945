import type { WriteDefinition } from "@offline/defineWrite";

import * as account from "./writes/account";
import * as cards from "./writes/cards";
import * as flags from "./writes/flags";
import * as offers from "./writes/offers";
import * as prices from "./writes/prices";
import * as products from "./writes/products";
import * as receipts from "./writes/receipts";
import * as reviews from "./writes/reviews";

const modules: Record<string, WriteDefinition>[] = [
  account,
  cards,
  flags,
  offers,
  prices,
  products,
  receipts,
  reviews,
];

/** Every write definition by type, so that stored writes can be sent after a restart. */
export const writeDefinitions: ReadonlyMap<string, WriteDefinition> = new Map(
  modules.flatMap((module) => Object.values(module)).map((write) => [write.type, write]),
);
