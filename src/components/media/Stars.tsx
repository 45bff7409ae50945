import { StyleSheet, View } from "react-native";

import type { IconName } from "./Icon";
import { InlineIcon } from "./InlineIcon";

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

type StarsProps = { rating: number; size?: number };

function getStarIcon(value: number, roundedRating: number): IconName {
  if (value <= roundedRating) return "star";
  return value - roundedRating === 0.5 ? "star-half-full" : "star-outline";
}

/** Shows `rating` (0–5), rounded to the nearest half star. */
export function Stars({ rating, size = 16 }: StarsProps) {
  const roundedRating = Math.round(rating * 2) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={`${Number(rating.toFixed(1))} out of 5 stars`}
      style={styles.row}
    >
      {STAR_VALUES.map((value) => (
        <InlineIcon
          key={value}
          name={getStarIcon(value, roundedRating)}
          size={size}
          color={value - roundedRating < 1 ? "star" : "muted"}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
