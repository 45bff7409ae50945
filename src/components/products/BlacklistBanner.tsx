import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@api/types";
import { Touchable } from "@components/buttons/Touchable";
import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { fixedColors, radii, spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";

import { FindingsSheet } from "./FindingsSheet";

const TITLE = "On the watchdog blacklist";

/** Shows the newest of `entries` and opens them all in a sheet. Renders nothing for an empty list. */
export function BlacklistBanner({ entries }: { entries: Schemas["BlacklistEntry"][] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isLargeText, isNarrow } = useLayoutSize();
  const [newestEntry] = entries;
  if (!newestEntry) return null;

  return (
    <>
      <Touchable
        label={`${TITLE}, ${newestEntry.text}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.banner}
      >
        {!isLargeText && !isNarrow && <Icon name="alert-octagon" size={28} color="white" />}
        <View style={styles.texts}>
          <AppText weight="semibold" color="white">
            {TITLE}
          </AppText>
          <AppText variant="small" color="white" numberOfLines={4}>
            {newestEntry.text}
          </AppText>
        </View>
        <Icon name="chevron-right" size={20} color="white" />
      </Touchable>
      <FindingsSheet
        isOpen={isSheetOpen}
        title="Why it is blacklisted"
        message="A consumer watchdog found a problem with this product."
        findings={entries}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: fixedColors.alert,
  },
  texts: { flex: 1 },
});
