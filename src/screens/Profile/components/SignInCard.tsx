import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@components/feedback/EmptyState";
import { Card } from "@components/layout/Card";

export function SignInCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="account-outline"
        title="Get more from every shop"
        message="Sign in to review products, add prices, track your receipts and keep your loyalty cards."
        action={{
          label: "Sign in",
          variant: "primary",
          onPress: () => navigation.navigate("SignIn"),
        }}
      />
    </Card>
  );
}
