import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Icon, type IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { radii, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";
import { formatCount } from "@utils/text";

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

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const alertCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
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
            label={
              alertCount > 0 ? `${route.name}, ${formatCount(alertCount, "alert")}` : route.name
            }
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            <View>
              <Icon name={tabIcons[route.name as keyof TabParamList]} size={26} color={color} />
              {alertCount > 0 && <View style={styles.alertDot} />}
            </View>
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
  alertDot: {
    position: "absolute",
    top: -2,
    right: -4,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
}));
