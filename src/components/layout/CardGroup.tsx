import { Children, isValidElement, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";

import { Divider } from "./Divider";

type CardGroupItemProps = PropsWithChildren<{ index: number; count: number }>;

/** Draws row `index` of `count` as its slice of one card, so that a virtualised list looks grouped. */
export function CardGroupItem({ index, count, children }: CardGroupItemProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.firstItem, index === count - 1 && styles.lastItem]}
    >
      {index > 0 && <Divider isInset />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. For a long list, use `CardGroupItem`. */
export function CardGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardGroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </CardGroupItem>
      ))}
    </View>
  );
}

export const cardGroupStyles = StyleSheet.create({
  /** The layout of one row. */
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});

const useStyles = createThemedStyles((colors) => ({
  item: {
    overflow: "hidden",
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
