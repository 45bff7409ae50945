import { CardView } from "@components/cards/CardView";
import type { RootScreenProps } from "@navigation/routes";

import { CardForm } from "./components/CardForm";

export function CardEditorScreen({ navigation, route }: RootScreenProps<"CardEditor">) {
  const { cardId, scannedCard } = route.params ?? {};
  const formProps = {
    scannedCard,
    // Returns to the card's screen, or takes the editor's position in the stack for a new card.
    onSaved: (savedCardId: string) => navigation.popTo("Card", { cardId: savedCardId }),
    onDeleted: () => navigation.popTo("Tabs", { screen: "Wallet", params: { segment: "cards" } }),
  };

  if (cardId === undefined) return <CardForm {...formProps} />;
  return <CardView cardId={cardId}>{(card) => <CardForm {...formProps} card={card} />}</CardView>;
}
