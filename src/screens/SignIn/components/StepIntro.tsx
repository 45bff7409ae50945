import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@components/media/Avatar";
import type { IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";

type StepIntroProps = PropsWithChildren<{ icon: IconName; title: string }>;

/** Short enough to leave the step's field above the keyboard on a small phone. */
export function StepIntro({ icon, title, children }: StepIntroProps) {
  return (
    <View style={styles.intro}>
      <Avatar icon={icon} size={64} />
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
