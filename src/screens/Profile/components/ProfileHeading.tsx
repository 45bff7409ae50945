import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@api/types";
import { IconButton } from "@components/buttons/IconButton";
import { Badge, PendingBadge } from "@components/feedback/Badge";
import { Avatar } from "@components/media/Avatar";
import { AppText } from "@components/typography/AppText";
import { NameText } from "@components/typography/NameText";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";

import { DisplayNameSheet } from "./DisplayNameSheet";

export const AVATAR_SIZE = 72;
const NARROW_AVATAR_SIZE = 48;
/** The width of the gutters and of the edit button. */
const NAME_INSET = 96;

type ProfileHeadingProps = { profile: Schemas["Profile"]; isNamePending: boolean };

export function ProfileHeading({ profile, isNamePending }: ProfileHeadingProps) {
  const [isEditing, setIsEditing] = useState(false);
  const { isLargeText, isNarrow } = useLayoutSize();
  const displayName = profile.displayName ?? "";

  return (
    <View style={styles.heading}>
      {!isLargeText && (
        <Avatar name={displayName} size={isNarrow ? NARROW_AVATAR_SIZE : AVATAR_SIZE} />
      )}
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <NameText
            horizontalInset={NAME_INSET}
            variant={isNarrow || isLargeText ? "heading" : "title"}
            role="heading"
            style={styles.name}
          >
            {displayName}
          </NameText>
          {profile.isExpert && <Badge label="Expert" icon="check-decagram" />}
          {isNamePending && <PendingBadge />}
        </View>
        <AppText variant="small" color="muted" numberOfLines={1} ellipsizeMode="middle">
          {profile.email}
        </AppText>
      </View>
      <IconButton
        icon="pencil-outline"
        label="Edit display name"
        color="muted"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DisplayNameSheet displayName={displayName} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  nameLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { maxWidth: "100%" },
});
