import { StyleSheet, View } from "react-native";

import { useStores } from "@api/queries/stores";
import { Chip } from "@components/buttons/Chip";
import { spacing } from "@constants/theme";
import { useRegion } from "@hooks/useRegion";
import { getStoreNameKey } from "@utils/storeNames";

const MAX_SUGGESTION_COUNT = 3;

type StoreSuggestionsProps = { typedName: string; onSelect: (storeName: string) => void };

/** Completes a store's name. Cards, coupons and prices are linked by that name alone. */
export function StoreSuggestions({ typedName, onSelect }: StoreSuggestionsProps) {
  const { regionId } = useRegion();
  const stores = useStores(regionId).data ?? [];
  const typedKey = getStoreNameKey(typedName);
  const matchingStores = stores.filter(({ name }) => getStoreNameKey(name).includes(typedKey));
  const isComplete = matchingStores.some(({ name }) => getStoreNameKey(name) === typedKey);
  if (typedKey === "" || isComplete || matchingStores.length === 0) return null;

  return (
    <View role="group" aria-label="Suggested stores" style={styles.row}>
      {matchingStores.slice(0, MAX_SUGGESTION_COUNT).map(({ id, name }) => (
        <Chip key={id} label={name} icon="store-outline" onPress={() => onSelect(name)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginTop: -spacing.sm },
});
