import type { PropsWithChildren } from "react";
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";

import { InlineIcon } from "@components/media/InlineIcon";
import { AppText } from "@components/typography/AppText";
import { radii, sizes, spacing, typography } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";
import { useAnnouncement } from "@hooks/useAnnouncement";

export type FieldProps = {
  label: string;
  /** Keeps `label` as the accessible name only, where an icon or placeholder already explains the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** Puts the label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>) {
  const styles = useFieldStyles();
  const errorLineHeight = typography.small.lineHeight * useWindowDimensions().fontScale;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="small" weight="medium" color="muted">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <View accessible role="alert" style={styles.error}>
          <View style={[styles.errorIcon, { height: errorLineHeight }]}>
            <InlineIcon name="alert-circle" size={18} color="danger" />
          </View>
          <AppText variant="small" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  error: { flexDirection: "row", alignItems: "flex-start", gap: 6 },
  errorIcon: { justifyContent: "center" },
  errorText: { flex: 1 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
