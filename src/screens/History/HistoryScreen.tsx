import { useState } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { useToast } from "@components/feedback/ToastProvider";
import { CardGroupItem } from "@components/layout/CardGroup";
import { ScreenFrame, screenStyles } from "@components/layout/ScreenFrame";
import { QueryView } from "@components/queries/QueryView";
import { ConfirmSheet } from "@components/sheets/ConfirmSheet";
import { SectionHeading } from "@components/typography/SectionHeading";
import { spacing } from "@constants/theme";
import { useHistory, useHistoryActions, type HistoryEntry } from "@hooks/useHistory";
import { useToday } from "@hooks/useToday";
import type { RootScreenProps } from "@navigation/routes";
import { formatRelativeDate } from "@utils/dates";

import { HistoryRow } from "./components/HistoryRow";

/** Each mounted row refreshes its product, so few rows are kept off screen. */
const WINDOW_SIZE = 3;

function groupEntriesByDay(entries: HistoryEntry[], today: string) {
  const entriesByDay = new Map<string, HistoryEntry[]>();
  for (const entry of entries) {
    const day = formatRelativeDate(entry.viewedAt, today);
    entriesByDay.set(day, [...(entriesByDay.get(day) ?? []), entry]);
  }
  return Array.from(entriesByDay, ([day, data]) => ({ key: day, data }));
}

export function HistoryScreen({ navigation }: RootScreenProps<"History">) {
  const historyQuery = useHistory();
  const { clearHistory } = useHistoryActions();
  const showToast = useToast();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const today = useToday();
  const entries = historyQuery.data ?? [];

  function handleClear() {
    clearHistory().then(
      () => showToast({ message: "History cleared" }),
      () => showToast({ kind: "error", message: "Couldn't clear the history. Try again." }),
    );
  }

  const emptyContent = (
    <QueryView
      query={historyQuery}
      skeleton={
        <Skeleton label="Loading history">
          <SkeletonRows count={5} leading="thumbnail" />
        </Skeleton>
      }
    >
      {() => (
        <EmptyState
          icon="history"
          title="Nothing here yet"
          message="Products you scan or open are kept here, on this phone."
          action={{
            label: "Scan a product",
            icon: "barcode-scan",
            onPress: () => navigation.popTo("Tabs", { screen: "Scan" }),
          }}
        />
      )}
    </QueryView>
  );

  return (
    <ScreenFrame
      title="History"
      action={
        entries.length > 0 && (
          <IconButton
            icon="trash-can-outline"
            label="Clear history"
            onPress={() => setIsConfirmingClear(true)}
          />
        )
      }
    >
      <SectionList
        sections={groupEntriesByDay(entries, today)}
        keyExtractor={(entry) => entry.gtin}
        renderSectionHeader={({ section }) => (
          <SectionHeading title={section.key} style={styles.heading} />
        )}
        renderItem={({ item, index, section }) => (
          <CardGroupItem index={index} count={section.data.length}>
            <HistoryRow gtin={item.gtin} />
          </CardGroupItem>
        )}
        renderSectionFooter={() => <View style={styles.sectionGap} />}
        ListEmptyComponent={emptyContent}
        stickySectionHeadersEnabled={false}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={screenStyles.content}
      />
      <ConfirmSheet
        isOpen={isConfirmingClear}
        isDestructive
        title="Clear history?"
        message="This removes the list of viewed products from this phone."
        confirmLabel="Clear"
        onConfirm={handleClear}
        onClose={() => setIsConfirmingClear(false)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.md },
  sectionGap: { height: spacing.md },
});
