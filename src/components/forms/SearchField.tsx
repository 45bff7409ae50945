import { StyleSheet } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { spacing } from "@constants/theme";

import { TextField, type TextFieldProps } from "./TextField";

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="muted"
            label="Clear search"
            onPress={() => props.onChangeText("")}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
