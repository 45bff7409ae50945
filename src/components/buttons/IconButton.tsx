import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@components/media/Icon";
import { opacities, sizes, type ColorName } from "@constants/theme";

import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize,
  disabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: opacities.disabled },
});
