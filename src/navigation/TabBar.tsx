import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Icon, type IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";

import type { TabParamList } from "./routes";

/** Five labels share the width of the smallest phone. */
const LABEL_MAX_FONT_SCALE = 1.15;

const tabIcons: Record<keyof TabParamList, IconName> = {
  Scan: "barcode-scan",
  Search: "magnify",
  Receipts: "receipt-text-outline",
  Wallet: "wallet-outline",
  Profile: "account-circle-outline",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "muted";

        function handlePress() {
          // A list's `useScrollToTop` listens for this event.
          const event = navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            <Icon name={tabIcons[route.name as keyof TabParamList]} size={26} color={color} />
            <AppText
              variant="caption"
              weight={isSelected ? "semibold" : "medium"}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
