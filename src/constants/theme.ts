import type { TextStyle } from "react-native";

export type ColorScheme = "light" | "dark";

/** Colours that are the same in both schemes. */
export const fixedColors = {
  white: "#FFFFFF",
  black: "#000000",
  /** A solid red that carries white text: the blacklist banner and swipe to delete. */
  alert: "#BE2F2F",
} as const;

const lightColors = {
  ...fixedColors,
  background: "#FAF7F1",
  card: "#FFFFFF",
  fill: "#EFE9DE",
  border: "#E6DFD2",
  text: "#171714",
  muted: "#69645B",
  primary: "#1C6B48",
  primaryTint: "#E1EFE6",
  onPrimary: "#FFFFFF",
  warning: "#855B00",
  warningTint: "#FBEFCF",
  accent: "#A84E1F",
  accentTint: "#FAE6D8",
  danger: "#BE2F2F",
  dangerTint: "#FBE3E0",
  star: "#E9A820",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  background: "#0F1411",
  card: "#19211C",
  fill: "#232D27",
  border: "#2A352E",
  text: "#F5F2EB",
  muted: "#9DAAA1",
  primary: "#45C58C",
  primaryTint: "#163526",
  onPrimary: "#07130C",
  warning: "#F3C56B",
  warningTint: "#382E14",
  accent: "#F0A273",
  accentTint: "#3A2416",
  danger: "#FF8078",
  dangerTint: "#3D1B19",
  star: "#F3C56B",
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Each tone is a foreground colour and the tint that it is readable on. */
export const tones = {
  neutral: { foreground: "muted", tint: "fill" },
  primary: { foreground: "primary", tint: "primaryTint" },
  warning: { foreground: "warning", tint: "warningTint" },
  accent: { foreground: "accent", tint: "accentTint" },
  danger: { foreground: "danger", tint: "dangerTint" },
} as const satisfies Record<string, { foreground: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { control: 48, touchTarget: 44 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const fontWeights = { regular: "400", medium: "500", semibold: "600", bold: "700" } as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: fontWeights.bold },
  title: { fontSize: 22, lineHeight: 28, fontWeight: fontWeights.bold },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: fontWeights.semibold },
  body: { fontSize: 16, lineHeight: 24, fontWeight: fontWeights.regular },
  small: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.regular },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: fontWeights.regular },
} as const satisfies Record<string, TextStyle>;
