import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@components/buttons/Button";
import { Avatar } from "@components/media/Avatar";
import type { IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { spacing, type Tone } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";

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
  const { isLargeText, isNarrow } = useLayoutSize();
  // A smaller icon keeps the action in view.
  const hasLargeIcon = !isCompact && !isLargeText && !isNarrow;
  return (
    <View
      style={[
        isCompact ? styles.compactContainer : styles.container,
        hasLargeIcon && styles.spaciousContainer,
      ]}
    >
      <View style={styles.texts}>
        <View style={hasLargeIcon && styles.illustration}>
          <Avatar icon={icon} tone={tone} size={hasLargeIcon ? 112 : 56} />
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
  container: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
  spaciousContainer: { gap: spacing.xl, paddingTop: 56 },
  compactContainer: { gap: spacing.lg, paddingVertical: spacing.sm },
  texts: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.sm },
  illustration: { marginBottom: spacing.md },
});
