import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Review } from "@api/queries/reviewOverlay";
import { Button } from "@components/buttons/Button";
import { Stars } from "@components/media/Stars";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useToday } from "@hooks/useToday";
import { formatRelativeDate } from "@utils/dates";
import { joinDetails } from "@utils/text";

const COLLAPSED_LINE_COUNT = 6;
const COLLAPSED_LENGTH = 320;

/** The line under a review's title: its stars, "Purchased" and its date. */
export function ReviewDetails({ review }: { review: Review }) {
  const today = useToday();
  return (
    <View style={styles.details}>
      <Stars rating={review.stars} size={15} />
      <AppText variant="caption" color="muted" style={styles.detailsText}>
        {joinDetails(review.purchased && "Purchased", formatRelativeDate(review.createdAt, today))}
      </AppText>
    </View>
  );
}

/** A review's text. A long one is collapsed behind "Read more". */
export function ReviewText({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === "") return null;
  const isLong = text.length > COLLAPSED_LENGTH || text.split("\n").length > COLLAPSED_LINE_COUNT;
  const lineCount = isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined;

  return (
    <View>
      <AppText variant="small" numberOfLines={lineCount}>
        {text}
      </AppText>
      {isLong && (
        <Button
          label={isExpanded ? "Show less" : "Read more"}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  detailsText: { flexShrink: 1 },
  toggle: { alignSelf: "flex-start", marginBottom: -spacing.sm },
});
