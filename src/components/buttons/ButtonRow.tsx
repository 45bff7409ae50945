import { Children, type PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@constants/theme";

const MIN_BUTTON_WIDTH = 120;

/** Lays buttons side by side at equal widths, and stacks them when the text is large. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
