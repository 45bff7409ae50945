import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@components/media/Avatar";
import type { IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";

type StepIntroProps = PropsWithChildren<{ icon: IconName; title: string }>;

/** Drops its icon where the step's field would otherwise end up under the keyboard. */
export function StepIntro({ icon, title, children }: StepIntroProps) {
  const { isLargeText, isNarrow } = useLayoutSize();
  return (
    <View style={styles.intro}>
      {!isLargeText && !isNarrow && <Avatar icon={icon} size={64} />}
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center" style={styles.message}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
  message: { alignSelf: "stretch" },
});
