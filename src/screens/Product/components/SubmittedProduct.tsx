import { StackActions, useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import type { Schemas } from "@api/types";
import { Button } from "@components/buttons/Button";
import { Notice } from "@components/feedback/Notice";
import { BlacklistBanner } from "@components/products/BlacklistBanner";

import { BarcodeLabel } from "./BarcodeLabel";
import { ProductHeader } from "./ProductHeader";

const notices = {
  queued: {
    tone: "warning",
    icon: "cloud-upload-outline",
    title: "Waiting to be sent",
    message: "It's saved on this phone, and goes to a moderator once it can be sent.",
  },
  failed: {
    tone: "danger",
    icon: "alert-circle-outline",
    title: "Couldn't be sent",
    message: "It's saved on this phone. Retry or discard it in Pending changes.",
  },
  pending: {
    tone: "warning",
    icon: "clock-outline",
    title: "Awaiting review",
    message: "Other shoppers will see this product once a moderator approves it.",
  },
  hidden: {
    tone: "accent",
    icon: "eye-off-outline",
    title: "Hidden by a moderator",
    message: "Other shoppers can't see this product.",
  },
} satisfies Record<string, ComponentProps<typeof Notice>>;

type SubmittedProductProps = {
  gtin: string;
  status: keyof typeof notices;
  header: ComponentProps<typeof ProductHeader>;
  blacklist: Schemas["BlacklistEntry"][];
};

/** A product that a member added and that is not public. */
export function SubmittedProduct({ gtin, status, header, blacklist }: SubmittedProductProps) {
  const navigation = useNavigation();
  const isInQueue = status === "queued" || status === "failed";
  return (
    <>
      <BlacklistBanner entries={blacklist} />
      <ProductHeader {...header} />
      <Notice
        {...notices[status]}
        onPress={isInQueue ? () => navigation.navigate("PendingChanges") : undefined}
      />
      <BarcodeLabel gtin={gtin} />
      <Button
        label="Scan another product"
        variant="secondary"
        icon="barcode-scan"
        onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Scan" }))}
      />
    </>
  );
}
