import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useBlacklistNotices } from "@api/queries/receipts";
import { dismissBlacklistNotice } from "@api/writes/receipts";
import { IconButton } from "@components/buttons/IconButton";
import { Touchable } from "@components/buttons/Touchable";
import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { radii, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useWriteQueue } from "@hooks/useWriteQueue";
import { formatShortDate } from "@utils/dates";
import { attachUnits } from "@utils/text";

const TITLE = "You bought a blacklisted product";
/** Each dismissal brings up the next notice. */
const MAX_VISIBLE_COUNT = 1;

export function BlacklistNotices() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { enqueue } = useWriteQueue();
  const { isLargeText, isNarrow } = useLayoutSize();
  const notices = useBlacklistNotices().slice(0, MAX_VISIBLE_COUNT);

  return notices.map(({ productId, itemName, receiptId, purchasedAt }) => {
    const message = `${itemName}, on ${formatShortDate(purchasedAt)}`;
    return (
      <View key={productId} style={styles.notice}>
        <Touchable
          label={`${TITLE}, ${message}`}
          onPress={() => navigation.navigate("ReceiptDetail", { receiptId })}
          style={styles.content}
        >
          {!isLargeText && !isNarrow && <Icon name="alert-octagon" color="danger" />}
          <View style={styles.texts}>
            <AppText variant="small" weight="semibold">
              {TITLE}
            </AppText>
            <AppText variant="small" numberOfLines={3}>
              {attachUnits(message)}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          iconSize={20}
          color="danger"
          label={`Dismiss notice, ${itemName}`}
          onPress={() => void enqueue(dismissBlacklistNotice, { gtin: productId, itemName })}
        />
      </View>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.card,
    backgroundColor: colors.dangerTint,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
