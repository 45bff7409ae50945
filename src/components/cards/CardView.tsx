import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { LoyaltyCard } from "@api/queries/cardOverlay";
import { useCards } from "@api/queries/cards";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { QueryView } from "@components/queries/QueryView";
import { SignedOutState } from "@components/queries/SignedOutState";
import { radii } from "@constants/theme";
import { useSession } from "@hooks/useSession";

type CardViewProps = { cardId: string; children: (card: LoyaltyCard) => ReactNode };

/** Renders `children` with the card, or else a whole screen that says why there is none. */
export function CardView({ cardId, children }: CardViewProps) {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { query, cards } = useCards();
  const card = cards.find(({ id }) => id === cardId);
  if (card) return children(card);

  const skeleton = (
    <Skeleton label="Loading card">
      <SkeletonBlock height={280} radius={radii.sheet} />
    </Skeleton>
  );

  return (
    <ScreenFrame title="Card" isScrollable>
      {isSignedIn ? (
        <QueryView query={query} skeleton={skeleton}>
          {() => (
            <EmptyState
              icon="credit-card-off-outline"
              title="Card deleted"
              message="This card is no longer in your wallet."
              action={{ label: "Go back", onPress: navigation.goBack }}
            />
          )}
        </QueryView>
      ) : (
        <SignedOutState
          icon="credit-card-outline"
          title="You're signed out"
          message="Sign in to show this card."
        />
      )}
    </ScreenFrame>
  );
}
