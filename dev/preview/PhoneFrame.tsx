import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { CSSProperties, ReactNode } from "react";
import { SafeAreaInsetsContext, SafeAreaProvider } from "react-native-safe-area-context";

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const STATUS_ICONS = ["signal-cellular-3", "wifi", "battery"] as const;

/** Gives the app a phone's insets, and draws the status bar and the home indicator over them. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
      <div id="system-bars" aria-hidden style={styles.systemBars}>
        <div style={styles.statusBar}>
          <span style={styles.clock}>9:41</span>
          {STATUS_ICONS.map((name) => (
            <MaterialCommunityIcons key={name} name={name} size={17} color="white" />
          ))}
        </div>
        <div style={styles.homeIndicator} />
      </div>
    </SafeAreaProvider>
  );
}

const styles = {
  // White blended by difference stays readable on light and dark screens alike.
  systemBars: {
    position: "absolute",
    inset: 0,
    zIndex: 1,
    pointerEvents: "none",
    mixBlendMode: "difference",
    color: "white",
  },
  statusBar: {
    display: "flex",
    alignItems: "center",
    gap: 4,
    height: PHONE_INSETS.top,
    padding: "0 28px 0 36px",
  },
  clock: { flex: 1, fontSize: 15, fontWeight: 600 },
  homeIndicator: {
    position: "absolute",
    inset: "auto 33% 8px",
    height: 5,
    borderRadius: 3,
    background: "white",
  },
} satisfies Record<string, CSSProperties>;
