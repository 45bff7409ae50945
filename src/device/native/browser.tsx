import { WebView } from "react-native-webview";

import type { Browser, WebPageProps } from "../types";

/** Pages create their frames at `about:blank` and `about:srcdoc`. */
const ALLOWED_URL_PATTERN = /^(https?:\/\/|about:)/i;

function WebPage({ url, onLoadStart, onLoadEnd, onError, onUrlChange }: WebPageProps) {
  return (
    <WebView
      source={{ uri: url }}
      // The library hands an address outside this list to another app, without asking the user.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => ALLOWED_URL_PATTERN.test(request.url)}
      allowsBackForwardNavigationGestures
      onLoadStart={() => onLoadStart()}
      onLoadEnd={() => onLoadEnd()}
      onError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      onNavigationStateChange={(state) => onUrlChange?.(state.url)}
    />
  );
}

export const browser: Browser = { WebPage };
