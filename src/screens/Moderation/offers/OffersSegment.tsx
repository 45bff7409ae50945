import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useAllOffers } from "@api/queries/offers";
import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { PagedCardList } from "@components/queries/PagedCardList";
import { spacing } from "@constants/theme";

import { ManagedOfferCard } from "./ManagedOfferCard";

export function OffersSegment() {
  const navigation = useNavigation();
  const query = useAllOffers();

  return (
    <>
      <PagedCardList
        query={query}
        items={query.data ?? []}
        loadingLabel="Loading offers"
        emptyState={
          <EmptyState
            icon="ticket-percent-outline"
            title="No offers yet"
            message="An offer that you add appears in every shopper’s Wallet."
          />
        }
        getKey={({ id }) => id}
        renderCard={(offer) => <ManagedOfferCard offer={offer} />}
      />
      <Button
        label="New offer"
        icon="plus"
        onPress={() => navigation.navigate("OfferEditor")}
        style={styles.addButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
