import type { CSSProperties, ReactNode } from "react";
import { SafeAreaInsetsContext, SafeAreaProvider } from "react-native-safe-area-context";

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const CLOCK_SVG = `<text y="14" font-family="Inter,system-ui" font-size="15" font-weight="600">9:41</text>`;
const STATUS_ICONS_SVG = `<path d="M0 10h3v4H0zM5 8h3v6H5zM10 5h3v9h-3zM15 3h3v11h-3zM31 14l-8-8.5a12 12 0 0 1 16 0zM66 7h2v3h-2z"/><rect x="44" y="3" width="21" height="11" rx="3"/>`;
const HOME_INDICATOR_SVG = `<rect y="12" width="130" height="5" rx="2.5"/>`;

function createMaskLayer(shapes: string, width: number, position: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="17">${shapes}</svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}") ${position} no-repeat`;
}

const SYSTEM_BARS_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  zIndex: 1,
  pointerEvents: "none",
  // Turns the masked shapes black on a light screen and white on a dark one.
  backdropFilter: "grayscale(1) invert(1) contrast(100)",
  mask: [
    createMaskLayer(CLOCK_SVG, 40, "left 36px top 15px"),
    createMaskLayer(STATUS_ICONS_SVG, 68, "right 24px top 15px"),
    createMaskLayer(HOME_INDICATOR_SVG, 130, "center bottom 8px"),
  ].join(),
};

/** Gives the app a phone's insets, and draws the status bar and the home indicator over them. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
      <div id="system-bars" aria-hidden style={SYSTEM_BARS_STYLE} />
    </SafeAreaProvider>
  );
}
