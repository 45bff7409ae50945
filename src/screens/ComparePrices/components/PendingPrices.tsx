import { StyleSheet, View } from "react-native";

import type { PriceWrite } from "@api/queries/prices";
import { Badge, PendingBadge } from "@components/feedback/Badge";
import { CardGroup } from "@components/layout/CardGroup";
import { spacing } from "@constants/theme";
import { useMoney } from "@hooks/useMoney";
import { formatRelativeDate } from "@utils/dates";
import { joinDetails } from "@utils/text";

import { PRICE_TEXT_INSET, PriceLine } from "./PriceLine";

/** The member's queued prices. They stay out of the ranking, since the server may flag them. */
export function PendingPrices({ writes }: { writes: PriceWrite[] }) {
  const { formatMoney } = useMoney();
  return (
    <CardGroup>
      {writes.map(({ id, payload, status }) => (
        <View key={id} accessible>
          <PriceLine
            tone="warning"
            storeName={payload.storeName}
            amount={formatMoney(payload.amountMinor)}
            details={joinDetails(formatRelativeDate(payload.observedAt), "You")}
          />
          <View style={styles.status}>
            {status === "pending" && <PendingBadge />}
            {status === "failed" && <Badge label="Not sent" tone="danger" icon="alert-circle" />}
            {status === "sent" && <Badge label="Sent" icon="check" />}
          </View>
        </View>
      ))}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  status: { paddingLeft: PRICE_TEXT_INSET, paddingRight: spacing.lg, paddingBottom: spacing.md },
});
