import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useCards } from "@api/queries/cards";
import { IconButton } from "@components/buttons/IconButton";
import { SegmentedControl } from "@components/buttons/SegmentedControl";
import { useToast } from "@components/feedback/ToastProvider";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { spacing } from "@constants/theme";
import { useMemberAction } from "@hooks/useMemberAction";
import type { TabParamList } from "@navigation/routes";

import { CardsSegment } from "./components/CardsSegment";
import { CouponsSegment } from "./components/CouponsSegment";

const SEGMENTS = [
  { value: "cards", label: "Cards" },
  { value: "coupons", label: "Coupons" },
] as const;

/** Checks the server's limit first, so that nobody types a card that will be refused. */
function useAddCard() {
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const showToast = useToast();
  const { query, cards } = useCards();
  const maxCount = query.data?.maxCount ?? Infinity;

  return function addCard() {
    if (cards.length < maxCount) {
      runAsMember(() => navigation.navigate("CardEditor"));
    } else {
      const message = `Your wallet holds up to ${maxCount} cards. Delete one to add another.`;
      showToast({ message, kind: "error" });
    }
  };
}

export function WalletScreen({ navigation, route }: BottomTabScreenProps<TabParamList, "Wallet">) {
  const segment = route.params?.segment ?? "cards";
  const addCard = useAddCard();

  return (
    <ScreenFrame
      title="Wallet"
      action={segment === "cards" && <IconButton icon="plus" label="New card" onPress={addCard} />}
    >
      <View style={styles.segments}>
        <SegmentedControl
          label="Wallet sections"
          options={SEGMENTS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      {segment === "cards" ? <CardsSegment onAddCard={addCard} /> : <CouponsSegment />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
