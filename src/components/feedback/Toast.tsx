import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { Touchable } from "@components/buttons/Touchable";
import { Icon, type IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { radii, sizes, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";

export type ToastOptions = {
  message: string;
  kind?: "success" | "error" | "info";
  /** `top` keeps the controls of a viewfinder free. */
  position?: "top" | "bottom";
  action?: { label: string; onPress: () => void };
};

const icons: Record<NonNullable<ToastOptions["kind"]>, IconName> = {
  success: "check-circle",
  error: "alert-circle",
  info: "information",
};

export function Toast({
  message,
  kind = "success",
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }) {
  const styles = useStyles();
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, !action && styles.passive]}
    >
      <Icon name={icons[kind]} size={20} color="background" />
      <View accessible role="alert" style={styles.message}>
        <AppText variant="small" weight="medium" color="background">
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="small" weight="bold" color="primaryTint">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    // Sets the toast off from the camera, which is dark in the light theme too.
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    alignItems: "flex-end",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}));
