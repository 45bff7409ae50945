import { StyleSheet, View } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Field } from "@components/forms/Field";
import { Icon } from "@components/media/Icon";
import { CARD_COLORS } from "@constants/cards";
import { radii, sizes, spacing } from "@constants/theme";

type ColorFieldProps = { value: string; onChange: (color: string) => void };

export function ColorField({ value, onChange }: ColorFieldProps) {
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {CARD_COLORS.map((color) => (
          <Touchable
            key={color.hex}
            role="radio"
            label={color.name}
            aria-checked={color.hex === value}
            onPress={() => onChange(color.hex)}
            style={[styles.swatch, { backgroundColor: color.hex }]}
          >
            {color.hex === value && <Icon name="check-bold" size={22} color="white" />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // Five to a row at every phone width.
  swatch: {
    flexGrow: 1,
    flexBasis: "17%",
    alignItems: "center",
    justifyContent: "center",
    height: sizes.touchTarget,
    borderRadius: radii.control,
  },
});
