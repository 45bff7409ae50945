import { StyleSheet, View } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Icon, type IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { radii, sizes, spacing, tones, type Tone } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { useLayoutSize } from "@hooks/useLayoutSize";

type NoticeProps = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the notice a button with a chevron. */
  onPress?: () => void;
};

/** A tinted card with a bold line and an explanation. */
export function Notice({ title, message, tone = "primary", icon, onPress }: NoticeProps) {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutSize();
  const { foreground, tint } = tones[tone];
  const style = [styles.notice, { backgroundColor: colors[tint] }];
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color={foreground} />}
      <View style={styles.texts}>
        <AppText
          variant={icon ? "small" : "body"}
          weight="semibold"
          color={icon ? "text" : foreground}
        >
          {title}
        </AppText>
        {message !== undefined && <AppText variant="small">{message}</AppText>}
      </View>
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role={tone === "danger" ? "alert" : undefined} style={style}>
        {content}
      </View>
    );
  }

  return (
    <Touchable
      label={message ? `${title}, ${message}` : title}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
