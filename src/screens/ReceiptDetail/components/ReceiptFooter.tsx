import { StyleSheet, View } from "react-native";

import type { Receipt } from "@api/queries/receiptOverlay";
import { CardGroup } from "@components/layout/CardGroup";
import { ListRow } from "@components/layout/ListRow";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useMoney } from "@hooks/useMoney";

import { ReceiptPhoto } from "./ReceiptPhoto";

type ReceiptFooterProps = { receipt: Receipt; onFetch: () => void; onAddItem: () => void };

export function ReceiptFooter({ receipt, onFetch, onAddItem }: ReceiptFooterProps) {
  const { formatMoney } = useMoney();
  const { items = [], unitemizedMinor = 0, discountMinor = 0, state, hasFetchedItems } = receipt;
  const hasItems = items.length > 0;
  // The server's differences predate any queued edit.
  const hasCurrentDifferences = hasItems && !receipt.isPending;

  return (
    <View style={[styles.footer, hasItems && styles.afterItems]}>
      {hasCurrentDifferences && unitemizedMinor > 0 && (
        <AppText variant="small" color="muted" align="center">
          The other {formatMoney(unitemizedMinor)} of the total counts as Uncategorised.
        </AppText>
      )}
      {hasCurrentDifferences && discountMinor > 0 && (
        <AppText variant="small" color="muted" align="center">
          The total is {formatMoney(discountMinor)} less than the items. That discount is shared
          among them.
        </AppText>
      )}
      <CardGroup>
        {hasItems && <ListRow icon="plus" title="Add an item" onPress={onAddItem} />}
        {hasItems && state === "itemized" && !hasFetchedItems && (
          <ListRow
            icon="cloud-download-outline"
            title="Fetch items"
            subtitle="Keeps the ones you entered"
            onPress={onFetch}
          />
        )}
        <ReceiptPhoto receipt={receipt} />
      </CardGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  afterItems: { paddingTop: spacing.md },
});
