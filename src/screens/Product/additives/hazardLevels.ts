import type { Tone } from "@constants/theme";

type HazardLevel = { label: string; tone: Tone };

/** Indexed by hazard, 0–3. */
export const HAZARD_LEVELS: HazardLevel[] = [
  { label: "No known risk", tone: "primary" },
  { label: "Low risk", tone: "warning" },
  { label: "Moderate risk", tone: "accent" },
  { label: "High risk", tone: "danger" },
];

const NOT_RATED: HazardLevel = { label: "Not rated", tone: "neutral" };

export function getHazardLevel(hazard: number | null): HazardLevel {
  return hazard === null ? NOT_RATED : (HAZARD_LEVELS[hazard] ?? NOT_RATED);
}
