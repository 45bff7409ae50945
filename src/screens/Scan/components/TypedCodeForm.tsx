import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "@components/buttons/Button";
import { TextField } from "@components/forms/TextField";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { parseScanPayload, type ScanResult } from "@utils/parseScanPayload";

type TypedCodeFormProps = {
  shouldAutoFocus?: boolean;
  /** Receives rejected codes too. Their text stays in the field, with the reason below it. */
  onResult: (result: ScanResult) => void;
};

export function TypedCodeForm({ shouldAutoFocus, onResult }: TypedCodeFormProps) {
  const isInline = !useLayoutSize().isLargeText;
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  function changeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  function submitCode() {
    const result = parseScanPayload(text, "manual");
    if (result.kind !== "rejected") {
      Keyboard.dismiss();
      changeText("");
    } else if (result.reason === "invalidCheckDigit") {
      setError("A digit looks wrong. Try again.");
    } else {
      setError("A barcode has 8, 12, 13 or 14 digits.");
    }
    onResult(result);
  }

  return (
    <View style={[styles.form, isInline && styles.inlineForm]}>
      <TextField
        label="Barcode number"
        isLabelHidden
        placeholder="Barcode number"
        icon="barcode"
        inputMode="numeric"
        returnKeyType="search"
        submitBehavior="submit"
        autoComplete="off"
        autoFocus={shouldAutoFocus}
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        style={isInline && styles.inlineField}
      />
      <Button label="Find" variant="secondary" onPress={submitCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  inlineForm: { flexDirection: "row", alignItems: "flex-start" },
  inlineField: { flex: 1 },
});
