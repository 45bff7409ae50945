import { useNavigation } from "@react-navigation/native";

import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useMemberAction } from "@hooks/useMemberAction";

type ProductActionsProps = { gtin: string; hasOwnReview: boolean };

export function ProductActions({ gtin, hasOwnReview }: ProductActionsProps) {
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const { isNarrow } = useLayoutSize();

  return (
    <ButtonRow>
      <Button
        label="Add price"
        variant="secondary"
        icon={isNarrow ? undefined : "tag-plus-outline"}
        onPress={() => runAsMember(() => navigation.navigate("AddPrice", { gtin }))}
      />
      <Button
        label={hasOwnReview ? "Edit review" : "Rate & review"}
        icon={isNarrow ? undefined : "star-outline"}
        onPress={() => runAsMember(() => navigation.navigate("ReviewEditor", { gtin }))}
      />
    </ButtonRow>
  );
}
