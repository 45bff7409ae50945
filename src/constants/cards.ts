export const CARD_FORMATS = ["EAN13", "CODE128", "QR"] as const;

export type CardFormat = (typeof CARD_FORMATS)[number];

/** Each is the same in both themes, and carries white text at a contrast of at least 4.5:1. */
export const CARD_COLORS = [
  { name: "Green", value: "#1C6B48" },
  { name: "Orange", value: "#B8451F" },
  { name: "Blue", value: "#275E9E" },
  { name: "Violet", value: "#5B4DA8" },
  { name: "Teal", value: "#0F6F78" },
  { name: "Red", value: "#B0263A" },
  { name: "Ochre", value: "#855B00" },
  { name: "Pink", value: "#A32E73" },
  { name: "Brown", value: "#6B4A34" },
  { name: "Graphite", value: "#3C434B" },
] as const;
