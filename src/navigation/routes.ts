import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Category } from "@constants/categories";

export type TabParamList = {
  Scan: undefined;
  Search: undefined;
  /** `month` is formatted as `yyyy-MM`. */
  Receipts: { month?: string } | undefined;
  Wallet: { segment?: "cards" | "coupons" } | undefined;
  Profile: undefined;
};

/** The fields of a receipt QR code. `purchasedAt` is the store's wall clock, without a time zone. */
export type ReceiptCode = {
  purchasedAt: string;
  totalMinor: number;
  fiscalDrive: string;
  docNumber: string;
  fiscalSign: string;
  opType: number;
};

export type ScannedCard = { number: string; format: "EAN13" | "CODE128" | "QR" };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Product: { gtin: string };
  History: undefined;
  AddProduct: { gtin: string };
  ReviewEditor: { gtin: string };
  MyReviews: undefined;
  ComparePrices: { gtin: string };
  AddPrice: { gtin: string; storeName?: string };
  Browser: { url: string };
  ReceiptConfirm: ReceiptCode;
  ReceiptDetail: { receiptId: string };
  ReceiptItemEditor: { receiptId: string; itemId?: string };
  CategoryItems: { month: string; category: Category };
  Card: { cardId: string };
  CardEditor: { cardId?: string; scannedCard?: ScannedCard } | undefined;
  CardScanner: undefined;
  Moderation: undefined;
  OfferEditor: { offerId?: string } | undefined;
  /** `reason` tells a guest why sign-in opened, where they did not ask for it. */
  SignIn: { reason?: string } | undefined;
  PendingChanges: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges into the library's interface.
    interface RootParamList extends RootStackParamList {}
  }
}
