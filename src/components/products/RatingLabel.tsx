import { StyleSheet, View } from "react-native";

import { InlineIcon } from "@components/media/InlineIcon";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";

type RatingLabelProps = { rating: number; count?: number };

export function RatingLabel({ rating, count }: RatingLabelProps) {
  return (
    <View style={styles.row}>
      <InlineIcon name="star" size={16} color="star" />
      <AppText variant="small">
        {rating.toFixed(1)}
        {count !== undefined && ` (${count.toLocaleString("en-US")})`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
