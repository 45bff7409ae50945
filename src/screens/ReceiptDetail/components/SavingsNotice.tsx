import { useNavigation } from "@react-navigation/native";
import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@api/types";
import { Notice } from "@components/feedback/Notice";
import { Divider } from "@components/layout/Divider";
import { ListRow } from "@components/layout/ListRow";
import { Sheet } from "@components/sheets/Sheet";
import { AppText } from "@components/typography/AppText";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useMoney } from "@hooks/useMoney";
import { formatCount } from "@utils/text";

type SavingsNoticeProps = { savings: Schemas["ReceiptSavings"]; itemCount: number };

export function SavingsNotice({ savings, itemCount }: SavingsNoticeProps) {
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { storeName, items, paidMinor, storeMinor, savedMinor } = savings;
  const coverage = `${items.length} of ${formatCount(itemCount, "item")}`;

  function openPrices(gtin: string) {
    setIsSheetOpen(false);
    navigation.navigate("ComparePrices", { gtin });
  }

  return (
    <>
      <Notice
        icon={savedMinor > 0 ? "piggy-bank-outline" : "check-circle-outline"}
        tone={savedMinor > 0 ? "warning" : "primary"}
        title={
          savedMinor > 0
            ? `You could have saved ${formatMoney(savedMinor)}.`
            : "No other store was cheaper."
        }
        message={`${coverage} would cost ${formatMoney(storeMinor)} at ${storeName}.`}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={`The same items at ${storeName}`}
        message="At the latest prices of this store. Only items that are linked to a product are compared."
        onClose={() => setIsSheetOpen(false)}
      >
        <View>
          {items.map((item) => (
            <Fragment key={item.id}>
              <ComparisonRow
                title={item.name}
                {...item}
                onPress={() => openPrices(item.productId)}
              />
              <Divider />
            </Fragment>
          ))}
          <ComparisonRow title="Together" paidMinor={paidMinor} storeMinor={storeMinor} />
        </View>
      </Sheet>
    </>
  );
}

type ComparisonRowProps = {
  title: string;
  paidMinor: number;
  storeMinor: number;
  onPress?: () => void;
};

function ComparisonRow({ title, paidMinor, storeMinor, onPress }: ComparisonRowProps) {
  const { formatMoney } = useMoney();
  const { isLargeText } = useLayoutSize();
  const differenceMinor = storeMinor - paidMinor;
  const difference = `${differenceMinor > 0 ? "+" : ""}${formatMoney(differenceMinor)}`;
  return (
    <ListRow
      title={title}
      subtitle={`${formatMoney(storeMinor)}, you paid ${formatMoney(paidMinor)}`}
      isTitleBold={!onPress}
      hasChevron={false}
      value={isLargeText ? `Difference ${difference}` : undefined}
      trailing={
        !isLargeText && (
          <AppText
            variant="small"
            weight="semibold"
            color={differenceMinor < 0 ? "primary" : "muted"}
          >
            {difference}
          </AppText>
        )
      }
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
