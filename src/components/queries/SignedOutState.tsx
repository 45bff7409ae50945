import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@components/feedback/EmptyState";
import type { IconName } from "@components/media/Icon";

type SignedOutStateProps = { icon: IconName; title: string; message: string; isCompact?: boolean };

export function SignedOutState(props: SignedOutStateProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: "Sign in", onPress: () => navigation.navigate("SignIn") }}
    />
  );
}
