import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { CardGroup } from "@components/layout/CardGroup";
import { screenStyles } from "@components/layout/ScreenFrame";
import { SectionHeading } from "@components/typography/SectionHeading";
import { spacing } from "@constants/theme";
import { useHistory } from "@hooks/useHistory";
import { HistoryRow } from "@screens/History/components/HistoryRow";

const MAX_RECENT_PRODUCTS = 6;

/** What Search shows before anything is typed or chosen. */
export function RecentProducts() {
  const navigation = useNavigation();
  const historyQuery = useHistory();
  const entries = historyQuery.data?.slice(0, MAX_RECENT_PRODUCTS) ?? [];
  if (historyQuery.isPending) return null;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenStyles.content}
    >
      {entries.length === 0 ? (
        <EmptyState
          icon="magnify"
          title="Find any product"
          message="Type a name, brand or barcode, or pick a category."
          action={{
            label: "Scan a barcode",
            icon: "barcode-scan",
            variant: "secondary",
            onPress: () => navigation.navigate("Tabs", { screen: "Scan" }),
          }}
        />
      ) : (
        <>
          <SectionHeading
            title="Recently viewed"
            action={
              <Button
                label="See all"
                variant="text"
                size="small"
                onPress={() => navigation.navigate("History")}
              />
            }
            style={styles.heading}
          />
          <CardGroup>
            {entries.map(({ gtin }) => (
              <HistoryRow key={gtin} gtin={gtin} />
            ))}
          </CardGroup>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: -spacing.sm, marginBottom: spacing.xs } });
