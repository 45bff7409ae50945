import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { radii, spacing } from "@constants/theme";

import { AVATAR_SIZE } from "./ProfileHeading";

export function ProfileSkeleton() {
  return (
    <Skeleton label="Loading profile">
      <View style={styles.heading}>
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
        <View style={styles.lines}>
          <SkeletonBlock width="50%" height={20} />
          <SkeletonBlock width="70%" />
        </View>
      </View>
      <SkeletonBlock height={124} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
