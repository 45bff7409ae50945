import { CardView } from "@components/cards/CardView";
import type { RootScreenProps } from "@navigation/routes";

import { CardDisplay } from "./components/CardDisplay";

export function CardScreen({ navigation, route }: RootScreenProps<"Card">) {
  const { cardId } = route.params;
  return (
    <CardView cardId={cardId}>
      {(card) => (
        <CardDisplay
          card={card}
          onEdit={() => navigation.navigate("CardEditor", { cardId })}
          onDeleted={navigation.goBack}
        />
      )}
    </CardView>
  );
}
