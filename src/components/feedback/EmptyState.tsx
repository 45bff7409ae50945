import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@components/buttons/Button";
import { Avatar } from "@components/media/Avatar";
import type { IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { spacing, type Tone } from "@constants/theme";

type EmptyStateProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  /** A smaller form, for one section of a screen or for a sheet. */
  isCompact?: boolean;
}>;

/** An icon, one sentence and one action. `children` go between the sentence and the action. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  isCompact,
  children,
}: EmptyStateProps) {
  return (
    <View style={isCompact ? styles.compactContainer : styles.container}>
      <View style={styles.texts}>
        <View style={!isCompact && styles.illustration}>
          <Avatar icon={icon} tone={tone} size={isCompact ? 56 : 112} />
        </View>
        <AppText variant={isCompact ? "heading" : "title"} role="heading" align="center">
          {title}
        </AppText>
        <AppText variant={isCompact ? "small" : "body"} color="muted" align="center">
          {message}
        </AppText>
      </View>
      {children}
      {action && <Button variant={isCompact ? "secondary" : "primary"} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xl, paddingTop: 56, paddingBottom: spacing.md },
  compactContainer: { gap: spacing.lg, paddingVertical: spacing.sm },
  texts: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.sm },
  illustration: { marginBottom: spacing.md },
});
