import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { spacing } from "@constants/theme";

import { AppText } from "./AppText";
import { NameText } from "./NameText";

type SectionHeadingProps = {
  title: string;
  detail?: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeading({ title, detail, action, style }: SectionHeadingProps) {
  return (
    <View style={[styles.row, style]}>
      <NameText variant="heading" role="heading" style={styles.title}>
        {title}
      </NameText>
      {detail !== undefined && (
        <AppText variant="small" color="muted" weight="medium">
          {detail}
        </AppText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1, maxWidth: "100%" },
});
