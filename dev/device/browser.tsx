import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { Browser, WebPageProps } from "@device/types";

import type { PhoneState, PhoneStore } from "./phoneState";

/** Shows the address in place of the page, and loads nothing. */
export function createBrowserStandIn({ getState, subscribe }: PhoneStore): Browser {
  function WebPage({ url, onLoadStart, onLoadEnd, onError }: WebPageProps) {
    const status = useSyncExternalStore(subscribe, () => getState().webPageStatus);
    const reportStatus = useEffectEvent((newStatus: PhoneState["webPageStatus"]) => {
      onLoadStart();
      if (newStatus === "failed") {
        onError();
      }
      if (newStatus !== "loading") {
        onLoadEnd();
      }
    });

    useEffect(() => reportStatus(status), [status]);

    return (
      <View style={styles.page}>
        {status === "loaded" && <Text style={styles.address}>Web page at {url}</Text>}
      </View>
    );
  }

  return { WebPage };
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", padding: 24, backgroundColor: "white" },
  address: { textAlign: "center", color: "#555555" },
});
