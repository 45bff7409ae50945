import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Field, useFieldStyles } from "@components/forms/Field";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

export const CODE_LENGTH = 6;
/** The six boxes share one line, so their digits cannot grow further. */
const MAX_FONT_SCALE = 1.5;

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Accepts typed digits, a spaced code, or a pasted sentence that contains the code. */
function extractCode(text: string): string {
  return WHOLE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}

type CodeFieldProps = { code: string; error?: string; onChange: (code: string) => void };

/** One box per digit, drawn under a single input so that autofill and paste work. */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const { scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label="Code" isLabelHidden error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                isFocused && index === code.length && fieldStyles.focusedBox,
                error !== undefined && fieldStyles.invalidBox,
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Code"
          value={code}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          keyboardAppearance={scheme}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: { flex: 1, justifyContent: "center", minHeight: 56, paddingHorizontal: 0 },
  // iOS sends no touches, and so offers no Paste, to a view whose opacity is 0.01 or less.
  input: { position: "absolute", inset: 0, color: "transparent", opacity: 0.02 },
});
