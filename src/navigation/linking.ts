import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native";

import { normalizeGtin } from "@utils/gtin";

import type { RootStackParamList } from "./routes";

const parseProductParams = { gtin: (gtin: string) => normalizeGtin(gtin) ?? gtin };

/** Drops the query string, which would become screen params that nothing has validated. */
const parseLinkPath: typeof getStateFromPath = (path, config) =>
  getStateFromPath(path.replace(/\?.*/, ""), config);

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ["tillfinch://"],
  config: {
    // A link that starts the app still has the tabs to go back to.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Scan: "scan",
          Search: "search",
          Receipts: "receipts",
          Wallet: "wallet",
          Profile: "profile",
        },
      },
      Product: { path: "product/:gtin(\\d+)", parse: parseProductParams },
      ComparePrices: { path: "product/:gtin(\\d+)/prices", parse: parseProductParams },
      ReceiptDetail: "receipt/:receiptId",
      History: "history",
      MyReviews: "reviews",
      Moderation: "moderation",
      PendingChanges: "pending-changes",
      SignIn: "sign-in",
    },
  },
  getStateFromPath: parseLinkPath,
};

/** Returns the action that opens `path`, or undefined if no screen has that path. */
export function findLinkAction(path: string) {
  const state = parseLinkPath(path, linking.config);
  return state && getActionFromState(state, linking.config);
}
