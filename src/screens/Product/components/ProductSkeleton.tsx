import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock, SkeletonRows } from "@components/feedback/Skeleton";
import { radii, spacing } from "@constants/theme";

export function ProductSkeleton() {
  return (
    <Skeleton label="Loading product">
      <View style={styles.header}>
        <SkeletonBlock width={124} height={124} radius={radii.sheet} />
        <View style={styles.lines}>
          <SkeletonBlock width="35%" />
          <SkeletonBlock width="90%" height={20} />
          <SkeletonBlock width="60%" height={20} />
          <SkeletonBlock width="50%" height={12} />
        </View>
      </View>
      <View style={styles.tiles}>
        <SkeletonBlock height={68} radius={radii.card} style={styles.tile} />
        <SkeletonBlock height={68} radius={radii.card} style={styles.tile} />
        <SkeletonBlock height={68} radius={radii.card} style={styles.tile} />
      </View>
      <SkeletonBlock height={68} radius={radii.card} />
      <SkeletonBlock width={96} height={18} style={styles.heading} />
      <SkeletonRows count={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
  tiles: { flexDirection: "row", gap: spacing.sm },
  tile: { flex: 1 },
  heading: { marginTop: spacing.sm },
});
