import { ActivityIndicator, StyleSheet } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { spacing } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { TextField, type TextFieldProps } from "./TextField";

/** A placeholder cannot wrap, and at this scale it fills the field. */
const MAX_FONT_SCALE = 1.5;

type SearchFieldProps = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  /** Shows that the results on screen belong to earlier text. */
  isUpdating?: boolean;
};

export function SearchField({ isUpdating, ...props }: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      trailing={
        <>
          {isUpdating && <ActivityIndicator aria-label="Updating results" color={colors.muted} />}
          {props.value !== "" && (
            <IconButton
              icon="close-circle"
              iconSize={20}
              color="muted"
              label="Clear search"
              onPress={() => props.onChangeText("")}
              style={styles.clearButton}
            />
          )}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
