import { StyleSheet, View } from "react-native";

import { useRefreshReceipts } from "@api/queries/receipts";
import { useSpending } from "@api/queries/spending";
import type { Schemas } from "@api/types";
import { Badge } from "@components/feedback/Badge";
import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { Card } from "@components/layout/Card";
import { Divider } from "@components/layout/Divider";
import { QueryView } from "@components/queries/QueryView";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useMoney } from "@hooks/useMoney";

import { CategoryShares } from "./CategoryShares";
import { ComparisonBadge } from "./ComparisonBadge";
import { MonthSwitcher } from "./MonthSwitcher";
import { TotalAmount } from "./TotalAmount";

type SpendingCardProps = { month: string; onChangeMonth: (month: string) => void };

export function SpendingCard({ month, onChangeMonth }: SpendingCardProps) {
  const { query, hasPendingChanges } = useSpending(month);
  // Retry reloads the list as well, which shows no error of its own beside this one.
  const refetch = useRefreshReceipts();
  return (
    <Card style={styles.card}>
      <MonthSwitcher month={month} onChange={onChangeMonth} />
      <QueryView query={{ ...query, refetch }} skeleton={<SpendingSkeleton />} isCompact>
        {(spending) => (
          <View style={styles.content}>
            <View style={styles.total}>
              <TotalAmount amountMinor={spending.totalMinor} />
              {hasPendingChanges ? (
                <Badge
                  icon="clock-outline"
                  tone="warning"
                  label="Pending changes not counted yet"
                />
              ) : (
                spending.comparison && <ComparisonBadge comparison={spending.comparison} />
              )}
            </View>
            {spending.categories.length > 0 && <CategoryShares key={month} spending={spending} />}
            {spending.refundMinor > 0 && <Refunds spending={spending} />}
          </View>
        )}
      </QueryView>
    </Card>
  );
}

function Refunds({ spending }: { spending: Schemas["Spending"] }) {
  const { formatMoney } = useMoney();
  return (
    <>
      <Divider />
      <View accessible style={styles.refunds}>
        <AppText variant="small" color="muted">
          Refunds {formatMoney(-spending.refundMinor)}
        </AppText>
        <AppText variant="small" weight="semibold">
          Net {formatMoney(spending.netMinor)}
        </AppText>
      </View>
    </>
  );
}

function SpendingSkeleton() {
  return (
    <Skeleton label="Loading spending">
      <View style={styles.total}>
        <SkeletonBlock width={190} height={36} radius={10} />
        <SkeletonBlock width={170} height={20} radius={10} />
      </View>
      {[110, 90, 130, 80].map((width) => (
        <View key={width} style={styles.content}>
          <SkeletonBlock width={width} />
          <SkeletonBlock height={8} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.md },
  content: { gap: spacing.sm },
  total: { alignItems: "center", gap: spacing.xs },
  refunds: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
});
