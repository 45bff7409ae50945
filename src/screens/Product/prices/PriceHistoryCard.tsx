import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@components/buttons/Button";
import { Badge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { Sheet } from "@components/sheets/Sheet";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useMoney } from "@hooks/useMoney";
import { formatDateWithoutYear, formatDayAndMonth } from "@utils/dates";
import { joinDetails } from "@utils/text";

import type { PricePoint } from "./chartGeometry";
import { PriceChart } from "./PriceChart";

type PriceHistoryCardProps = {
  averageMinor: number;
  history: PricePoint[];
  regionName: string | undefined;
};

export function PriceHistoryCard({ averageMinor, history, regionName }: PriceHistoryCardProps) {
  const { formatMoney } = useMoney();
  const { isLargeText } = useLayoutSize();
  const [isListOpen, setIsListOpen] = useState(false);
  const [firstPoint, ...laterPoints] = history;
  const lastPoint = laterPoints.at(-1);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.average}>
          <AppText variant="caption" color="muted">
            {joinDetails("90-day average", regionName)}
          </AppText>
          <AppText variant="title">{formatMoney(averageMinor)}</AppText>
        </View>
        {firstPoint && lastPoint && <TrendBadge firstPoint={firstPoint} lastPoint={lastPoint} />}
      </View>
      {firstPoint && !lastPoint && (
        <AppText variant="small" color="muted">
          Seen only on {formatDayAndMonth(firstPoint.date)}. A chart appears once there are prices
          from another day.
        </AppText>
      )}
      {firstPoint && lastPoint && (
        <>
          <PriceChart history={history} firstPoint={firstPoint} lastPoint={lastPoint} />
          <Button
            label="Show as a list"
            variant="text"
            size="small"
            onPress={() => setIsListOpen(true)}
            style={styles.listButton}
          />
        </>
      )}
      <Sheet isOpen={isListOpen} title="Average price by day" onClose={() => setIsListOpen(false)}>
        {[...history].reverse().map(({ date, amountMinor }) => (
          <View key={date} accessible style={!isLargeText && styles.row}>
            <AppText color="muted">{formatDayAndMonth(date)}</AppText>
            <AppText weight="semibold">{formatMoney(amountMinor)}</AppText>
          </View>
        ))}
      </Sheet>
    </Card>
  );
}

function TrendBadge({ firstPoint, lastPoint }: { firstPoint: PricePoint; lastPoint: PricePoint }) {
  const changeMinor = lastPoint.amountMinor - firstPoint.amountMinor;
  const percentage = Math.round((Math.abs(changeMinor) * 100) / firstPoint.amountMinor);
  const period = `since ${formatDateWithoutYear(firstPoint.date)}`;

  if (percentage === 0)
    return <Badge tone="neutral" icon="trending-neutral" label={`Same ${period}`} />;
  return changeMinor > 0 ? (
    <Badge tone="accent" icon="trending-up" label={`Up ${percentage}% ${period}`} />
  ) : (
    <Badge tone="primary" icon="trending-down" label={`Down ${percentage}% ${period}`} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  average: { flexShrink: 1 },
  listButton: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
