import { StyleSheet, View } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Icon } from "@components/media/Icon";
import { STAR_VALUES } from "@components/media/Stars";
import { formatCount } from "@utils/text";

type StarInputProps = {
  /** 1–5, or 0 before a choice. */
  value: number;
  onChange: (value: number) => void;
};

export function StarInput({ value, onChange }: StarInputProps) {
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          label={formatCount(starValue, "star")}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
        >
          <Icon
            name={starValue <= value ? "star" : "star-outline"}
            size={46}
            color={starValue <= value ? "star" : "muted"}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", justifyContent: "center" } });
