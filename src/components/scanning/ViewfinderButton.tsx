import { StyleSheet, View } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Icon, type IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { fixedColors, radii, spacing } from "@constants/theme";

const CIRCLE_SIZE = 56;
/** Three labels share the width of the smallest phone. */
const MAX_FONT_SCALE = 1.4;

type ViewfinderButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the button a switch. */
  isOn?: boolean;
};

export function ViewfinderButton({ icon, label, onPress, isOn }: ViewfinderButtonProps) {
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, isOn && styles.litCircle]}>
        <Icon name={icon} color={isOn ? "black" : "white"} />
      </View>
      <AppText
        variant="caption"
        weight="medium"
        color="white"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 92, alignItems: "center", gap: spacing.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: "rgba(255, 255, 255, 0.2)",
  },
  litCircle: { backgroundColor: fixedColors.white },
});
