import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import type { ListedReceipt } from "@api/queries/receiptOverlay";
import { Touchable } from "@components/buttons/Touchable";
import { Avatar } from "@components/media/Avatar";
import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { createThemedStyles } from "@contexts/ThemeContext";
import { useIsOnline } from "@hooks/useIsOnline";
import { useMoney } from "@hooks/useMoney";
import { useToday } from "@hooks/useToday";
import { formatRelativeDate, formatTime } from "@utils/dates";
import { getOperationLabel, getSignedTotal, getStoreLabel } from "@utils/receipts";
import { formatCount, joinDetails } from "@utils/text";

import { useDeleteReceipt } from "../hooks/useDeleteReceipt";
import { AmountRow } from "./AmountRow";

/** The label fills its button at this scale. */
const DELETE_LABEL_MAX_FONT_SCALE = 1.4;
const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

const avatarsByState = {
  parsed: { icon: "qrcode", tone: "neutral" },
  fetching: { icon: "timer-sand", tone: "neutral" },
  itemized: { icon: "receipt-text-outline", tone: "primary" },
  fetchFailed: { icon: "refresh", tone: "accent" },
} as const;

function describeReceipt(
  { purchasedAt, opType, state, itemCount }: ListedReceipt,
  today: string,
  isOnline: boolean,
): string {
  const day = formatRelativeDate(purchasedAt, today);
  if (state === "fetching")
    return joinDetails(day, isOnline ? "Fetching items" : "Waiting for items");
  if (state === "fetchFailed") return joinDetails(day, "Items didn't load");
  const itemLabel = itemCount === 0 ? "No items" : formatCount(itemCount, "item");
  return joinDetails(`${day}, ${formatTime(purchasedAt)}`, getOperationLabel(opType) ?? itemLabel);
}

/** A swipe reveals Delete, which screen readers get as a custom action. */
export function ReceiptRow({ receipt }: { receipt: ListedReceipt }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const deleteWithUndo = useDeleteReceipt();
  const [isSwiped, setIsSwiped] = useState(false);
  const today = useToday();
  const isOnline = useIsOnline();
  const title = getStoreLabel(receipt.storeName);
  const isPurchase = getOperationLabel(receipt.opType) === undefined;

  function openReceipt() {
    // A press on a swiped row only closes it.
    if (!isSwiped) navigation.navigate("ReceiptDetail", { receiptId: receipt.id });
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <Touchable
          label={`Delete receipt, ${title}`}
          onPress={() => void deleteWithUndo(receipt)}
          style={styles.deleteButton}
        >
          <Icon name="trash-can-outline" size={22} color="white" />
          <AppText
            variant="caption"
            weight="medium"
            color="white"
            maxFontSizeMultiplier={DELETE_LABEL_MAX_FONT_SCALE}
          >
            Delete
          </AppText>
        </Touchable>
      )}
    >
      {/* Opaque, since a pressed row is translucent and Delete lies beneath it. */}
      <View style={styles.row}>
        <AmountRow
          isTitleBold
          title={title}
          subtitle={describeReceipt(receipt, today, isOnline)}
          amount={formatMoney(getSignedTotal(receipt))}
          isPending={receipt.isPending}
          leading={
            isPurchase ? (
              <Avatar {...avatarsByState[receipt.state]} />
            ) : (
              <Avatar icon="arrow-u-left-top" tone="neutral" />
            )
          }
          onPress={openReceipt}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => void deleteWithUndo(receipt)}
        />
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.card },
  deleteButton: {
    alignItems: "center",
    justifyContent: "center",
    width: 64,
    backgroundColor: colors.alert,
  },
}));
