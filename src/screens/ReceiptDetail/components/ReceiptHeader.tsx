import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ListedReceipt } from "@api/queries/receiptOverlay";
import { Touchable } from "@components/buttons/Touchable";
import { Badge, PendingBadge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { InlineIcon } from "@components/media/InlineIcon";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing } from "@constants/theme";
import { TotalAmount } from "@screens/Receipts/components/TotalAmount";
import { formatLongDate, formatTime } from "@utils/dates";
import { getOperationLabel, getSignedTotal, getStoreLabel, REFUND_OP_TYPE } from "@utils/receipts";
import { joinDetails } from "@utils/text";

import { StoreNameSheet } from "./StoreNameSheet";

type ReceiptHeaderProps = {
  receipt: ListedReceipt;
  onRenameStore: (storeName: string) => Promise<boolean>;
};

export function ReceiptHeader({ receipt, onRenameStore }: ReceiptHeaderProps) {
  const [isEditing, setIsEditing] = useState(false);
  const { storeName, purchasedAt, opType, isPending } = receipt;
  const operationLabel = getOperationLabel(opType);

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${getStoreLabel(storeName)}, edit store`}
        onPress={() => setIsEditing(true)}
        style={styles.store}
      >
        <AppText
          weight="semibold"
          color={storeName === null ? "muted" : "text"}
          align="center"
          style={styles.storeName}
        >
          {getStoreLabel(storeName)}
        </AppText>
        <InlineIcon name="pencil-outline" size={16} color="muted" />
      </Touchable>
      <TotalAmount amountMinor={getSignedTotal(receipt)} />
      <View style={styles.details}>
        <AppText variant="small" color="muted" align="center">
          {formatLongDate(purchasedAt)}, {formatTime(purchasedAt)}
        </AppText>
        {operationLabel !== undefined && (
          <Badge
            tone="neutral"
            label={joinDetails(operationLabel, opType !== REFUND_OP_TYPE && "Not counted")}
          />
        )}
        {isPending && <PendingBadge />}
      </View>
      {isEditing && (
        <StoreNameSheet
          storeName={storeName}
          onSave={onRenameStore}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingTop: spacing.xs },
  store: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
  storeName: { flexShrink: 1, paddingVertical: spacing.sm },
  // As tall as a badge, so that the card keeps its height while a change is pending.
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.sm,
    minHeight: 22,
  },
});
