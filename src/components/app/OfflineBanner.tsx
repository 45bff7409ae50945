import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "@components/buttons/Touchable";
import { Icon, type IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing, type Tone, tones } from "@constants/theme";
import { BarScheme } from "@contexts/BarSchemeContext";
import { createThemedStyles, useTheme } from "@contexts/ThemeContext";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useIsOnline } from "@hooks/useIsOnline";
import { useWriteCounts } from "@hooks/useQueuedWrites";
import { formatCount, joinDetails } from "@utils/text";

const BANNER_HEIGHT = 32;
const MAX_FONT_SCALE = 1.3;

type BannerContent = { text: string; icon: IconName; tone: Tone; hasWrites: boolean };

function useBannerContent(): BannerContent | null {
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useWriteCounts();
  const unsentCount = pendingCount + failedCount;

  if (!isOnline) {
    const hasWrites = unsentCount > 0;
    const text = joinDetails(
      "Offline",
      hasWrites && `${formatCount(unsentCount, "change")} waiting`,
    );
    return { text, icon: "cloud-off-outline", tone: "warning", hasWrites };
  }
  if (failedCount > 0) {
    const text = `${formatCount(failedCount, "change")} not sent`;
    return { text, icon: "alert-circle-outline", tone: "danger", hasWrites: true };
  }
  return null;
}

/** Shows the banner above `children`. While it shows, it takes over their top safe-area inset. */
export function OfflineBanner({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = useBannerContent();
  useAnnouncement(content?.text);
  return (
    <View style={styles.container}>
      {content && (
        <BarScheme>
          <Banner {...content} />
        </BarScheme>
      )}
      <SafeAreaInsetsContext value={content ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

function Banner({ text, icon, tone, hasWrites }: BannerContent) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { foreground, tint } = tones[tone];
  const style = [styles.banner, { backgroundColor: colors[tint] }];
  const label = (
    <>
      <Icon name={icon} size={16} color={foreground} />
      <AppText
        variant="small"
        weight="medium"
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </>
  );

  return (
    <View role="status" style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {hasWrites ? (
        <Touchable
          label={text}
          accessibilityHint="Opens Pending changes"
          hitSlop={{ top: sizes.touchTarget - BANNER_HEIGHT }}
          onPress={() => navigation.navigate("PendingChanges")}
          style={style}
        >
          {label}
          <Icon name="chevron-right" size={16} color={foreground} />
        </Touchable>
      ) : (
        <View style={style}>{label}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: BANNER_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
}));
