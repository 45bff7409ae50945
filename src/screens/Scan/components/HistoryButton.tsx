import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@components/buttons/IconButton";

export function HistoryButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon="history" label="History" onPress={() => navigation.navigate("History")} />
  );
}
