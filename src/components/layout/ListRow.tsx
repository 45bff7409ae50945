import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable, type TouchableProps } from "@components/buttons/Touchable";
import { Icon, type IconName } from "@components/media/Icon";
import { InlineIcon } from "@components/media/InlineIcon";
import { AppText } from "@components/typography/AppText";
import { NameText } from "@components/typography/NameText";
import { spacing } from "@constants/theme";

import { cardGroupStyles } from "./CardGroup";

/** The width of the gutters and of a leading avatar. */
const TITLE_INSET = 84;

type ListRowProps = Omit<TouchableProps, "label" | "children"> & {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row, such as the current setting. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isTitleBold?: boolean;
  isDestructive?: boolean;
  /** Defaults to true for a pressable row that is not destructive. */
  hasChevron?: boolean;
  "aria-label"?: string;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isTitleBold,
  isDestructive,
  hasChevron,
  "aria-label": label,
  style,
  ...touchableProps
}: ListRowProps) {
  const isPressable = Boolean(touchableProps.onPress);
  const content = (
    <>
      {icon && <InlineIcon name={icon} size={22} color={isDestructive ? "danger" : "muted"} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <NameText
            horizontalInset={TITLE_INSET}
            color={isDestructive ? "danger" : "text"}
            weight={isTitleBold ? "semibold" : "regular"}
          >
            {title}
          </NameText>
          {subtitle !== undefined && (
            <AppText variant="small" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="small" color="muted" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {(hasChevron ?? (isPressable && !isDestructive)) && (
        <Icon name="chevron-right" size={20} color="muted" />
      )}
    </>
  );

  if (!isPressable) return <View style={[styles.row, style]}>{content}</View>;

  return (
    <Touchable
      {...touchableProps}
      label={label ?? [title, subtitle, value].filter(Boolean).join(", ")}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...cardGroupStyles.row, minHeight: 52 },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1, maxWidth: "100%" },
  value: { flexShrink: 1, maxWidth: "100%" },
});
