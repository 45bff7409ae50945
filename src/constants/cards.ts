export const CARD_FORMATS = ["EAN13", "CODE128", "QR"] as const;

export type CardFormat = (typeof CARD_FORMATS)[number];

/** Each is the same in both themes, and carries white text at a contrast of at least 4.5:1. */
export const CARD_COLORS = [
  { name: "Green", hex: "#1C6B48" },
  { name: "Orange", hex: "#B8451F" },
  { name: "Blue", hex: "#275E9E" },
  { name: "Violet", hex: "#5B4DA8" },
  { name: "Teal", hex: "#0F6F78" },
  { name: "Red", hex: "#B0263A" },
  { name: "Ochre", hex: "#855B00" },
  { name: "Pink", hex: "#A32E73" },
  { name: "Brown", hex: "#6B4A34" },
  { name: "Graphite", hex: "#3C434B" },
] as const;
