import { StyleSheet, View } from "react-native";

import type { Schemas } from "@api/types";
import { ProgressBar } from "@components/charts/ProgressBar";
import { Card } from "@components/layout/Card";
import { Avatar } from "@components/media/Avatar";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";

import { describeExpertProgress } from "../describeExpertProgress";

export function ExpertProgress({ profile }: { profile: Schemas["Profile"] }) {
  const { isExpert, reviewCount, thanksReceived, expertReviewCount, expertThanksCount } = profile;
  const { isLargeText } = useLayoutSize();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {!isLargeText && (
          <Avatar
            icon={isExpert ? "check-decagram" : "check-decagram-outline"}
            tone={isExpert ? "primary" : "warning"}
          />
        )}
        <View style={styles.fill}>
          <AppText weight="semibold">{describeExpertProgress(profile)}</AppText>
          <AppText variant="small" color="muted">
            {isExpert
              ? "Your reviews carry the Expert badge"
              : `Experts have ${expertReviewCount} reviews and ${expertThanksCount} thanks`}
          </AppText>
        </View>
      </View>
      <View style={[styles.meters, !isLargeText && styles.sideBySide]}>
        <Meter label="Reviews" count={reviewCount} target={expertReviewCount} />
        <Meter label="Thanks" count={thanksReceived} target={expertThanksCount} />
      </View>
    </Card>
  );
}

function Meter({ label, count, target }: { label: string; count: number; target: number }) {
  const { isLargeText } = useLayoutSize();
  return (
    <View style={[styles.meter, !isLargeText && styles.fill]}>
      <View style={styles.meterTexts}>
        <AppText variant="small" color="muted">
          {label}
        </AppText>
        <AppText variant="small" weight="bold">
          {count > target ? count.toLocaleString("en-US") : `${count} / ${target}`}
        </AppText>
      </View>
      <ProgressBar label={`${label} towards Expert`} value={count} max={target} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  meters: { gap: spacing.lg },
  sideBySide: { flexDirection: "row" },
  meter: { gap: spacing.xs },
  meterTexts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
