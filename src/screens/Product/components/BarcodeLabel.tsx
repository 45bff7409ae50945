import { View } from "react-native";

import { InlineIcon } from "@components/media/InlineIcon";
import { AppText } from "@components/typography/AppText";
import { radii, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";

export function BarcodeLabel({ gtin }: { gtin: string }) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <InlineIcon name="barcode" size={20} />
      <AppText variant="small" weight="medium" selectable style={styles.digits}>
        {gtin}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  digits: { flexShrink: 1 },
}));
