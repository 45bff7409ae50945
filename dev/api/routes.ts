import type { AllRoutes } from "./core/handlers";
import { accountRoutes } from "./account";
import { cardRoutes } from "./cards";
import { moderationRoutes } from "./moderation";
import { offerRoutes } from "./offers";
import { priceRoutes } from "./prices";
import { productRoutes } from "./products";
import { receiptRoutes } from "./receipts";
import { reviewRoutes } from "./reviews";

/** A route of the generated schema that no resource implements is a type error here. */
export const routes: AllRoutes = {
  ...accountRoutes,
  ...cardRoutes,
  ...moderationRoutes,
  ...offerRoutes,
  ...priceRoutes,
  ...productRoutes,
  ...receiptRoutes,
  ...reviewRoutes,
  "GET /health": () => ({ status: "ok" }),
};
