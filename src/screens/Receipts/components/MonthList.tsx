import { FlatList, StyleSheet, View } from "react-native";

import { useReceipts, useRefreshReceipts } from "@api/queries/receipts";
import { useSpending } from "@api/queries/spending";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { CardGroupItem } from "@components/layout/CardGroup";
import { screenStyles } from "@components/layout/ScreenFrame";
import { loadNextPage, NextPageFooter } from "@components/queries/NextPageFooter";
import { QueryView } from "@components/queries/QueryView";
import { SectionHeading } from "@components/typography/SectionHeading";
import { spacing } from "@constants/theme";
import { usePullToRefresh } from "@hooks/usePullToRefresh";
import { formatMonth } from "@utils/dates";
import { formatCount } from "@utils/text";

import { BlacklistNotices } from "./BlacklistNotices";
import { ReceiptRow } from "./ReceiptRow";
import { SpendingCard } from "./SpendingCard";

type MonthListProps = { month: string; onChangeMonth: (month: string) => void; onScan: () => void };

export function MonthList({ month, onChangeMonth, onScan }: MonthListProps) {
  const { query, receipts } = useReceipts(month);
  const spendingQuery = useSpending(month).query;
  const refreshProps = usePullToRefresh(useRefreshReceipts());
  const receiptCount = query.hasNextPage ? spendingQuery.data?.receiptCount : receipts.length;
  // The card already offers Retry when both requests fail.
  const hasSharedError = query.isError && spendingQuery.isError && !spendingQuery.data;

  const listState = (
    <QueryView
      query={query}
      isCompact
      skeleton={
        <Skeleton label="Loading receipts">
          <SkeletonRows count={3} />
        </Skeleton>
      }
    >
      {() =>
        receipts.length === 0 && (
          <EmptyState
            isCompact
            icon="receipt-text-outline"
            title={`No receipts in ${formatMonth(month)}`}
            message="Scan a receipt's QR code to add it."
            action={{ label: "Scan a receipt", icon: "qrcode-scan", onPress: onScan }}
          />
        )
      }
    </QueryView>
  );

  return (
    <FlatList
      {...refreshProps}
      data={receipts}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardGroupItem index={index} count={receipts.length}>
          <ReceiptRow receipt={item} />
        </CardGroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <BlacklistNotices />
          <SpendingCard month={month} onChangeMonth={onChangeMonth} />
          {receipts.length > 0 && (
            <SectionHeading title={formatCount(receiptCount ?? receipts.length, "receipt")} />
          )}
        </View>
      }
      ListFooterComponent={
        <>
          {!hasSharedError && listState}
          <NextPageFooter query={query} />
        </>
      }
      onEndReached={() => loadNextPage(query)}
      contentContainerStyle={screenStyles.content}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
