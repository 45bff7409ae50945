import { StyleSheet, View } from "react-native";

import { AppText } from "@components/typography/AppText";
import { radii, tones, type Tone } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Icon, type IconName } from "./Icon";

type AvatarProps = { tone?: Tone; size?: number } & (
  { name: string; icon?: never } | { icon: IconName; name?: never }
);

/** A decorative tinted circle holding `icon` or the first character of `name`. */
export function Avatar({ name, icon, tone = "primary", size = 40 }: AvatarProps) {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[tint] }]}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={foreground} />
      ) : (
        <AppText
          weight="bold"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size / 2 }}
        >
          {Array.from(name.trim())[0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
