import type { IconName } from "@components/media/Icon";

type QualityLevel = { icon: IconName; tone: "primary" | "warning" | "danger" };

/** Returns the icon and tone of an agency's `score`, which is 0–5. */
export function getQualityLevel(score: number): QualityLevel {
  if (score >= 4) return { icon: "shield-check", tone: "primary" };
  if (score >= 2.5) return { icon: "shield-half-full", tone: "warning" };
  return { icon: "shield-alert", tone: "danger" };
}
