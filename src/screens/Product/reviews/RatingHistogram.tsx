import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@components/charts/ProgressBar";
import { Card } from "@components/layout/Card";
import { STAR_VALUES, Stars } from "@components/media/Stars";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { formatCount } from "@utils/text";

const STARS_DESCENDING = [...STAR_VALUES].reverse();

type RatingHistogramProps = {
  ratingAvg: number;
  ratingCount: number;
  /** The number of reviews with 1 to 5 stars. */
  starCounts: number[];
};

export function RatingHistogram({ ratingAvg, ratingCount, starCounts }: RatingHistogramProps) {
  return (
    <Card role="group" aria-label="Rating summary" style={styles.card}>
      <View style={styles.average}>
        <AppText variant="display">{ratingAvg.toFixed(1)}</AppText>
        <Stars rating={ratingAvg} />
        <AppText variant="caption" color="muted">
          {formatCount(ratingCount, "review")}
        </AppText>
      </View>
      <View style={styles.bars}>
        {STARS_DESCENDING.map((stars) => {
          const reviewCount = starCounts[stars - 1] ?? 0;
          return (
            <View key={stars} style={styles.row}>
              <AppText aria-hidden variant="caption" color="muted" style={styles.digit}>
                {stars}
              </AppText>
              <View style={styles.bar}>
                <ProgressBar
                  label={`${formatCount(stars, "star")}: ${formatCount(reviewCount, "review")}`}
                  value={reviewCount}
                  max={ratingCount}
                  color="star"
                  height={6}
                />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  average: { alignItems: "center", gap: 2 },
  bars: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  digit: { fontVariant: ["tabular-nums"] },
  bar: { flex: 1 },
});
