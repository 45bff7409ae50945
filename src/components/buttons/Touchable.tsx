import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { opacities } from "@constants/theme";

export type TouchableProps = Omit<PressableProps, "style" | "aria-label"> & {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a required accessible name and pressed feedback. */
export function Touchable({ label, role = "button", style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && { opacity: opacities.pressed }]}
    />
  );
}
