import { useState, type ReactNode, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from "react-native";

import { Icon, type IconName } from "@components/media/Icon";
import { useSheetKeyboard } from "@components/sheets/useSheetKeyboard";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing, typography } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Field, useFieldStyles, type FieldProps } from "./Field";

const MIN_LINE_COUNT = 5;
const MAX_MULTILINE_HEIGHT = 240;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, "style"> & {
    ref?: Ref<TextInput>;
    icon?: IconName;
    trailing?: ReactNode;
    /** Shows a `53 / 2000` counter. Longer text is kept, for validation to refuse. */
    characterLimit?: number;
    inputStyle?: StyleProp<TextStyle>;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  trailing,
  characterLimit,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { scheme, colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const sheetKeyboard = useSheetKeyboard();
  const [isFocused, setIsFocused] = useState(false);
  const lineHeight = typography.body.lineHeight * useWindowDimensions().fontScale;
  const multilineHeights = {
    minHeight: Math.min(MIN_LINE_COUNT * lineHeight, MAX_MULTILINE_HEIGHT),
    maxHeight: MAX_MULTILINE_HEIGHT,
  };
  const characterCount = Array.from(inputProps.value ?? "").length;

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          inputProps.multiline && styles.multilineBox,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} size={22} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            sheetKeyboard?.trackFocus(event);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            sheetKeyboard?.trackBlur(event);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline
              ? [styles.multilineInput, multilineHeights]
              : styles.singleLineInput,
            { color: colors.text },
            inputStyle,
          ]}
        />
        {trailing}
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            align="right"
            color={characterCount > characterLimit ? "danger" : "muted"}
          >
            {characterCount} / {characterLimit}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box draws the focus ring, so the input has no outline of its own.
  input: {
    paddingHorizontal: 0,
    fontSize: typography.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  singleLineInput: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingVertical: spacing.sm,
  },
  multilineInput: {
    paddingVertical: 0,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
  multilineBox: { flexDirection: "column", alignItems: "stretch", paddingVertical: spacing.md },
});
