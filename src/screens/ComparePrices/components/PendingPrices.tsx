import { View } from "react-native";

import type { PriceWrite } from "@api/queries/prices";
import { Badge, PendingBadge } from "@components/feedback/Badge";
import { CardGroup } from "@components/layout/CardGroup";
import { useMoney } from "@hooks/useMoney";
import { useToday } from "@hooks/useToday";
import { formatRelativeDate } from "@utils/dates";
import { joinDetails } from "@utils/text";

import { PriceLine } from "./PriceLine";

const STATUS_BADGES = {
  pending: <PendingBadge />,
  failed: <Badge label="Not sent" tone="danger" icon="alert-circle" />,
  sent: <Badge label="Sent" icon="check" />,
};

/** The member's queued prices. They stay out of the ranking, since the server may flag them. */
export function PendingPrices({ writes }: { writes: PriceWrite[] }) {
  const { formatMoney } = useMoney();
  const today = useToday();
  return (
    <CardGroup>
      {writes.map(({ id, payload, status }) => (
        <View key={id} accessible>
          <PriceLine
            tone="warning"
            storeName={payload.storeName}
            amount={formatMoney(payload.amountMinor)}
            details={joinDetails(formatRelativeDate(payload.observedAt, today), "You")}
            badge={STATUS_BADGES[status]}
          />
        </View>
      ))}
    </CardGroup>
  );
}
