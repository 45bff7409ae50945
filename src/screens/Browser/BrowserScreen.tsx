import { useState } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { EmptyState } from "@components/feedback/EmptyState";
import { ErrorState } from "@components/feedback/ErrorState";
import { ScreenFrame, screenStyles } from "@components/layout/ScreenFrame";
import { sizes } from "@constants/theme";
import { createThemedStyles, useTheme } from "@contexts/ThemeContext";
import { useDevice } from "@device/DeviceContext";
import type { RootScreenProps } from "@navigation/routes";

type LoadStatus = "loading" | "loaded" | "failed";

/** Returns the host name of an http or https `url`, and null for any other text. */
function getWebHost(url: string): string | null {
  try {
    const { protocol, hostname } = new URL(url);
    return /^https?:$/.test(protocol) ? hostname.replace(/^www\./, "") : null;
  } catch {
    return null;
  }
}

export function BrowserScreen({ navigation, route }: RootScreenProps<"Browser">) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { browser } = useDevice();
  const [load, setLoad] = useState({ url: route.params.url, attempt: 0 });
  const [displayedUrl, setDisplayedUrl] = useState(load.url);
  const [status, setStatus] = useState<LoadStatus>("loading");
  const host = getWebHost(displayedUrl);

  function reloadPage() {
    setStatus("loading");
    setLoad({ url: displayedUrl, attempt: load.attempt + 1 });
  }

  function trackUrl(url: string) {
    if (getWebHost(url)) setDisplayedUrl(url);
  }

  if (!host) {
    return (
      <ScreenFrame title="Web page" backButton="close" isScrollable>
        <EmptyState
          icon="link-variant-off"
          tone="accent"
          title="This link can't be opened"
          message="It doesn't lead to a web page."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={host}
      backButton="close"
      action={
        status === "loading" ? (
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label="Loading page"
            color={colors.primary}
            style={styles.spinner}
          />
        ) : (
          <IconButton icon="refresh" label="Reload" onPress={reloadPage} />
        )
      }
    >
      <View style={styles.page}>
        {status === "failed" ? (
          <ScrollView contentContainerStyle={screenStyles.content}>
            <ErrorState
              icon="web-off"
              title="The page didn't load"
              message="Check your connection. If it's fine, the site may be down."
              onRetry={reloadPage}
            />
          </ScrollView>
        ) : (
          <browser.WebPage
            key={load.attempt}
            url={load.url}
            onLoadStart={() => setStatus("loading")}
            onLoadEnd={() => setStatus((current) => (current === "failed" ? current : "loaded"))}
            onError={() => setStatus("failed")}
            onUrlChange={trackUrl}
          />
        )}
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  page: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}));
