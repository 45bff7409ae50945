import { FlatList, StyleSheet } from "react-native";

import { useCategoryItems, useSpending } from "@api/queries/spending";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { Card } from "@components/layout/Card";
import { CardGroupItem } from "@components/layout/CardGroup";
import { ScreenFrame, screenStyles } from "@components/layout/ScreenFrame";
import { loadNextPage, NextPageFooter } from "@components/queries/NextPageFooter";
import { QueryView } from "@components/queries/QueryView";
import { AppText } from "@components/typography/AppText";
import { categories, type Category } from "@constants/categories";
import { spacing } from "@constants/theme";
import { useMoney } from "@hooks/useMoney";
import { useSession } from "@hooks/useSession";
import { useToday } from "@hooks/useToday";
import type { RootScreenProps } from "@navigation/routes";
import { AmountRow } from "@screens/Receipts/components/AmountRow";
import { ReceiptsSignedOut } from "@screens/Receipts/components/ReceiptsSignedOut";
import { ShareBar } from "@screens/Receipts/components/ShareBar";
import { TotalAmount } from "@screens/Receipts/components/TotalAmount";
import { formatMonth, formatRelativeDate } from "@utils/dates";
import { formatShare, getStoreLabel } from "@utils/receipts";
import { joinDetails } from "@utils/text";

export function CategoryItemsScreen({ navigation, route }: RootScreenProps<"CategoryItems">) {
  const today = useToday();
  const { month, category } = route.params;
  const { label, icon } = categories[category];
  const { isSignedIn } = useSession();
  const { formatMoney } = useMoney();
  const query = useCategoryItems(month, category);
  const items = query.data ?? [];

  if (!isSignedIn) return <ReceiptsSignedOut title={label} />;

  return (
    <ScreenFrame title={label}>
      <FlatList
        data={items}
        keyExtractor={({ receiptId, itemId }) => `${receiptId}/${itemId}`}
        renderItem={({ item, index }) => (
          <CardGroupItem index={index} count={items.length}>
            <AmountRow
              title={item.name ?? "Not itemised"}
              subtitle={joinDetails(
                getStoreLabel(item.storeName),
                formatRelativeDate(item.purchasedAt, today),
              )}
              amount={formatMoney(item.amountMinor)}
              onPress={() => navigation.navigate("ReceiptDetail", { receiptId: item.receiptId })}
            />
          </CardGroupItem>
        )}
        ListHeaderComponent={<CategoryTotal month={month} category={category} />}
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={
              <Skeleton label="Loading items">
                <SkeletonRows count={6} leading="none" />
              </Skeleton>
            }
          >
            {() => (
              <EmptyState
                icon={icon}
                title="No items"
                message={`Nothing from ${formatMonth(month)} is in this category.`}
                action={{ label: "Back to receipts", onPress: navigation.goBack }}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        contentContainerStyle={screenStyles.content}
      />
    </ScreenFrame>
  );
}

function CategoryTotal({ month, category }: { month: string; category: Category }) {
  const spending = useSpending(month).query.data;
  const share = spending?.categories.find((candidate) => candidate.category === category);
  if (!share) return null;

  return (
    <Card style={styles.total}>
      <TotalAmount amountMinor={share.amountMinor} />
      <AppText variant="small" color="muted" align="center" style={styles.caption}>
        {formatShare(share.sharePercent)} of your spending in {formatMonth(month)}
      </AppText>
      <ShareBar percent={share.sharePercent} color={categories[category].color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { marginBottom: spacing.md },
  caption: { marginBottom: spacing.md },
});
